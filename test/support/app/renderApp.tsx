import { act, render, userEvent } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';

import { createApp } from '@/app/_layout';
import { saveStoredSession } from '@/services/session/sessionStorage';
import type { SignedInUser } from '@/test/support/actors';
import { createStubDevice, type StubDevice } from '@/test/support/stubDevice';

import { SERVER_ORIGIN } from './backend';
import { createNetwork } from './network';
import { addTeardown } from './teardown';

type RenderOptions = {
  /** The window's width. From 900 the app has its wide layout. */
  width?: number;
  /** Runs before the first launch. */
  configureDevice?: (device: StubDevice) => void;
};

async function storeSession(device: StubDevice, actor: SignedInUser & { orgId?: string }): Promise<void> {
  const [user, memberships] = await Promise.all([actor.call('getProfile', {}), actor.call('listOwnMemberships', {})]);
  await device.tokenStore.saveToken(actor.token);
  await saveStoredSession({ user, memberships: memberships.items, orgId: actor.orgId ?? null });
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the whole app from a link to `path`, on a phone where `actor` is signed in, or nobody if it is null. */
export async function renderApp(
  actor: SignedInUser | null,
  path = '/',
  { width = 390, configureDevice }: RenderOptions = {},
) {
  const network = createNetwork(SERVER_ORIGIN);
  const device = createStubDevice({ apiOrigin: SERVER_ORIGIN });
  const window = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  configureDevice?.(device);
  if (actor) await storeSession(device, actor);

  /** Returns the function that kills the app. */
  async function launchApp(launchPath: string): Promise<() => Promise<void>> {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`frontage:/${launchPath}`);
    jest.mocked(AppState.addEventListener).mockClear();
    const App = createApp({ ...device, apiOrigin: await network.open() });
    const { unmount } = render(<App />);
    return () => {
      unmount();
      return network.close();
    };
  }

  let killApp = await launchApp(path);
  addTeardown(() => killApp());

  return {
    user: userEvent.setup(),
    device,
    network,
    /** Switches airplane mode: the link is cut or restored, and the device reports it. */
    setOnline(isOnline: boolean): void {
      network.setOnline(isOnline);
      act(() => device.setOnline(isOnline));
    },
    bringToForeground(): void {
      const subscriptions = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
      act(() => subscriptions.forEach(([, listener]) => listener('active')));
    },
    /** Kills the app with its requests in flight, and launches it again. Storage, files and the token remain. */
    async restart(launchPath = '/', runWhileClosed?: () => void): Promise<void> {
      await killApp();
      runWhileClosed?.();
      killApp = await launchApp(launchPath);
    },
  };
}
