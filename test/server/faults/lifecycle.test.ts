import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import type { ApiClient } from '@/dev/apiClient';
import { createOrganisation } from '@/test/support/actors';
import { buildCheckInBody, buildCostBody, createProject, createSite } from '@/test/support/builders';
import { interruptWrite } from '@/test/support/interruptWrite';
import { createUniqueJpeg } from '@/test/support/sampleFiles';
import { setUpInstallation } from '@/test/support/serverProcesses';

const { startProcess, pool } = await setUpInstallation();
const server = await startProcess();
const administrator = await createOrganisation(server);
const project = await createProject(administrator);

test('stops at start-up with the name of a missing variable', async () => {
  await expect(startProcess({ MAIL_FROM: '' })).rejects.toThrow('exited with code 1: MAIL_FROM is required');
});

describe('the log', () => {
  test('has the ID that a response carries', async () => {
    const { headers } = await administrator.send('getProfile', {});

    await expect.poll(server.getOutput).toContain(`"reqId":"${headers['x-request-id']}"`);
  });

  test('has neither tokens nor sign-in codes', async () => {
    const code = await server.readSignInCode(administrator.email);

    expect(server.getOutput()).not.toMatch(new RegExp(`${administrator.token}|\\b${code}\\b`));
  });
});

test('SIGTERM lets a running request finish', async () => {
  const stoppingServer = await startProcess();
  let pendingExitCode: Promise<number | null> | undefined;

  const response = await interruptWrite(
    pool,
    project.id,
    () => stoppingServer.createClient(administrator).send('createCost', { body: buildCostBody(project) }),
    async () => {
      pendingExitCode = stoppingServer.stop('SIGTERM');
      await expect.poll(stoppingServer.getOutput).toContain('Stopping');
    },
  );

  expect(response.statusCode).toBe(200);
  expect(await pendingExitCode).toBe(0);
});

describe('after SIGKILL during concurrent uploads', async () => {
  const VISIT_COUNT = 24;
  const SENDER_COUNT = 6;
  const acknowledgedPhotos = new Map<string, Buffer>();
  const acknowledgedSiteIds: string[] = [];

  async function prepareVisit() {
    const site = await createSite(administrator, project);
    const files = Array.from({ length: 3 }, () => ({
      photoRef: randomUUID(),
      bytes: Buffer.concat([createUniqueJpeg(), randomBytes(300_000)]),
    }));
    const photos = files.map(({ photoRef }) => ({ photoRef, takenAt: new Date().toISOString() }));
    const elements = [{ type: 'Vinyl', widthCm: 90, heightCm: 60, qty: 1, photos }];
    return { files, body: { ...buildCheckInBody(site, 'recce'), elements } };
  }

  async function sendVisit(client: ApiClient, { files, body }: Awaited<ReturnType<typeof prepareVisit>>) {
    for (const { photoRef, bytes } of files) {
      const { id } = await client.call('uploadPhoto', {
        body: { clientRef: photoRef },
        file: { fileName: 'photo.jpg', bytes },
      });
      acknowledgedPhotos.set(id, bytes);
    }
    await client.call('submitVisit', { body });
    acknowledgedSiteIds.push(body.siteId);
  }

  const visits = await Promise.all(Array.from({ length: VISIT_COUNT }, prepareVisit));
  const killedServer = await startProcess();
  const unsentVisits = visits.values();

  async function sendUntilKilled(): Promise<void> {
    for (const visit of unsentVisits) {
      await sendVisit(killedServer.createClient(administrator), visit);
      if (acknowledgedSiteIds.length >= VISIT_COUNT / 3) await killedServer.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: SENDER_COUNT }, sendUntilKilled));

  test('every acknowledged photo is intact', async () => {
    expect.hasAssertions();
    for (const [id, bytes] of acknowledgedPhotos) {
      const response = await administrator.send('downloadFile', { id });

      expect(response.bytes.equals(bytes)).toBe(true);
    }
  });

  test('every acknowledged visit is stored with its photos', async () => {
    expect.hasAssertions();
    for (const id of acknowledgedSiteIds) {
      const { elements } = await administrator.call('getSite', { id });

      expect(elements[0]?.photos).toHaveLength(3);
    }
  });

  test('sending everything again creates no duplicates', async () => {
    await Promise.all(visits.map((visit) => sendVisit(administrator, visit)));

    const { rows } = await pool.query(
      'SELECT (SELECT count(*)::int FROM visits) AS visit_count, (SELECT count(*)::int FROM files) AS file_count',
    );
    expect(rows).toEqual([{ visit_count: VISIT_COUNT, file_count: VISIT_COUNT * 3 }]);
  });
});
