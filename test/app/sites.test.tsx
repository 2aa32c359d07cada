import { screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Site } from '@/domain/api/sites';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { chooseOption, toggleCheckbox } from '@/test/support/app/choices';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp } from '@/test/support/app/renderApp';
import { approveSubmission, createProject, createSite, submitRecce, uploadPhoto } from '@/test/support/builders';

let administrator: Actor;
let executive: Actor;
let project: { id: string };
let northSite: Site;

beforeAll(async () => {
  administrator = await createOrganisation(backend);
  executive = await createMember(administrator, 'Field executive', { displayName: 'Mala Naik' });
});

beforeEach(async () => {
  project = await createProject(administrator);
  northSite = await createSite(administrator, project, {
    storeId: 'ST-101',
    name: 'River Road Stores',
    region: 'North',
  });
  await createSite(administrator, project, { storeId: 'ST-102', name: 'Market Fresh Mart', region: 'South' });
});

function openList(actor: Actor, width?: number) {
  return renderApp(actor, `/projects/${project.id}?tab=sites`, { width });
}

describe('the site list', () => {
  test('shows a vendor scoped to North no South site', async () => {
    await openList(await createMember(administrator, 'Vendor', { scopeType: 'region', scopeIds: ['North'] }));

    await screen.findByText('River Road Stores');

    expect(screen.queryByText('Market Fresh Mart')).toBeNull();
  });

  test('filters by region', async () => {
    const app = await openList(administrator);

    await pressButton(app, /^Region filter/);
    await chooseOption(app, 'South');

    await screen.findByText('1 site');
    expect(screen.queryByText('River Road Stores')).toBeNull();
  });

  test('assigns every site after a long press and "Select all"', async () => {
    const app = await openList(administrator);
    await app.user.longPress(await screen.findByText('River Road Stores'));
    await pressButton(app, 'Select all 2');

    await pressButton(app, 'Assign');
    await pressButton(app, /^Assignee:/);
    await chooseOption(app, 'Mala Naik');
    await pressButton(app, 'Save assignment');

    await screen.findByText('Assignment saved for 2 sites');
    await waitFor(() => expect(screen.getAllByText('Mala Naik')).toHaveLength(2));
  });

  test('cancels the rows that are ticked in the wide table', async () => {
    const app = await openList(administrator, 1440);
    await toggleCheckbox(app, 'Select ST-101');

    await pressButton(app, 'Cancel sites');
    await pressButton(app, 'Cancel 1 site');

    await screen.findByText('1 site cancelled');
    expect((await administrator.call('getSite', { id: northSite.id })).isCancelled).toBe(true);
  });
});

describe('the site form', () => {
  test('refuses "st-101" when "ST-101" exists', async () => {
    const app = await renderApp(administrator, `/projects/${project.id}/sites/new`);
    await enterText(app, 'Store ID', 'st-101');
    await enterText(app, 'Name', 'Hall Road Daily Needs');

    await pressButton(app, 'Save site');

    expect(await screen.findByText(/^Duplicate store ID/)).toBeVisible();
  });

  test("keeps another user's change to a field that it did not edit", async () => {
    const app = await renderApp(administrator, `/sites/${northSite.id}/edit`);
    await enterText(app, 'Name', 'River Road Supermart');
    await administrator.call('updateSite', { id: northSite.id, body: { city: 'Noida' } });

    await pressButton(app, 'Save changes');

    await screen.findByText('Site saved');
    expect(await administrator.call('getSite', { id: northSite.id })).toMatchObject({
      name: 'River Road Supermart',
      city: 'Noida',
    });
  });
});

describe('an edit that failed in the outbox', () => {
  async function reopenDuplicateEdit() {
    const app = await renderApp(administrator, `/sites/${northSite.id}/edit`);
    await enterText(app, 'Store ID', 'ST-102');
    app.setOnline(false);
    await pressButton(app, 'Save changes');
    await screen.findByText('Edit site · ST-101');
    await administrator.call('updateSite', { id: northSite.id, body: { city: 'Noida' } });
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
    await approveSubmission(administrator, recce);

    screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh();

    expect(await screen.findByText('Deployment · Pending')).toBeVisible();
  });

  test("opens an element's size and area", async () => {
    await submitRecce(executive, northSite);
    const app = await renderApp(executive, `/sites/${northSite.id}`);

    await pressButton(app, /^Glow sign board/);

    expect(await screen.findByText('29.06 sq ft')).toBeVisible();
  });

  test('shows 20 of 22 photos as thumbnails, and counts the rest', async () => {
    const elements = await Promise.all(
      [10, 10, 2].map(async (length) => {
        const photos = await Promise.all(Array.from({ length }, () => uploadPhoto(executive)));
        return { type: 'Vinyl', widthCm: 100, heightCm: 50, qty: 1, photos };
      }),
    );
    await submitRecce(executive, northSite, { elements });

    await renderApp(executive, `/sites/${northSite.id}?section=photos`);

    const thumbnails = await screen.findAllByLabelText(/^View photo/);
    expect(thumbnails).toHaveLength(20);
    expect(thumbnails.at(-1)).toHaveTextContent('+2');
  });

  test('sends a comment that was written offline after reconnecting', async () => {
    const app = await renderApp(executive, `/sites/${northSite.id}`);
    await pressButton(app, /^Comments/);
    app.setOnline(false);
    await enterText(app, 'Add a comment', 'Opens at 11');
    await pressButton(app, 'Post comment');
    await screen.findByText('Queued');

    app.setOnline(true);

    await waitFor(() => expect(screen.queryByText('Queued')).not.toBeOnTheScreen());
    expect((await administrator.call('listComments', { id: northSite.id })).items).toMatchObject([
      { text: 'Opens at 11' },
    ]);
  });
});

describe('a comment that failed in the outbox', () => {
  async function reopenFailedComment() {
    const app = await renderApp(executive, `/sites/${northSite.id}?section=comments`);
    await enterText(app, 'Add a comment', 'Opens at 11');
    app.setOnline(false);
    await pressButton(app, 'Post comment');
    await pressButton(app, 'Outbox');
    await administrator.call('updateProject', { id: project.id, body: { status: 'closed' } });
    app.setOnline(true);
    await screen.findByText('Failed');
    await administrator.call('updateProject', { id: project.id, body: { status: 'active' } });
    await pressButton(app, 'Open');
    await screen.findByDisplayValue('Opens at 11');
    return app;
  }

  test('reopens with the refusal', async () => {
    await reopenFailedComment();

    await screen.findByRole('button', { name: 'Post comment', disabled: false });

    expect(screen.getByText(/project is closed/)).toBeVisible();
  });

  test('is sent once when it is posted again', async () => {
    const app = await reopenFailedComment();

    await pressButton(app, 'Post comment');

    await screen.findByText('Mala Naik');
    expect(screen.getAllByText('Opens at 11')).toHaveLength(1);
  });
});
