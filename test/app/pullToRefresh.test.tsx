import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Site } from '@/domain/api/sites';
import { createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { renderApp } from '@/test/support/app/renderApp';
import { createCost, createProject, createSite, submitRecce } from '@/test/support/builders';

let administrator: Actor;
let site: Site;

beforeEach(async () => {
  administrator = await createOrganisation(backend);
  site = await createSite(administrator, await createProject(administrator), { assigneeId: administrator.userId });
});

/** The screens under the top one are mounted too, and come first. */
function getRefreshControl() {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  if (!refreshControl) throw new Error('No RefreshControl is mounted');
  return refreshControl;
}

/** Waits until `path` shows `text` and none of its cards is loading. */
async function openScreen(path: string, text: string | RegExp) {
  const app = await renderApp(administrator, path);
  await screen.findAllByText(text);
  await waitFor(() => expect(screen.queryByRole('progressbar', { name: 'Loading' })).not.toBeOnTheScreen());
  return app;
}

function pullToRefresh(): void {
  fireEvent(getRefreshControl(), 'refresh');
}

test('a pull on a list shows a new record', async () => {
  await openScreen('/projects', 'Fascia rollout');
  await createProject(administrator, { name: 'Winter boards' });

  pullToRefresh();

  expect(await screen.findByText('Winter boards')).toBeVisible();
});

test('a pull on My sites downloads a newly assigned site', async () => {
  await openScreen('/my-sites', site.name);
  await createSite(administrator, { id: site.projectId }, { name: 'Karol Bagh', assigneeId: administrator.userId });

  pullToRefresh();

  expect(await screen.findByText('Karol Bagh')).toBeVisible();
});

test('a pull on a site reloads the cards that have their own read', async () => {
  await openScreen(`/sites/${site.id}`, '₹0');
  await createCost(administrator, { id: site.projectId }, { siteId: site.id, amount: '750' });

  pullToRefresh();

  expect(await screen.findByText('₹750')).toBeVisible();
});

test("a pull on a project's overview reloads its approvals queue", async () => {
  await openScreen(`/projects/${site.projectId}`, /Project dates/);
  await submitRecce(administrator, site);

  pullToRefresh();

  expect(await screen.findByText(site.name)).toBeVisible();
});

test('a pull on Profile reloads the account', async () => {
  await openScreen('/profile', 'Asha Rao');
  await administrator.call('updateProfile', { body: { displayName: 'Asha Iyer' } });

  pullToRefresh();

  expect(await screen.findByText('Asha Iyer')).toBeVisible();
});

test('the content stays under the indicator while a refresh is in flight', async () => {
  const app = await openScreen('/projects', 'Fascia rollout');
  app.network.setFault('listProjects', 'stall');

  pullToRefresh();

  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(true));
  expect(screen.getByText('Fascia rollout')).toBeVisible();
});

test('the indicator stops when a refresh fails', async () => {
  const app = await openScreen('/projects', 'Fascia rollout');
  app.network.setOnline(false);

  pullToRefresh();

  await screen.findByText(/Offline/);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
});
