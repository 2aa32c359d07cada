import { screen, waitFor } from '@testing-library/react-native';

import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { waitUntilSitesAreStored } from '@/test/support/app/mySites';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { checkIn, fillElement } from '@/test/support/app/visitForm';
import { createProject, createSite } from '@/test/support/builders';

const STORE_ID = '884912129741';
const SITE_NAME = 'River Road Stores';

let administrator: Actor;
let executive: Actor;
let project: { id: string };

beforeEach(async () => {
  administrator = await createOrganisation(backend);
  executive = await createMember(administrator, 'Field executive');
  project = await createProject(administrator);
  await createSite(administrator, project, { storeId: STORE_ID, name: SITE_NAME, assigneeId: executive.userId });
});

async function scanBarcode(app: TestApp, value: string) {
  await screen.findByTestId('scanner');
  app.device.scanBarcode(value);
}

test('scanning an existing store ID opens its site', async () => {
  const app = await renderApp(administrator, `/projects/${project.id}?tab=sites`);
  await pressButton(app, 'Scan store ID');

  await scanBarcode(app, STORE_ID);

  expect(await screen.findByRole('heading', { name: SITE_NAME })).toBeVisible();
});

test('repeated scans with the leading zero that iOS adds open the site once', async () => {
  const app = await renderApp(executive, '/scan');

  await scanBarcode(app, `0${STORE_ID}`);
  app.device.scanBarcode(`0${STORE_ID}`);

  await screen.findByRole('heading', { name: SITE_NAME });
  expect(app.device.playHaptic).toHaveBeenCalledTimes(1);
});

test('a downloaded site is found after a cold start in airplane mode', async () => {
  const app = await renderApp(executive);
  await waitUntilSitesAreStored();
  app.setOnline(false);
  await app.restart('/scan');

  await scanBarcode(app, STORE_ID);

  expect(await screen.findByRole('heading', { name: SITE_NAME })).toBeVisible();
});

test('a store ID in several projects offers the choice', async () => {
  await createSite(administrator, await createProject(administrator, { name: 'Window vinyls' }), {
    storeId: STORE_ID,
    name: 'Annexe',
  });
  const app = await renderApp(executive, '/scan');
  await scanBarcode(app, STORE_ID);

  await pressButton(app, /^Window vinyls/);

  expect(await screen.findByRole('heading', { name: 'Annexe' })).toBeVisible();
});

test('the store ID can be typed when the camera is denied', async () => {
  const app = await renderApp(executive, '/scan', {
    configureDevice: (device) => device.camera.requestPermission.mockResolvedValue('denied'),
  });
  await screen.findByRole('button', { name: 'Open settings' });

  await enterText(app, 'Or type the store ID', STORE_ID);
  await pressButton(app, 'Find');

  expect(await screen.findByRole('heading', { name: SITE_NAME })).toBeVisible();
});

test('an unknown store ID offers no "Add site" without that right', async () => {
  const app = await renderApp(executive, '/scan');

  await scanBarcode(app, 'ST-999');

  await screen.findByText('No matching site');
  expect(screen.queryByText('Add site')).toBeNull();
});

test('a store that is scanned, added and surveyed offline arrives with its recce', async () => {
  const app = await renderApp(await createMember(administrator, ['site.create', 'recce.submit']), '/my-sites');
  await waitUntilSitesAreStored();
  app.setOnline(false);
  await pressButton(app, 'Scan store ID');
  await scanBarcode(app, 'ST-999');
  await pressButton(app, 'Add site');
  await enterText(app, 'Name', 'Cedar Lane Mart');
  await pressButton(app, 'Save site');
  await pressButton(app, 'Start recce');
  await checkIn(app);
  await fillElement(app);
  await pressButton(app, 'Submit recce');
  await screen.findByText('Recce queued');

  app.setOnline(true);

  await waitFor(async () => {
    const { items } = await administrator.call('listSites', { id: project.id, query: { storeId: 'ST-999' } });
    expect(items).toMatchObject([{ name: 'Cedar Lane Mart', recceStatus: 'submitted' }]);
  });
});
