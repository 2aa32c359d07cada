import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createOrganisation, signIn } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton, signInThroughScreens } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';

async function submitEmail(app: TestApp, email: string) {
  await pressButton(app, 'Sign in');
  await enterText(app, 'E-mail address', email);
  await pressButton(app, 'Send code');
}

async function requestCode(app: TestApp, email: string): Promise<string> {
  await submitEmail(app, email);
  await screen.findByText('Check your e-mail');
  return backend.readSignInCode(email);
}

test('lands on Projects after the e-mailed code is pasted', async () => {
  const { email } = await createOrganisation(backend);
  const app = await renderApp(null);
  const code = await requestCode(app, email);

  await enterText(app, '6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});

test('opens a link that arrived during sign-in', async () => {
  const { email } = await createOrganisation(backend);
  jest.mocked(Linking.addEventListener).mockClear();
  const app = await renderApp(null);
  await screen.findByRole('button', { name: 'Sign in' });
  const subscriptions = jest.mocked(Linking.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener({ url: 'frontage://notifications' })));

  await signInThroughScreens(app, email);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('shows the error of a malformed e-mail address', async () => {
  const app = await renderApp(null);

  await submitEmail(app, 'asha.example.com');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
});

test('says that sign-in needs a connection', async () => {
  const app = await renderApp(null);
  app.setOnline(false);

  await submitEmail(app, 'asha@example.com');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('clears a wrong code for another attempt', async () => {
  const { email } = await signIn(backend);
  const app = await renderApp(null);
  const code = await requestCode(app, email);

  await enterText(app, '6-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('resends the code once the countdown has ended', async () => {
  const { email } = await signIn(backend);
  const app = await renderApp(null);
  await submitEmail(app, email);
  await screen.findByRole('button', { name: /^Resend code in/, disabled: true });

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);
  await pressButton(app, 'Resend code');
  clock.mockRestore();

  await screen.findByText('We sent you a new code');
  expect(app.network.countRequests('requestCode')).toBe(2);
});

test('tells a new user without a membership to ask their administrator, after asking their name', async () => {
  const app = await renderApp(await signIn(backend));

  await enterText(app, 'Your name', 'Mala Naik');
  await pressButton(app, 'Continue');

  expect(await screen.findByText('No access yet – ask your administrator')).toBeOnTheScreen();
});

test('opens a newly created organisation', async () => {
  const creator = await signIn(backend);
  await creator.call('updateProfile', { body: { displayName: 'Mala Naik' } });
  const app = await renderApp(creator);

  await pressButton(app, 'Create organisation');
  await enterText(app, 'Organisation name', 'Nightjar Branding');
  await pressButton(app, 'Create');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByText('Nightjar Branding')).toBeOnTheScreen();
});

test('lets a member of several organisations choose one', async () => {
  const { email } = await createOrganisation(backend, { name: 'Nightjar Branding' });
  await createOrganisation(backend, { email, name: 'Southgate Signs' });
  const app = await renderApp(await signIn(backend, email));

  await pressButton(app, /Southgate Signs/);

  await screen.findByText('No projects yet');
  expect(screen.getByText('Southgate Signs')).toBeOnTheScreen();
});
