import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '@/test/support/app/interactions';
import {
  countApprovals,
  createAssignment,
  openRecceOffline,
  queueRecce,
  waitForEmptyOutbox,
} from '@/test/support/app/offlineRecce';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { getStoredBytes, limitStorage } from '@/test/support/app/stubAsyncStorage';
import { approveSubmission, createSite, submitRecce } from '@/test/support/builders';

async function startWithRecceOfClosedProject() {
  const { administrator, surveyor, project, site } = await createAssignment();
  const app = await openRecceOffline(surveyor, site);
  await queueRecce(app);
  await administrator.call('updateProject', { id: project.id, body: { status: 'closed' } });
  app.setOnline(true);
  await screen.findByText(/^This project is closed/);
  return { administrator, project, app };
}

async function openSiteForm() {
  const { administrator, project } = await createAssignment();
  const app = await renderApp(administrator, `/projects/${project.id}/sites/new`);
  await enterText(app, 'Name', 'River Road Stores');
  return { administrator, project, app };
}

async function saveSite(app: TestApp, storeId: string): Promise<void> {
  await enterText(app, 'Store ID', storeId);
  await pressButton(app, 'Save site');
}

test("the recce of a reassigned site fails with the reason, and another site's recce is sent", async () => {
  const { administrator, surveyor, project, site } = await createAssignment();
  const otherSite = await createSite(administrator, project, { storeId: 'ST-102', assigneeId: surveyor.userId });
  const app = await renderApp(surveyor, '/my-sites');
  await screen.findByText(/ST-102/);
  app.setOnline(false);
  for (const { id } of [site, otherSite]) {
    await app.restart(`/sites/${id}/recce`);
    await queueRecce(app);
  }

  await administrator.call('assignSites', {
    id: project.id,
    body: { siteIds: [site.id], assigneeId: administrator.userId },
  });
  app.setOnline(true);
  await screen.findByText('1 not sent yet');

  expect(screen.getByText('This site is no longer assigned to you.')).toBeOnTheScreen();
  expect(await administrator.call('getSite', { id: otherSite.id })).toMatchObject({ recceStatus: 'submitted' });
});

test('a recce that failed in a closed project keeps its data, and Retry sends it after reopening', async () => {
  const { administrator, project, app } = await startWithRecceOfClosedProject();

  await administrator.call('updateProject', { id: project.id, body: { status: 'active' } });
  await pressButton(app, 'Retry');
  await waitForEmptyOutbox();

  expect(await countApprovals(administrator)).toBe(1);
});

test('discarding a failed recce deletes its draft and photos after a confirmation', async () => {
  const { app } = await startWithRecceOfClosedProject();

  await pressButton(app, 'Discard');
  expect(app.device.countSavedFiles()).toBe(1);
  await pressButton(app, 'Discard for good');
  await screen.findByText('Discarded');

  expect(app.device.countSavedFiles()).toBe(0);
  expect(getStoredBytes('frontage/draft/')).toBe(0);
});

test('discarding a failed recce also deletes a photo that was added after it failed', async () => {
  const { app } = await startWithRecceOfClosedProject();
  await pressButton(app, 'Open');
  await pressButton(app, 'Camera');
  await screen.findByText('2 of 10');
  await pressButton(app, 'Back');

  await pressButton(app, 'Discard');
  await pressButton(app, 'Discard for good');
  await screen.findByText('Discarded');

  expect(app.device.countSavedFiles()).toBe(0);
});

test('an item whose photo is missing from the device fails with the reason', async () => {
  const { surveyor, site } = await createAssignment();
  const app = await openRecceOffline(surveyor, site);
  await queueRecce(app);

  app.device.emptyDocumentDirectory();
  app.setOnline(true);

  expect(await screen.findByText(/^A photo or file is no longer on this device/)).toBeOnTheScreen();
});

test('a refusal appears on the open form and leaves no item', async () => {
  const { app } = await openSiteForm();

  await saveSite(app, 'st-101');

  expect(await screen.findByText(/already/)).toBeOnTheScreen();
  expect(getStoredBytes('frontage/outbox/')).toBe(0);
});

test("a refused design's file is deleted when its form is abandoned", async () => {
  const { administrator, surveyor, project, site } = await createAssignment();
  await approveSubmission(administrator, await submitRecce(surveyor, site));
  const app = await renderApp(administrator, `/sites/${site.id}/designs/new`);
  await pressButton(app, 'Choose artwork');
  await administrator.call('updateProject', { id: project.id, body: { status: 'closed' } });
  await pressButton(app, 'Submit for approval');
  await screen.findByText(/^This project is closed, so/);
  expect(app.device.countSavedFiles()).toBe(1);

  await pressButton(app, 'Back');
  await pressButton(app, 'Discard');

  await waitFor(() => expect(app.device.countSavedFiles()).toBe(0));
});

test('a failed site is opened, corrected and sent in place of its item', async () => {
  const { administrator, project, app } = await openSiteForm();
  app.setOnline(false);
  await saveSite(app, 'st-101');
  await screen.findByText(/1 item will send/);
  await app.restart('/outbox');
  app.setOnline(true);

  await pressButton(app, 'Open');
  await saveSite(app, 'ST-131');
  await screen.findByText('Site added');

  const sites = await administrator.call('listSites', { id: project.id, query: { storeId: 'ST-131' } });
  expect(sites.items).toMatchObject([{ name: 'River Road Stores' }]);
  expect(getStoredBytes('frontage/outbox/')).toBe(0);
});

test('a write that cannot be stored is reported on its form', async () => {
  const { app } = await openSiteForm();
  app.setOnline(false);
  limitStorage(0);

  await saveSite(app, 'ST-131');

  expect(await screen.findByText(/storage on this device is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('River Road Stores');
});
