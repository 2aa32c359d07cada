import { screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Site } from '@/domain/api/sites';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { approveSubmission, createProject, createSite, submitRecce } from '@/test/support/builders';

let admin: Actor;
let executive: Actor;
let project: { id: string };
let northSite: Site;

beforeAll(async () => {
  admin = await createOrganisation(backend);
  executive = await createMember(admin, 'Field executive', { displayName: 'Meera Nair' });
});

beforeEach(async () => {
  project = await createProject(admin);
  northSite = await createSite(admin, project, { storeId: 'ST-101', name: 'Ridge Road Stores', region: 'North' });
  await createSite(admin, project, { storeId: 'ST-102', name: 'Marina Fresh Mart', region: 'South' });
});

function openList(actor: Actor, width?: number) {
  return renderApp(actor, `/projects/${project.id}?tab=sites`, { width });
}

async function chooseOption(app: TestApp, fieldName: RegExp, optionName: string) {
  await pressButton(app, fieldName);
  await app.user.press(await screen.findByRole('radio', { name: optionName }));
}

describe('the site list', () => {
  test('shows a vendor scoped to North no South site', async () => {
    await openList(await createMember(admin, 'Vendor', { scopeType: 'region', scopeIds: ['North'] }));

    await screen.findByText('Ridge Road Stores');

    expect(screen.queryByText('Marina Fresh Mart')).toBeNull();
  });

  test('filters by region', async () => {
    const app = await openList(admin);

    await chooseOption(app, /^Region filter/, 'South');

    await screen.findByText('1 site');
    expect(screen.queryByText('Ridge Road Stores')).toBeNull();
  });

  test('assigns every site after a long press and "Select all"', async () => {
    const app = await openList(admin);
    await app.user.longPress(await screen.findByText('Ridge Road Stores'));
    await pressButton(app, 'Select all 2');

    await pressButton(app, 'Assign');
    await chooseOption(app, /^Assignee:/, 'Meera Nair');
    await pressButton(app, 'Save assignment');

    await screen.findByText('Assignment saved for 2 sites');
    await waitFor(() => expect(screen.getAllByText('Meera Nair')).toHaveLength(2));
  });

  test('cancels the rows that are ticked in the wide table', async () => {
    const app = await openList(admin, 1440);
    await app.user.press(await screen.findByRole('checkbox', { name: 'Select ST-101' }));

    await pressButton(app, 'Cancel sites');
    await pressButton(app, 'Cancel 1 site');

    await screen.findByText('1 site cancelled');
    expect((await admin.call('getSite', { id: northSite.id })).isCancelled).toBe(true);
  });
});

describe('the site form', () => {
  test('refuses "st-101" when "ST-101" exists', async () => {
    const app = await renderApp(admin, `/projects/${project.id}/sites/new`);
    await enterText(app, 'Store ID', 'st-101');
    await enterText(app, 'Name', 'Hill Road Daily Needs');

    await pressButton(app, 'Save site');

    expect(await screen.findByText(/^Duplicate store ID/)).toBeVisible();
  });

  test("keeps another user's change to a field that it did not edit", async () => {
    const app = await renderApp(admin, `/sites/${northSite.id}/edit`);
    await enterText(app, 'Name', 'Ridge Road Supermart');
    await admin.call('updateSite', { id: northSite.id, body: { city: 'Noida' } });

    await pressButton(app, 'Save changes');

    await screen.findByText('Site saved');
    expect(await admin.call('getSite', { id: northSite.id })).toMatchObject({
      name: 'Ridge Road Supermart',
      city: 'Noida',
    });
  });
});

describe('an edit that failed in the outbox', () => {
  async function reopenDuplicateEdit() {
    const app = await renderApp(admin, `/sites/${northSite.id}/edit`);
    await enterText(app, 'Store ID', 'ST-102');
    app.setOnline(false);
    await pressButton(app, 'Save changes');
    await screen.findByText('Edit site · ST-101');
    await admin.call('updateSite', { id: northSite.id, body: { city: 'Noida' } });
    app.setOnline(true);
    await pressButton(app, 'Open outbox');
    await pressButton(app, 'Open');
  }

  test('reopens with the refusal under its field', async () => {
    await reopenDuplicateEdit();

    await screen.findByDisplayValue('ST-102');
    expect(screen.getByText(/^Duplicate store ID/)).toBeVisible();
  });

  test("reopens with another user's later change", async () => {
    await reopenDuplicateEdit();

    expect(await screen.findByLabelText('City')).toHaveDisplayValue('Noida');
  });
});

describe('site detail', () => {
  test('shows deployment as Pending on a refresh after the recce is approved', async () => {
    const recce = await submitRecce(executive, northSite);
    await renderApp(executive, `/sites/${northSite.id}`);
    await screen.findByText('Deployment · Blocked');
    await approveSubmission(admin, recce);

    screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh();

    expect(await screen.findByText('Deployment · Pending')).toBeVisible();
  });

  test("opens an element's size and area", async () => {
    await submitRecce(executive, northSite);
    const app = await renderApp(executive, `/sites/${northSite.id}`);

    await pressButton(app, /^Glow sign board/);

    expect(await screen.findByText('29.06 sq ft')).toBeVisible();
  });

  test('sends a comment that was written offline after reconnecting', async () => {
    const app = await renderApp(executive, `/sites/${northSite.id}`);
    await pressButton(app, /^Comments/);
    app.setOnline(false);
    await enterText(app, 'Add a comment', 'Opens at 11');
    await pressButton(app, 'Post comment');
    await screen.findByText('Queued');

    app.setOnline(true);

    await screen.findByText('Meera Nair');
    expect((await admin.call('listComments', { id: northSite.id })).items).toMatchObject([{ text: 'Opens at 11' }]);
  });
});
