import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { Client } from 'pg';
import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation, createUniqueEmail } from '@/test/support/actors';
import { buildCostBody, createProject, createSite, rejectSubmission, submitRecce } from '@/test/support/builders';
import { interruptWrite } from '@/test/support/interruptWrite';
import { createUniqueJpeg } from '@/test/support/sampleFiles';
import { setUpInstallation } from '@/test/support/serverProcesses';
import { countStoredFiles } from '@/test/support/storedFiles';
import { startTcpProxy } from '@/test/support/tcpProxy';

const { startProcess, databaseUrl, pool, fileDirectory, mailbox } = await setUpInstallation();

async function startDatabaseProxy() {
  const { host, port } = new Client(databaseUrl);
  const proxy = await startTcpProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.port));
  return { ...proxy, url: url.href };
}

const databaseProxy = await startDatabaseProxy();
const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(mailbox.smtpUrl).port) });
const server = await startProcess({ DATABASE_URL: databaseProxy.url, SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}` });
const administrator = await createOrganisation(server);
const surveyor = await createMember(administrator, 'Field executive');
const project = await createProject(administrator);

/** Causes one notification mail, and returns a text that only this mail contains. */
async function causeNotification(): Promise<string> {
  const comment = randomUUID();
  await rejectSubmission(administrator, await submitRecce(surveyor, await createSite(administrator, project)), comment);
  return comment;
}

function countMailsContaining(text: string): number {
  return mailbox.mails.filter((mail) => mail.text.includes(text)).length;
}

async function getHealthStatus(): Promise<number> {
  return (await fetch(`${server.origin}/api/health`)).status;
}

/** Also waits for recovery: after a short outage, the pool can still hold a connection that was cut. */
async function runWhileDatabaseIsCut<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = await databaseProxy.runWhileCut(operation);
  await expect.poll(getHealthStatus).toBe(200);
  return result;
}

describe('when SMTP is down', () => {
  test('a request for a code gets a retryable error', async () => {
    const response = await smtpProxy.runWhileCut(() =>
      administrator.send('requestCode', { body: { email: createUniqueEmail() } }),
    );

    expect(response.body).toEqual({
      code: 'service_unavailable',
      message: 'The code could not be e-mailed. Try again in a moment.',
    });
  });

  test('a write succeeds, and its mail is sent after the outage', async () => {
    async function countFailedJobs() {
      return (await pool.query('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).rowCount;
    }

    const mailText = await smtpProxy.runWhileCut(async () => {
      const text = await causeNotification();
      await expect.poll(countFailedJobs).toBeGreaterThan(0);
      return text;
    });

    await expect.poll(() => countMailsContaining(mailText)).toBe(1);
  });
});

describe('when the connections to PostgreSQL are cut', () => {
  test('requests get a retryable error', async () => {
    const response = await runWhileDatabaseIsCut(() => administrator.send('listProjects', {}));

    expect(response).toMatchObject({ statusCode: 503, body: { code: 'service_unavailable' } });
  });

  test('the health check fails', async () => {
    expect(await runWhileDatabaseIsCut(getHealthStatus)).toBe(503);
  });

  test('an interrupted write takes effect once when it is sent again', async () => {
    const { id } = await createProject(administrator);
    const request = { body: buildCostBody({ id }, { clientRef: randomUUID(), amount: '250' }) };
    const interruptedResponse = await interruptWrite(
      pool,
      id,
      () => administrator.send('createCost', request),
      () => runWhileDatabaseIsCut(() => Promise.resolve()),
    );

    await administrator.call('createCost', request);

    expect(interruptedResponse.statusCode).toBe(503);
    expect((await administrator.call('getProject', { id })).committedCost).toBe('250');
  });

  test('jobs run again afterwards, even when the outage interrupted one', async () => {
    const resumeSmtp = smtpProxy.holdConnections();
    await causeNotification();
    await expect.poll(smtpProxy.countHeldConnections).toBeGreaterThan(0);
    await runWhileDatabaseIsCut(async () => {
      resumeSmtp();
      await expect.poll(server.getOutput).toContain('The result of a job could not be recorded');
    });

    const mailText = await causeNotification();

    await expect.poll(() => countMailsContaining(mailText)).toBe(1);
  });
});

describe('when the file directory is unwritable', () => {
  test('an upload gets a retryable error, and succeeds afterwards', async () => {
    const request = { body: { clientRef: randomUUID() }, file: { fileName: 'photo.jpg', bytes: createUniqueJpeg() } };
    // Unlike chmod, this also stops a server that runs as root.
    await rename(fileDirectory, `${fileDirectory}-unmounted`);
    const firstResponse = await surveyor.send('uploadPhoto', request);
    await rename(`${fileDirectory}-unmounted`, fileDirectory);

    const secondResponse = await surveyor.send('uploadPhoto', request);

    expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([503, 200]);
  });
});

describe('an incomplete upload', () => {
  function startUpload(declaredByteCount: number) {
    const upload = createHttpRequest(`${server.origin}/api/photos`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${surveyor.token}`,
        'x-org-id': surveyor.orgId,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': declaredByteCount,
      },
    });
    upload.write(`--b\r\nContent-Disposition: form-data; name="clientRef"\r\n\r\n${randomUUID()}\r\n`);
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n');
    return upload;
  }

  test('stores nothing when its connection closes', async () => {
    const initialFileCount = await countStoredFiles(fileDirectory);
    const upload = startUpload(14_000_000);

    upload.write(Buffer.concat([createUniqueJpeg()], 12_000_000), () => upload.destroy());
    await once(upload, 'error');

    await expect.poll(server.getOutput).toContain('The multipart body is malformed or incomplete');
    expect(await countStoredFiles(fileDirectory)).toBe(initialFileCount);
  });

  test('is refused at once when its declared size is past the limit', async () => {
    const upload = startUpload(1_000_000_000);

    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });
});
