import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import {
  countApprovals,
  createAssignment,
  openRecceOffline,
  queueRecce,
  waitForEmptyOutbox,
} from '@/test/support/app/offlineRecce';
import { renderApp } from '@/test/support/app/renderApp';
import { getStoredBytes } from '@/test/support/app/stubAsyncStorage';

async function startWithQueuedRecce(photoCount = 1) {
  const { administrator, surveyor, site } = await createAssignment();
  const app = await openRecceOffline(surveyor, site);
  await queueRecce(app, photoCount);
  return { administrator, site, app };
}

test('a recce with 3 photos that is submitted in airplane mode arrives exactly once after reconnecting', async () => {
  const { administrator, site, app } = await startWithQueuedRecce(3);
  expect(await screen.findByText('1 not sent yet')).toBeOnTheScreen();
  expect(screen.getByText('Recce · ST-101')).toBeOnTheScreen();

  app.setOnline(true);
  await waitForEmptyOutbox();

  const { recceStatus, elements } = await administrator.call('getSite', { id: site.id });
  expect(recceStatus).toBe('submitted');
  expect(elements[0]?.photos).toHaveLength(3);
  expect(await countApprovals(administrator)).toBe(1);
});

test('the draft and its photos are deleted only once the visit has been sent', async () => {
  const { app } = await startWithQueuedRecce();
  expect(app.device.countSavedFiles()).toBe(1);
  expect(getStoredBytes('frontage/draft/')).toBeGreaterThan(0);

  app.setOnline(true);

  await waitFor(() => expect(app.device.countSavedFiles()).toBe(0));
  expect(getStoredBytes('frontage/draft/')).toBe(0);
});

test('retrying a visit whose response was lost makes one approval', async () => {
  const { administrator, app } = await startWithQueuedRecce();
  app.network.setFault('submitVisit', 'drop_response');
  // The device still reports no connection, which must not stop Retry.
  app.network.setOnline(true);

  await pressButton(app, 'Retry all');
  await pressButton(app, 'Retry all');
  await waitFor(() => expect(app.network.countRequests('submitVisit')).toBeGreaterThan(1));
  app.network.clearFaults();
  app.setOnline(true);
  await waitForEmptyOutbox();

  expect(await countApprovals(administrator)).toBe(1);
});

test('retrying a cost whose response was lost makes one cost', async () => {
  const { administrator, project } = await createAssignment();
  const app = await renderApp(
    await createMember(administrator, 'Project manager'),
    `/projects/${project.id}/costs/new`,
  );
  await app.user.press(await screen.findByRole('radio', { name: 'Material' }));
  await enterText(app, /^Amount/, '300');
  await enterText(app, 'Description', 'ACP sheets');
  app.network.setFault('createCost', 'drop_response', { faultCount: 2 });

  for (let tapCount = 1; tapCount <= 3; tapCount++) {
    await pressButton(app, 'Submit for approval');
    await waitFor(() => expect(app.network.countRequests('createCost')).toBe(tapCount));
  }
  await screen.findByText('Cost submitted for approval');

  const costs = await administrator.call('listCosts', { id: project.id });
  expect(costs.items).toHaveLength(1);
});

test('after the connection drops on photo 3 of 3, only that photo is sent again', async () => {
  const { administrator, app } = await startWithQueuedRecce(3);
  app.network.setFault('uploadPhoto', 'drop_request', { skipCount: 2 });
  app.setOnline(true);
  await screen.findByText('2 of 3 photos sent');
  expect(await countApprovals(administrator)).toBe(0);

  app.network.clearFaults();
  app.setOnline(true);
  await waitForEmptyOutbox();

  expect(app.network.countRequests('uploadPhoto')).toBe(3);
  expect(await countApprovals(administrator)).toBe(1);
});

test('a visit resumes at its next photo after the app is killed mid-send', async () => {
  const { administrator, app } = await startWithQueuedRecce(2);
  app.network.setFault('uploadPhoto', 'stall', { skipCount: 1 });
  app.setOnline(true);
  await screen.findByText('1 of 2 photos sent');

  await app.restart('/outbox', app.network.clearFaults);
  await waitForEmptyOutbox();

  expect(app.network.countRequests('uploadPhoto')).toBe(2);
  expect(await countApprovals(administrator)).toBe(1);
});

test('queued photos are sent after the OS empties the cache directory', async () => {
  const { administrator, app } = await startWithQueuedRecce();

  await app.restart('/outbox', app.device.emptyCacheDirectory);
  app.setOnline(true);
  await waitForEmptyOutbox();

  expect(await countApprovals(administrator)).toBe(1);
});

test('a photo that the server has cleaned up is uploaded again', async () => {
  const { administrator, site, app } = await startWithQueuedRecce();
  app.network.setFault('submitVisit', 'drop_request');
  app.setOnline(true);
  await screen.findByText('1 of 1 photo sent');

  await backend.expireUploads(String(site.assigneeId));
  app.network.clearFaults();
  app.setOnline(true);
  await waitForEmptyOutbox();

  expect(app.network.countRequests('uploadPhoto')).toBe(2);
  expect(await countApprovals(administrator)).toBe(1);
});
