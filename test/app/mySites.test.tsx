import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { offlineSiteSchema, type OfflineSite } from '@/domain/api/mySites';
import { defineCollection } from '@/services/storage/collections';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { waitUntilSitesAreStored } from '@/test/support/app/mySites';
import { renderApp } from '@/test/support/app/renderApp';
import { getStoredBytes } from '@/test/support/app/stubAsyncStorage';
import { addPhotos, checkIn, fillElement } from '@/test/support/app/visitForm';
import {
  approveSubmission,
  createProject,
  createSite,
  getPointAtDistance,
  rejectSubmission,
  SITE_LOCATION,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { createAssignedSites } from '@/test/support/siteLists';

let administrator: Actor;
let executive: Actor;
let project: { id: string };

beforeEach(async () => {
  administrator = await createOrganisation(backend);
  executive = await createMember(administrator, 'Field executive');
  project = await createProject(administrator);
});

function createOwnSite(name: string, distanceM = 0) {
  return createSite(administrator, project, {
    name,
    location: getPointAtDistance(distanceM),
    assigneeId: executive.userId,
  });
}

async function openMySites() {
  const app = await renderApp(executive, '/my-sites', {
    configureDevice: (device) => device.setPosition({ point: SITE_LOCATION }),
  });
  await waitUntilSitesAreStored();
  return app;
}

/** Launches the app online without opening My sites, then cold-starts it there in airplane mode. */
async function openMySitesOffline() {
  const app = await renderApp(executive, '/projects');
  await waitUntilSitesAreStored();
  app.device.setPosition({ point: SITE_LOCATION });
  app.setOnline(false);
  await app.restart('/my-sites');
  return app;
}

test('lists rejected work first and then the nearest', async () => {
  await createOwnSite('Distant shop', 5000);
  await createOwnSite('Nearby shop', 100);
  await rejectSubmission(administrator, await submitRecce(executive, await createOwnSite('Rejected shop', 9000)));

  await openMySites();

  await screen.findByText(/100 m$/);
  expect(screen.getAllByText(/ shop$/).map((name) => name.props.children)).toEqual([
    'Rejected shop',
    'Nearby shop',
    'Distant shop',
  ]);
});

test('lists a submitted site under Waiting', async () => {
  await submitRecce(executive, await createOwnSite('Surveyed shop'));
  const app = await openMySites();
  await screen.findByText('Nothing to visit');

  await app.user.press(screen.getByRole('tab', { name: 'Waiting' }));

  expect(await screen.findByText('Surveyed shop')).toBeVisible();
});

test('says that a surveyed site is waiting for its design', async () => {
  project = await createProject(administrator, { requiresDesignApproval: true });
  await approveSubmission(administrator, await submitRecce(executive, await createOwnSite('Surveyed shop')));

  await renderApp(executive, '/my-sites?tab=waiting');

  expect(await screen.findByText('Waiting for an approved design.')).toBeVisible();
});

test.each([
  ['Call ST-101', 'openDialer', '98200 11111'],
  ['Directions to ST-101', 'openDirections', SITE_LOCATION],
] as const)('"%s" calls %s with the details of the site', async (label, linkName, expectedArgument) => {
  await createSite(administrator, project, {
    storeId: 'ST-101',
    contactPhone: '98200 11111',
    assigneeId: executive.userId,
  });
  const app = await openMySites();

  await pressButton(app, label);

  expect(app.device.links[linkName]).toHaveBeenCalledWith(expectedArgument);
});

test('does not download unchanged sites again', async () => {
  await createOwnSite('Kept shop');
  const removedSite = await createOwnSite('Removed shop');
  const app = await openMySites();
  await administrator.call('deleteSite', { id: removedSite.id, body: {} });

  await app.restart('/my-sites');

  await screen.findByText('1 to visit');
  expect(app.network.countRequests('downloadSites')).toBe(1);
});

describe('a cold start in airplane mode', () => {
  test('finds and surveys one of 2,000 sites', async () => {
    await createAssignedSites(administrator, project, executive, 2000);
    const app = await openMySitesOffline();
    await screen.findByText('2,000 to visit');

    await enterText(app, 'Search my sites', 'st-1987');
    await app.user.press(await screen.findByText('Store 1987'));
    await pressButton(app, 'Start recce');
    await checkIn(app);
    await fillElement(app);
    await pressButton(app, 'Submit recce');

    expect(await screen.findByText('Recce queued')).toBeVisible();
  });

  test('runs the deployment form on the downloaded elements', async () => {
    await approveSubmission(administrator, await submitRecce(executive, await createOwnSite('Approved shop')));
    const app = await openMySitesOffline();

    await app.user.press(await screen.findByText('Approved shop'));
    await pressButton(app, 'Submit deployment');
    await checkIn(app);
    await addPhotos(app);
    await pressButton(app, 'Submit deployment');

    expect(await screen.findByText('Deployment queued')).toBeVisible();
  });
});

/** Gives the copy its own IDs, which are what compression cannot shrink. */
function copyWithNewIds(site: OfflineSite): OfflineSite {
  let json = JSON.stringify(site);
  for (const id of new Set(json.match(/[0-9a-f-]{36}/g))) json = json.replaceAll(id, randomUUID());
  return JSON.parse(json);
}

test('stores 2,000 sites of three elements and six photos each in under 2.5 MB', async () => {
  const elements = await Promise.all(
    ['Glow sign board', 'Flange', 'Vinyl'].map(async (type) => {
      const photos = [await uploadPhoto(executive), await uploadPhoto(executive)];
      return { type, widthCm: 300, heightCm: 90, qty: 1, photos };
    }),
  );
  const { siteId } = await submitRecce(executive, await createOwnSite('Surveyed shop'), { elements });
  const { sites } = await executive.call('downloadSites', { query: { ids: siteId } });
  const copies = Array.from({ length: 2000 }).flatMap(() => sites.map(copyWithNewIds));

  await defineCollection('sites', offlineSiteSchema).replaceItems(executive, copies);

  expect(getStoredBytes()).toBeLessThan(2_500_000);
});
