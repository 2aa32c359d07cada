import { screen, waitFor } from '@testing-library/react-native';

import { saveCachedResponse } from '@/services/storage/readCache';
import { createMember, findRoleId } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { pressButton, signInThroughScreens } from '@/test/support/app/interactions';
import { countApprovals, createAssignment, openRecceOffline, queueRecce } from '@/test/support/app/offlineRecce';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { getStoredBytes, limitStorage } from '@/test/support/app/stubAsyncStorage';
import { addPhotos } from '@/test/support/app/visitForm';

async function openProfile(app: TestApp): Promise<void> {
  await app.user.press(await screen.findByRole('tab', { name: /^Profile/ }));
}

async function deleteAccount(app: TestApp): Promise<void> {
  await app.restart('/profile');
  await pressButton(app, /^Delete account/);
  await pressButton(app, 'Delete my account');
}

describe('deleting the account', () => {
  test('deletes its queued recce and photo from the device', async () => {
    const { surveyor, site } = await createAssignment();
    const app = await openRecceOffline(surveyor, site);
    await queueRecce(app);
    app.network.setFault('uploadPhoto', 'stall', { faultCount: Infinity });
    app.setOnline(true);

    await deleteAccount(app);

    await waitFor(() => expect(getStoredBytes('frontage/')).toBe(0));
    expect(app.device.countSavedFiles()).toBe(0);
  });

  test('deletes its draft and photo from the device', async () => {
    const { surveyor, site } = await createAssignment();
    const app = await renderApp(surveyor, `/sites/${site.id}/recce`);
    await addPhotos(app);

    await deleteAccount(app);

    await waitFor(() => expect(getStoredBytes('frontage/')).toBe(0));
    expect(app.device.countSavedFiles()).toBe(0);
  });
});

describe('session', () => {
  test("a user's queued recce is hidden from the next user, and is sent when its owner returns", async () => {
    const { administrator, surveyor, site } = await createAssignment();
    const colleague = await createMember(administrator, 'Field executive');
    const app = await openRecceOffline(surveyor, site);
    await queueRecce(app);
    await app.restart('/profile');
    await pressButton(app, 'Sign out');
    await pressButton(app, 'Sign out anyway');
    app.setOnline(true);

    await signInThroughScreens(app, colleague.email);
    await openProfile(app);
    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
    await pressButton(app, 'Sign out');
    expect(app.network.countRequests('uploadPhoto')).toBe(0);
    await signInThroughScreens(app, surveyor.email);

    await waitFor(async () => {
      const { recce } = await administrator.call('getSite', { id: site.id });
      expect(recce?.userId).toBe(surveyor.userId);
    });
  });

  test('work that is queued when the token expires is sent after signing in again', async () => {
    const { administrator, surveyor, site } = await createAssignment();
    const app = await openRecceOffline(surveyor, site);
    await queueRecce(app);

    await backend.expireSessions(surveyor.userId);
    app.setOnline(true);
    await signInThroughScreens(app, surveyor.email);

    await waitFor(async () => expect(await countApprovals(administrator)).toBe(1));
  });

  test('signing out revokes the token', async () => {
    const { surveyor } = await createAssignment();
    const app = await renderApp(surveyor, '/profile');

    await pressButton(app, 'Sign out');

    await waitFor(async () => expect(await surveyor.send('getProfile', {})).toMatchObject({ statusCode: 401 }));
    expect(await app.device.tokenStore.getToken()).toBeNull();
  });

  test('signing out deletes the downloaded images', async () => {
    const { surveyor } = await createAssignment();
    const app = await renderApp(surveyor, '/profile');

    await pressButton(app, 'Sign out');

    expect(app.device.images.clearCache).toHaveBeenCalled();
  });

  test('a change of rights reaches the open app', async () => {
    const { administrator, surveyor } = await createAssignment();
    const app = await renderApp(surveyor);
    await screen.findByText('Fascia rollout');
    const roleId = await findRoleId(administrator, 'Approver');

    await administrator.call('updateMembership', { id: surveyor.membershipId, body: { roleId } });
    app.bringToForeground();

    expect(await screen.findByRole('tab', { name: /^Approvals/ })).toBeOnTheScreen();
  });
});

describe('read cache', () => {
  test('a cold start in airplane mode stays signed in and shows the cached copy with its age', async () => {
    const { surveyor } = await createAssignment();
    const app = await renderApp(surveyor);
    await screen.findByText('Fascia rollout');

    app.setOnline(false);
    await app.restart();

    expect(await screen.findByText('Fascia rollout')).toBeOnTheScreen();
    expect(await screen.findByText('Offline · Updated just now')).toBeOnTheScreen();
  });

  test('a screen that shows no cached copy gives no age', async () => {
    const { surveyor } = await createAssignment();
    const app = await renderApp(surveyor, '/profile');
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });

    app.setOnline(false);
    await app.restart('/notifications');

    await screen.findByText('1 unread');
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(/Updated/)).toBeNull();
  });

  test('reconnecting replaces the cached copy', async () => {
    const { administrator, surveyor, project } = await createAssignment();
    const app = await renderApp(surveyor);
    await screen.findByText('Fascia rollout');
    app.setOnline(false);
    await administrator.call('updateProject', { id: project.id, body: { name: 'Facade rollout' } });

    app.setOnline(true);

    expect(await screen.findByText('Facade rollout')).toBeOnTheScreen();
  });

  test('signing out deletes everything that was downloaded', async () => {
    const { surveyor } = await createAssignment();
    const app = await renderApp(surveyor);
    await screen.findByText('Fascia rollout');

    await openProfile(app);
    await pressButton(app, 'Sign out');

    await waitFor(() => expect(getStoredBytes()).toBe(0));
  });

  test('the 500 pages of a 25,000-site project leave room for a draft and the outbox', async () => {
    const { surveyor, site } = await createAssignment();
    const app = await openRecceOffline(surveyor, site);
    const page = { items: Array(50).fill(site), nextCursor: null, totalCount: 25_000 };

    for (let pageIndex = 0; pageIndex < 500; pageIndex++) await saveCachedResponse(surveyor, `page ${pageIndex}`, page);
    expect(getStoredBytes('frontage/cache/')).toBeLessThan(1024 * 1024);
    await queueRecce(app);

    expect(await screen.findByText('1 not sent yet')).toBeOnTheScreen();
  });

  test('when storage is full, the cache is cleared to store unsent work', async () => {
    const { surveyor, site } = await createAssignment();
    const app = await openRecceOffline(surveyor, site);
    await saveCachedResponse(surveyor, 'page', { items: Array(50).fill(site) });
    limitStorage(getStoredBytes());

    await queueRecce(app);

    expect(await screen.findByText('1 not sent yet')).toBeOnTheScreen();
  });
});
