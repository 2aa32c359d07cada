import { screen } from '@testing-library/react-native';

import { type Actor, createMember, createOrganisation, createUniqueEmail } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { chooseOption, toggleCheckbox } from '@/test/support/app/choices';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { createProject, createSite } from '@/test/support/builders';

async function findMembership(administrator: Actor, email: string) {
  const { items } = await administrator.call('listMemberships', { query: { search: email } });
  return items[0];
}

async function fillInvitation(app: TestApp, emails: string): Promise<void> {
  await enterText(app, 'E-mail addresses', emails);
  await pressButton(app, 'Role');
  for (const answer of ['Approver', 'All projects', 'All sites', 'No']) await chooseOption(app, answer);
}

async function deactivateStakeholder(app: TestApp): Promise<void> {
  await pressButton(app, 'More actions');
  await pressButton(app, 'Deactivate');
  await screen.findByText(/^Deactivate .+\?$/);
  await pressButton(app, 'Deactivate');
}

describe('the invite form', () => {
  test('preselects no access and asks for each missing answer', async () => {
    const app = await renderApp(await createOrganisation(backend), '/stakeholders/invite');

    await pressButton(app, 'Send invitation');

    expect(await screen.findByText('Choose a role')).toBeOnTheScreen();
    expect(screen.getByText('Choose which projects they see')).toBeOnTheScreen();
    expect(screen.getByText('Choose which sites they see')).toBeOnTheScreen();
    expect(screen.getByText('Say whether they work for a vendor')).toBeOnTheScreen();
  });

  test('counts the sites of the chosen regions', async () => {
    const administrator = await createOrganisation(backend);
    const project = await createProject(administrator);
    await Promise.all(['North', 'north', 'South'].map((region) => createSite(administrator, project, { region })));
    const app = await renderApp(administrator, '/stakeholders/invite');

    for (const answer of ['All projects', 'By region', 'No']) await chooseOption(app, answer);
    await pressButton(app, 'Regions');
    await toggleCheckbox(app, 'North');
    await pressButton(app, 'Done');

    expect(await screen.findByText('Can see 2 sites')).toBeOnTheScreen();
  });

  test('invites a pasted list and names the address that it skipped', async () => {
    const administrator = await createOrganisation(backend);
    const [firstEmail, secondEmail] = [createUniqueEmail(), createUniqueEmail()];
    const app = await renderApp(administrator, '/stakeholders/invite');
    await fillInvitation(app, `Mala Naik <${firstEmail}>; ${secondEmail}\n${administrator.email}`);

    await pressButton(app, 'Send 3 invitations');

    expect(await screen.findByText(`2 invitations sent. Already invited: ${administrator.email}`)).toBeOnTheScreen();
    expect(await findMembership(administrator, firstEmail)).toMatchObject({ roleName: 'Approver', scopeType: 'all' });
  });

  test('shows an invitation made offline as queued', async () => {
    const email = createUniqueEmail();
    const app = await renderApp(await createOrganisation(backend), '/stakeholders/invite');
    await fillInvitation(app, email);
    app.setOnline(false);

    await pressButton(app, 'Send invitation');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });
});

describe('a stakeholder', () => {
  test('is listed with their scope in words', async () => {
    const administrator = await createOrganisation(backend);
    await createMember(administrator, 'Approver', { scopeType: 'region', scopeIds: ['North', 'West'] });

    await renderApp(administrator, '/stakeholders');

    expect(await screen.findByText('All projects · Sites in North, West')).toBeOnTheScreen();
  });

  test('can be restricted to chosen sites', async () => {
    const administrator = await createOrganisation(backend);
    const site = await createSite(administrator, await createProject(administrator), { storeId: 'ST-101' });
    const member = await createMember(administrator, 'Approver');
    const app = await renderApp(administrator, `/stakeholders/${member.membershipId}`);

    await chooseOption(app, 'Chosen sites');
    await pressButton(app, 'Sites');
    await toggleCheckbox(app, 'ST-101');
    await pressButton(app, 'Done');
    await pressButton(app, 'Save access');

    expect(await screen.findByText('All projects · ST-101')).toBeOnTheScreen();
    expect(await findMembership(administrator, member.email)).toMatchObject({
      scopeType: 'sites',
      scopeIds: [site.id],
    });
  });

  test('can be deactivated', async () => {
    const administrator = await createOrganisation(backend);
    const member = await createMember(administrator, 'Approver');
    const app = await renderApp(administrator, `/stakeholders/${member.membershipId}`);

    await deactivateStakeholder(app);

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
  });

  test('who is the last administrator is told why they cannot be deactivated', async () => {
    const administrator = await createOrganisation(backend);
    const app = await renderApp(administrator, `/stakeholders/${administrator.membershipId}`);

    await deactivateStakeholder(app);

    expect(await screen.findByText(/would be left without an administrator/)).toBeOnTheScreen();
  });
});
