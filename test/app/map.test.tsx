import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { type Actor, createMember, createOrganisation } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { toggleCheckbox } from '@/test/support/app/choices';
import { pressButton } from '@/test/support/app/interactions';
import { renderApp } from '@/test/support/app/renderApp';
import { StubMap, StubMapWithoutTiles } from '@/test/support/app/StubMap';
import { approveSubmission, createProject, createSite, submitRecce } from '@/test/support/builders';
import { buildPuneRows, CHENNAI, importSiteRows } from '@/test/support/mapSites';
import type { StubDevice } from '@/test/support/stubDevice';

const NORTH_PIN = { name: /^Connaught Place/ };
const SOUTH_PIN = { name: /^Marina Mart/ };
const SCALE_BAR = { name: /^Scale/ };

let administrator: Actor;

beforeAll(async () => {
  administrator = await createOrganisation(backend);
});

async function createMappedProject() {
  const project = await createProject(administrator);
  const northSite = await createSite(administrator, project, { address: '1 Janpath' });
  await createSite(administrator, project, { name: 'Marina Mart', ...CHENNAI });
  return { project, northSite };
}

/** Nothing is laid out under Jest, and the map draws nothing until it has a size. */
async function layOutMap() {
  fireEvent(await screen.findByTestId('map-view'), 'layout', { nativeEvent: { layout: { width: 390, height: 640 } } });
}

async function openMap(actor: Actor, project: { id: string }, configureDevice?: (device: StubDevice) => void) {
  const app = await renderApp(actor, `/projects/${project.id}?tab=map`, { configureDevice });
  await layOutMap();
  await screen.findByRole('button', { name: 'Zoom in' });
  return app;
}

test('shows a vendor scoped to North no South site', async () => {
  const { project } = await createMappedProject();
  const vendor = await createMember(administrator, 'Vendor', { scopeType: 'region', scopeIds: ['North'] });

  await openMap(vendor, project);

  expect(screen.getByRole('button', NORTH_PIN)).toBeOnTheScreen();
  expect(screen.queryByRole('button', SOUTH_PIN)).toBeNull();
});

test('opens a site from its pin', async () => {
  const { project } = await createMappedProject();
  const app = await openMap(administrator, project);

  await pressButton(app, NORTH_PIN.name);

  expect(await screen.findByText(/1 Janpath/)).toBeOnTheScreen();
});

test('lists the sites that share a point', async () => {
  const { project } = await createMappedProject();
  await createSite(administrator, project, { name: 'Palika Kiosk' });
  const app = await openMap(administrator, project);

  await pressButton(app, '2 sites around New Delhi: 2 blocked');

  expect(await screen.findByRole('button', { name: /Palika Kiosk/ })).toBeOnTheScreen();
});

test('shows only the statuses selected in the legend', async () => {
  const { project, northSite } = await createMappedProject();
  const surveyor = await createMember(administrator, 'Field executive');
  await approveSubmission(administrator, await submitRecce(surveyor, northSite));
  const app = await openMap(administrator, project);
  await screen.findByRole('button', SOUTH_PIN);

  await toggleCheckbox(app, 'Pending');

  await waitFor(() => expect(screen.queryByRole('button', SOUTH_PIN)).not.toBeOnTheScreen());
  expect(screen.getByRole('button', NORTH_PIN)).toBeOnTheScreen();
});

test('leads from the count of sites without coordinates to their list', async () => {
  const { project } = await createMappedProject();
  await createSite(administrator, project, { name: 'Hall Road', location: null });
  const app = await openMap(administrator, project);
  await screen.findByText('1 site has no coordinates');

  await pressButton(app, 'See list');

  expect(await screen.findByText('Hall Road')).toBeOnTheScreen();
  expect(screen.queryByText('Marina Mart')).toBeNull();
});

test('shows the user’s location only once it is permitted', async () => {
  const { project } = await createMappedProject();
  const app = await openMap(administrator, project, (device) =>
    device.location.getLastPosition.mockResolvedValue(null),
  );
  expect(screen.queryByRole('img', { name: 'Your location' })).toBeNull();

  await pressButton(app, 'Show my location');

  expect(await screen.findByRole('img', { name: 'Your location' })).toBeOnTheScreen();
});

test('loads the pins of a cluster in a project with too many sites to list', async () => {
  const project = await createProject(administrator);
  const suburb = { ...CHENNAI, location: { latitude: 13.09, longitude: 80.28 } };
  await importSiteRows(administrator, project, [CHENNAI, suburb, ...buildPuneRows(2000)]);
  const app = await openMap(administrator, project);

  await pressButton(app, /^2 sites around Chennai/);

  expect(await screen.findByRole('button', { name: 'Store 2, ST-2, Blocked' })).toBeOnTheScreen();
});

describe('with a Google Maps key', () => {
  async function openTileMap() {
    const { project } = await createMappedProject();
    const app = await openMap(administrator, project, (device) => (device.TileMap = StubMap));
    return { app, project, tileMap: await screen.findByTestId('tile-map') };
  }

  test('draws the pins on the tile map', async () => {
    const { tileMap } = await openTileMap();

    expect(within(tileMap).getByRole('button', NORTH_PIN)).toBeOnTheScreen();
    expect(screen.queryByRole('img', SCALE_BAR)).toBeNull();
  });

  test('keeps the pins on the grid when no tiles arrive', async () => {
    const { project } = await createMappedProject();

    await openMap(administrator, project, (device) => (device.TileMap = StubMapWithoutTiles));

    expect(await screen.findByRole('img', SCALE_BAR)).toBeOnTheScreen();
    expect(screen.getByRole('button', NORTH_PIN)).toBeOnTheScreen();
  });

  test('returns to the grid when the provider fails', async () => {
    const { tileMap } = await openTileMap();

    fireEvent(tileMap, 'error');

    expect(await screen.findByRole('img', SCALE_BAR)).toBeOnTheScreen();
  });

  test('draws the cached pins on the grid after a restart offline', async () => {
    const { app, project } = await openTileMap();

    app.setOnline(false);
    await app.restart(`/projects/${project.id}?tab=map`);
    await layOutMap();

    expect(await screen.findByRole('img', SCALE_BAR)).toBeOnTheScreen();
    expect(screen.getByRole('button', NORTH_PIN)).toBeOnTheScreen();
  });
});
