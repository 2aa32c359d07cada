import { expect, test } from 'vitest';

import type { ApiClient } from '@/dev/apiClient';
import { createMember, createOrganisation, createUniqueEmail, type Actor } from '@/test/support/actors';
import {
  buildCostBody,
  buildRecceBody,
  createProject,
  createSite,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { createUniqueJpeg } from '@/test/support/sampleFiles';
import { setUpInstallation } from '@/test/support/serverProcesses';

const { startProcess, pool, mailbox } = await setUpInstallation({ isMigrated: false });
const [firstServer, secondServer] = await Promise.all([startProcess(), startProcess()]);
const administrator = await createOrganisation(firstServer);
const surveyor = await createMember(administrator, 'Field executive');
const project = await createProject(administrator);

/** Sends `requestCount` concurrent requests of `actor`, alternating between the two processes. */
function sendToBoth<Response>(
  actor: Actor,
  requestCount: number,
  sendRequest: (client: ApiClient) => Promise<Response>,
): Promise<Response[]> {
  const servers = Array.from({ length: requestCount }, (_, index) => (index % 2 === 0 ? firstServer : secondServer));
  return Promise.all(servers.map((server) => sendRequest(server.createClient(actor))));
}

function countByStatus(responses: { statusCode: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}

test('migrates an empty database once when both start together', () => {
  const migratingServers = [firstServer, secondServer].filter((server) =>
    server.getOutput().includes('Applied migrations'),
  );

  expect(migratingServers).toHaveLength(1);
});

test('holds the cap', async () => {
  const body = buildCostBody(await createProject(administrator, { costCap: '1000' }), { amount: '100' });

  const responses = await sendToBoth(administrator, 50, (client) => client.send('createCost', { body }));

  expect(countByStatus(responses)).toEqual({ 200: 10, 422: 40 });
});

test('stores one visit for the copies of one clientRef', async () => {
  const body = await buildRecceBody(surveyor, await createSite(administrator, project));

  const visits = await sendToBoth(surveyor, 20, (client) => client.call('submitVisit', { body }));

  expect(new Set(visits.map((visit) => visit.id)).size).toBe(1);
});

test('lets one decision win', async () => {
  const { approvalId } = await submitRecce(surveyor, await createSite(administrator, project));

  const responses = await sendToBoth(administrator, 6, (client) =>
    client.send('decideApproval', { id: approvalId, body: { status: 'approved' } }),
  );

  expect(countByStatus(responses)).toEqual({ 200: 1, 409: 5 });
});

test('shares the limit on sign-in codes', async () => {
  const body = { email: createUniqueEmail() };

  const responses = await sendToBoth(administrator, 12, (client) => client.send('requestCode', { body }));

  expect(countByStatus(responses)).toEqual({ 204: 5, 429: 7 });
});

test('serves a file that the other process received', async () => {
  const bytes = createUniqueJpeg();
  const { id } = await uploadPhoto(firstServer.createClient(surveyor), bytes);

  const response = await secondServer.createClient(surveyor).send('downloadFile', { id });

  expect(response.bytes).toEqual(bytes);
});

test('runs each job in one process only', async () => {
  const email = createUniqueEmail();
  const subjects = Array.from({ length: 18 }, (_, index) => `Job ${index}`);

  await pool.query(`SELECT graphile_worker.add_job('send_mail', payload) FROM json_array_elements($1) AS payload`, [
    JSON.stringify(subjects.map((subject) => ({ to: email, subject, paragraphs: [] }))),
  ]);
  await expect.poll(async () => (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount).toBe(0);

  const receivedSubjects = mailbox.mails.filter((mail) => mail.to === email).map((mail) => mail.subject);
  expect(receivedSubjects.sort()).toEqual(subjects.sort());
});
