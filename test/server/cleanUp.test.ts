import { expect, test } from 'vitest';

import { createOrganisation, signIn } from '@/test/support/actors';
import {
  buildRecceBody,
  createCost,
  createProject,
  createSite,
  submitRecce,
  uploadDocument,
  uploadPhoto,
} from '@/test/support/builders';
import { createUniqueJpeg } from '@/test/support/sampleFiles';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const project = await createProject(administrator);

async function runCleanUpJob(): Promise<void> {
  await server.pool.query(`SELECT graphile_worker.add_job('clean_up')`);
  await server.runJobs();
}

async function cleanUpFilesAfter(interval: string): Promise<void> {
  await server.pool.query('UPDATE files SET created_at = created_at - $1::interval', [interval]);
  await runCleanUpJob();
}

async function getDownloadStatus({ id }: { id: string }): Promise<number> {
  return (await administrator.send('downloadFile', { id })).statusCode;
}

function buildElements(photo: { photoRef: string; takenAt: string }) {
  return [{ type: 'Flange', widthCm: 60, heightCm: 60, qty: 1, photos: [photo] }];
}

test('deletes only the sessions that have expired', async () => {
  const { userId } = await signIn(server);
  await server.pool.query(`UPDATE sessions SET last_used_at = now() - interval '31 days' WHERE user_id = $1`, [userId]);

  await runCleanUpJob();

  const { rows } = await server.pool.query('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [
    userId,
    administrator.userId,
  ]);
  expect(rows).toEqual([{ user_id: administrator.userId }]);
});

test('deletes only the codes that no longer count towards the daily limit', async () => {
  const { email } = await signIn(server);
  await server.pool.query(`UPDATE sign_in_codes SET created_at = now() - interval '25 hours' WHERE email = $1`, [
    email,
  ]);

  await runCleanUpJob();

  const { rows } = await server.pool.query('SELECT email FROM sign_in_codes WHERE email IN ($1, $2)', [
    email,
    administrator.email,
  ]);
  expect(rows).toEqual([{ email: administrator.email }]);
});

test('keeps an unattached upload for a week', async () => {
  const photo = await uploadPhoto(administrator);

  await cleanUpFilesAfter('6 days');

  expect(await getDownloadStatus(photo)).toBe(200);
});

test('deletes the bytes of an unattached upload after a week', async () => {
  const photo = await uploadPhoto(administrator);

  await cleanUpFilesAfter('8 days');

  expect(await server.fileStore.readFile(photo.id)).toBeNull();
});

test('keeps the files that records refer to', async () => {
  const [photo, quote] = await Promise.all([uploadPhoto(administrator), uploadDocument(administrator)]);
  await submitRecce(administrator, await createSite(administrator, project), { elements: buildElements(photo) });
  await createCost(administrator, project, { documentRef: quote.documentRef });

  await cleanUpFilesAfter('8 days');

  expect([await getDownloadStatus(photo), await getDownloadStatus(quote)]).toEqual([200, 200]);
});

test('accepts a visit once its cleaned-up photo is uploaded again', async () => {
  const bytes = createUniqueJpeg();
  const photo = await uploadPhoto(administrator, bytes);
  const body = await buildRecceBody(administrator, await createSite(administrator, project), {
    elements: buildElements(photo),
  });
  await cleanUpFilesAfter('8 days');
  expect((await administrator.send('submitVisit', { body })).body.code).toBe('photo_missing');

  await administrator.call('uploadPhoto', {
    body: { clientRef: photo.photoRef },
    file: { fileName: 'photo.jpg', bytes },
  });

  expect((await administrator.send('submitVisit', { body })).statusCode).toBe(200);
});
