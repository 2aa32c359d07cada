import { fireEvent, screen } from '@testing-library/react-native';

import { createMember, createOrganisation, signIn } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp } from '@/test/support/app/renderApp';
import { createProject, createSite, rejectSubmission, submitRecce } from '@/test/support/builders';

async function createFieldExecutive() {
  return createMember(await createOrganisation(backend), 'Field executive');
}

describe('navigation', () => {
  test.each([
    ['Field executive', ['Projects', 'My sites', 'Profile']],
    ['Approver', ['Projects', 'Approvals', 'Profile']],
  ] as const)('shows the tabs that the %s role can use', async (roleName, expectedLabels) => {
    await renderApp(await createMember(await createOrganisation(backend), roleName), '/profile');

    const tabs = await screen.findAllByRole('tab');

    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
  });

  test('refuses a link to a screen that the role may not open', async () => {
    await renderApp(await createFieldExecutive(), '/roles');

    expect(await screen.findByText('Your role can’t open this')).toBeOnTheScreen();
  });

  test('leads from an unknown link to Projects', async () => {
    const app = await renderApp(await createOrganisation(backend), '/unknown/page');

    await pressButton(app, 'Go to Projects');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  test('changes the name', async () => {
    const app = await renderApp(await createFieldExecutive(), '/profile');

    await pressButton(app, 'Change name');
    await enterText(app, 'Your name', 'Mala Naik');
    await pressButton(app, 'Save');

    expect(await screen.findByText('Mala Naik')).toBeOnTheScreen();
  });

  test('asks before a sheet discards typed text', async () => {
    const app = await renderApp(await createFieldExecutive(), '/profile');
    await pressButton(app, 'Change name');
    await enterText(app, 'Your name', 'Mala Naik');

    await pressButton(app, 'Close');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mala Naik');
  });

  test('turns e-mail notifications off', async () => {
    const member = await createFieldExecutive();
    await renderApp(member, '/profile');

    fireEvent(await screen.findByLabelText('E-mail notifications'), 'valueChange', false);

    await screen.findByText('E-mail notifications off');
    expect((await member.call('getProfile', {})).isEmailEnabled).toBe(false);
  });

  test('opens the projects of the organisation that the user switches to', async () => {
    const otherMembership = await createOrganisation(backend, { name: 'Southgate Signs' });
    await createProject(otherMembership, { name: 'Dealer Boards' });
    const app = await renderApp(await createOrganisation(backend, { email: otherMembership.email }), '/profile');

    await pressButton(app, 'Switch organisation');
    await pressButton(app, /Southgate Signs/);

    expect(await screen.findByText('Dealer Boards')).toBeOnTheScreen();
  });

  test('warns before signing out with unsent work', async () => {
    const app = await renderApp(await createFieldExecutive(), '/profile');
    const emailSwitch = await screen.findByLabelText('E-mail notifications');
    app.setOnline(false);
    fireEvent(emailSwitch, 'valueChange', false);
    await screen.findByText('1 not sent yet');

    await pressButton(app, 'Sign out');

    expect(await screen.findByText('Sign out with unsent work?')).toBeOnTheScreen();
  });

  test('signs out the other devices too', async () => {
    const member = await createFieldExecutive();
    const otherDevice = await signIn(backend, member.email);
    const app = await renderApp(member, '/profile');

    await pressButton(app, /^Sign out everywhere/);
    await pressButton(app, 'Sign out all devices');

    await screen.findByRole('button', { name: 'Sign in' });
    expect((await otherDevice.send('getProfile', {})).statusCode).toBe(401);
  });

  test('deletes the account', async () => {
    const member = await createFieldExecutive();
    const app = await renderApp(member, '/profile');

    await pressButton(app, /^Delete account/);
    await pressButton(app, 'Delete my account');

    await screen.findByRole('button', { name: 'Sign in' });
    expect((await signIn(backend, member.email)).userId).not.toBe(member.userId);
  });

  test('disables Cancel once the deletion has been sent', async () => {
    const app = await renderApp(await createFieldExecutive(), '/profile');
    app.network.setFault('deleteAccount', 'stall');

    await pressButton(app, /^Delete account/);
    await pressButton(app, 'Delete my account');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});

describe('notifications', () => {
  async function openNotificationOfRejection() {
    const administrator = await createOrganisation(backend);
    const member = await createMember(administrator, 'Field executive');
    const site = await createSite(administrator, await createProject(administrator), { name: 'Hall Road Daily Needs' });
    await rejectSubmission(administrator, await submitRecce(member, site), 'The fascia is cropped');
    const app = await renderApp(member, '/profile');
    await pressButton(app, 'Notifications, 1 unread');
    return app;
  }

  test('opens the subject of a notification', async () => {
    const app = await openNotificationOfRejection();

    await pressButton(app, /The fascia is cropped/);

    expect(await screen.findByRole('heading', { name: 'Hall Road Daily Needs' })).toBeOnTheScreen();
  });

  test('clears the bell when all are marked as read', async () => {
    const app = await openNotificationOfRejection();

    await pressButton(app, 'Mark all as read');
    await pressButton(app, 'Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});
