import { screen, waitFor } from '@testing-library/react-native';

import { RIGHT_LABELS } from '@/domain/rights';
import { createMember, createOrganisation, createRole, findRoleId } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { chooseOption, toggleCheckbox } from '@/test/support/app/choices';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { getStoredBytes } from '@/test/support/app/stubAsyncStorage';
import { createVendor } from '@/test/support/builders';

describe('roles', () => {
  test('the editor has one checkbox for each right, enabled for those that the user holds', async () => {
    const manager = await createMember(await createOrganisation(backend), ['role.manage', 'cost.add']);

    await renderApp(manager, '/roles/new');

    const checkboxes = await screen.findAllByRole('checkbox');
    expect(checkboxes.map((checkbox) => checkbox.props.accessibilityLabel)).toEqual(Object.values(RIGHT_LABELS));
    expect(screen.getAllByRole('checkbox', { disabled: false })).toHaveLength(2);
  });

  test('a duplicate starts with the rights of its source', async () => {
    const administrator = await createOrganisation(backend);
    const app = await renderApp(administrator, `/roles/${await findRoleId(administrator, 'Field executive')}`);
    await pressButton(app, 'More actions');
    await pressButton(app, 'Duplicate');
    await screen.findByDisplayValue('Field executive (copy)');

    await toggleCheckbox(app, 'Approve recces');
    await pressButton(app, 'Create role');

    expect(await screen.findByText('Submit recces, Submit deployments, Approve recces')).toBeOnTheScreen();
  });

  test('an unused role can be deleted', async () => {
    const administrator = await createOrganisation(backend);
    const role = await createRole(administrator, []);
    const app = await renderApp(administrator, `/roles/${role.id}`);

    for (const name of ['More actions', 'Delete role', 'Delete']) await pressButton(app, name);

    expect(await screen.findByText('Every right')).toBeOnTheScreen();
    expect((await administrator.call('listRoles', {})).items).not.toContainEqual(role);
  });
});

describe('vendors', () => {
  test('an added vendor appears in the list', async () => {
    const administrator = await createOrganisation(backend);
    await createVendor(administrator);
    const app = await renderApp(administrator, '/vendors');

    await pressButton(app, 'Add vendor');
    await enterText(app, 'Vendor name', 'Apex Signs');
    await pressButton(app, 'Save vendor');

    expect(await screen.findByRole('button', { name: /^Apex Signs/ })).toBeOnTheScreen();
  });

  test('a duplicate name is refused in the open sheet', async () => {
    const administrator = await createOrganisation(backend);
    await Promise.all(['Apex Signs', 'Crest Prints'].map((name) => createVendor(administrator, { name })));
    const app = await renderApp(administrator, '/vendors');

    await pressButton(app, /^Crest Prints/);
    await enterText(app, 'Vendor name', 'apex signs');
    await pressButton(app, 'Save vendor');

    expect(await screen.findByText('There is already a vendor with this name')).toBeOnTheScreen();
  });
});

describe('the organisation', () => {
  async function renameOrganisation(app: TestApp, name: string): Promise<void> {
    await enterText(app, 'Organisation name', name);
    await pressButton(app, 'Save changes');
  }

  test('shows its new name in the header', async () => {
    const app = await renderApp(await createOrganisation(backend), '/organisation');

    await renameOrganisation(app, 'Southgate Signs');

    await screen.findByText('Organisation saved');
    expect(await screen.findByText('Southgate Signs')).toBeOnTheScreen();
  });

  test('keeps its name when a queued change is reverted offline', async () => {
    const administrator = await createOrganisation(backend, { name: 'Nightjar Branding' });
    const app = await renderApp(administrator, '/organisation');
    await screen.findByLabelText('Organisation name');
    app.setOnline(false);
    await renameOrganisation(app, 'Southgate Signs');
    await screen.findByText('Queued');

    await renameOrganisation(app, 'Nightjar Branding');
    await screen.findByText(/2 items will send/);
    app.setOnline(true);

    await waitFor(() => expect(getStoredBytes('frontage/outbox/')).toBe(0));
    expect((await administrator.call('listOwnMemberships', {})).items).toMatchObject([
      { orgName: 'Nightjar Branding' },
    ]);
  });
});

describe('the audit log', () => {
  test('shows the old and new values of a change', async () => {
    const administrator = await createOrganisation(backend);
    await administrator.call('updateOrganisation', { body: { currency: 'EUR' } });

    await renderApp(administrator, '/audit-log');

    expect(await screen.findByText('Currency: INR → EUR')).toBeOnTheScreen();
  });

  test('offers to clear a filter that matches nothing', async () => {
    const app = await renderApp(await createOrganisation(backend), '/audit-log');
    await pressButton(app, 'Action filter');
    await chooseOption(app, 'Role deleted');

    await pressButton(app, 'Clear filters');

    expect(await screen.findByText('Organisation created')).toBeOnTheScreen();
  });
});
