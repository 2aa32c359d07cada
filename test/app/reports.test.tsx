import { act, screen, waitFor } from '@testing-library/react-native';

import { createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { pressButton } from '@/test/support/app/interactions';
import { renderApp } from '@/test/support/app/renderApp';
import { createProject, createSite, submitRecce } from '@/test/support/builders';

let manager: Actor;
let project: { id: string };
let reportsPath: string;

beforeAll(async () => {
  manager = await createOrganisation(backend);
});

beforeEach(async () => {
  project = await createProject(manager);
  reportsPath = `/projects/${project.id}/reports`;
  await submitRecce(manager, await createSite(manager, project, { region: 'North' }));
  await createSite(manager, project, { region: 'South' });
});

async function listReports() {
  return (await manager.call('listReports', { id: project.id })).items;
}

test('a finished deck opens in the share sheet', async () => {
  const app = await renderApp(manager, reportsPath);
  await pressButton(app, 'Create recce deck');
  await screen.findByText(/^Recce deck started/);

  await act(backend.runJobs);
  await pressButton(app, /^Open Fascia rollout - Recce deck/);

  expect(app.device.documents.exportRemoteFile).toHaveBeenCalledWith({
    url: expect.stringContaining('/api/files/'),
    headers: expect.objectContaining({ Authorization: expect.stringMatching(/^Bearer /) }),
    fileName: expect.stringMatching(/\.pptx$/),
  });
});

test("a report covers the Sites list's current filter", async () => {
  const app = await renderApp(manager, `/projects/${project.id}?tab=sites&region=South`);
  await pressButton(app, 'More actions');
  await pressButton(app, 'Reports');

  await pressButton(app, 'Create tracker');

  await screen.findByText(/^Tracker started/);
  expect(await listReports()).toMatchObject([{ kind: 'tracker', filter: { region: 'South' } }]);
});

test('"Use all sites" removes the filter', async () => {
  const app = await renderApp(manager, `${reportsPath}?region=South`);
  await screen.findByText('Excel · 1 site');

  await pressButton(app, 'Use all sites');

  expect(await screen.findByText('Excel · 2 sites')).toBeVisible();
});

test('a deck without sites is disabled and says why', async () => {
  await renderApp(manager, reportsPath);

  expect(await screen.findByText('None of these sites has a submitted or completed deployment.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create completion deck' })).toBeDisabled();
});

test('a failed report can be run again from its notification', async () => {
  const body = { kind: 'recce_deck', filter: { region: 'South' } } as const;
  await manager.call('createReport', { id: project.id, body });
  await backend.runJobs();
  // Another test file's runJobs call can have taken the job.
  await waitFor(async () => expect(await listReports()).toMatchObject([{ status: 'failed' }]));
  const app = await renderApp(manager, '/notifications');
  await pressButton(app, /Recce deck could not be made/);

  await pressButton(app, 'Run again');

  await waitFor(async () => expect(await listReports()).toMatchObject([body, body]));
});

test('a report needs a connection', async () => {
  const app = await renderApp(manager, reportsPath);
  await screen.findByText('No reports yet');
  await app.setOnline(false);

  await pressButton(app, 'Create tracker');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
