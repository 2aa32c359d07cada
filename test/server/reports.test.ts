import { describe, expect, test, vi } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { FileStoreError } from '@/server/features/files/fileStore';
import { deleteExpiredData } from '@/server/jobs/cleanUp';
import { createMember, createOrganisation, findRoleId, type Actor } from '@/test/support/actors';
import { createProject, createSite, submitRecce } from '@/test/support/builders';
import { createReportRunner, getFirstFile } from '@/test/support/reports';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer({ environment: { LOG_LEVEL: 'error' } });
const { runReport } = createReportRunner(server);
const administrator = await createOrganisation(server);
const project = await createProject(administrator);
await submitRecce(administrator, await createSite(administrator, project, { region: 'North' }));
await createSite(administrator, project, { region: 'South' });

function queueTracker(actor: Actor) {
  return actor.call('createReport', { id: project.id, body: { kind: 'tracker' } });
}

async function getDownloadStatus(actor: Actor, file: { id: string }): Promise<number> {
  return (await actor.send('downloadFile', { id: file.id })).statusCode;
}

async function setReportAge(report: { id: string }, age: string): Promise<void> {
  await server.pool.query('UPDATE reports SET created_at = now() - $2::interval WHERE id = $1', [report.id, age]);
}

test('answers before the report is built', async () => {
  expect(await queueTracker(administrator)).toMatchObject({ status: 'queued', files: [] });
});

test('completes with a named file and its progress', async () => {
  expect(await runReport(administrator, project, 'tracker')).toMatchObject({
    status: 'completed',
    siteCount: 2,
    processedSiteCount: 2,
    files: [{ fileName: expect.stringMatching(/^Fascia rollout - Tracker - \d{4}-\d\d-\d\d\.xlsx$/) }],
  });
});

test('notifies the requester when the report is ready', async () => {
  const approver = await createMember(administrator, 'Approver');

  const { id } = await runReport(approver, project, 'recce_deck');

  expect((await approver.call('listNotifications', {})).items).toMatchObject([
    { title: 'Recce deck is ready', subjectPath: `/projects/${project.id}/reports?reportId=${id}` },
  ]);
});

test('counts the sites that each kind of report would cover', async () => {
  const siteCounts = await administrator.call('getReportSiteCounts', { id: project.id });

  expect(siteCounts).toEqual({ recce_deck: 1, completion_deck: 0, tracker: 2 });
});

test('reports on a closed project', async () => {
  const closedProject = await createProject(administrator);
  await administrator.call('updateProject', { id: closedProject.id, body: { status: 'closed' } });

  expect(await runReport(administrator, closedProject, 'tracker')).toMatchObject({ status: 'completed' });
});

test('refuses a report beyond the limit of unfinished ones', async () => {
  const approver = await createMember(administrator, 'Approver');
  await Promise.all(Array.from({ length: LIMITS.unfinishedReportsPerUser }, () => queueTracker(approver)));

  await expect(queueTracker(approver)).rejects.toThrow('You already have 10 reports under way');
});

describe('a failed report', () => {
  test('says that no site belongs in the deck', async () => {
    expect(await runReport(administrator, project, 'completion_deck')).toMatchObject({
      status: 'failed',
      failureReason: 'None of these sites has a submitted or completed deployment.',
    });
  });

  test('says that its file could not be stored', async () => {
    await server.runJobs();
    vi.spyOn(server.fileStore, 'createFile').mockRejectedValueOnce(new FileStoreError());

    expect(await runReport(administrator, project, 'tracker')).toMatchObject({
      status: 'failed',
      failureReason: 'The server’s file storage is full or unavailable.',
      files: [],
    });
  });

  test('notifies the requester', async () => {
    const approver = await createMember(administrator, 'Approver');

    await runReport(approver, project, 'completion_deck');

    expect((await approver.call('listNotifications', {})).items).toMatchObject([
      { title: 'Completion deck could not be made' },
    ]);
  });
});

test.each([
  { idleTime: '4 minutes', status: 'running' },
  { idleTime: '6 minutes', status: 'failed' },
])('reads as $status after $idleTime without progress', async ({ idleTime, status }) => {
  const { id } = await queueTracker(administrator);
  const statement = `UPDATE reports SET status = 'running', progressed_at = now() - $2::interval WHERE id = $1`;
  await server.pool.query(statement, [id, idleTime]);

  await server.runJobs();

  expect(await administrator.call('getReport', { id })).toMatchObject({ status });
});

describe('for another member with every right', async () => {
  const colleague = await createMember(administrator, 'Administrator');
  const report = await runReport(administrator, project, 'tracker');

  test('the report is 404', async () => {
    expect((await colleague.send('getReport', { id: report.id })).statusCode).toBe(404);
  });

  test('its file is 404', async () => {
    expect(await getDownloadStatus(colleague, getFirstFile(report))).toBe(404);
  });

  test('the list of recent reports omits it', async () => {
    expect((await colleague.call('listReports', { id: project.id })).items).toEqual([]);
  });
});

describe("after a change to the requester's membership", async () => {
  const approverRoleId = await findRoleId(administrator, 'Approver');
  const administratorRoleId = await findRoleId(administrator, 'Administrator');

  test.each([
    { change: 'a narrower scope', body: { scopeType: 'region' as const, scopeIds: ['North'] }, statusCode: 404 },
    { change: 'the loss of budget rights', body: { roleId: approverRoleId }, statusCode: 404 },
    { change: 'deactivation', body: { active: false }, statusCode: 404 },
    { change: 'a role that sees the same', body: { roleId: administratorRoleId }, statusCode: 200 },
  ])('the file answers $statusCode for $change', async ({ body, statusCode }) => {
    const manager = await createMember(administrator, 'Project manager');
    const file = getFirstFile(await runReport(manager, project, 'tracker'));

    await administrator.call('updateMembership', { id: manager.membershipId, body });

    expect(await getDownloadStatus(manager, file)).toBe(statusCode);
  });

  test('a queued report uses the new scope', async () => {
    const manager = await createMember(administrator, 'Project manager');
    const { id } = await queueTracker(manager);
    const body = { scopeType: 'region' as const, scopeIds: ['North'] };
    await administrator.call('updateMembership', { id: manager.membershipId, body });

    await server.runJobs();

    expect(await manager.call('getReport', { id })).toMatchObject({ status: 'completed', siteCount: 1 });
  });
});

describe('expiry', () => {
  test('keeps a file for a week', async () => {
    const report = await runReport(administrator, project, 'tracker');
    await setReportAge(report, '6 days 23 hours');

    await deleteExpiredData(server);

    expect(await getDownloadStatus(administrator, getFirstFile(report))).toBe(200);
  });

  test('refuses a file after a week, before any clean-up', async () => {
    const report = await runReport(administrator, project, 'tracker');

    await setReportAge(report, '7 days 1 minute');

    expect(await getDownloadStatus(administrator, getFirstFile(report))).toBe(404);
  });

  test('deletes the bytes of an expired file', async () => {
    const report = await runReport(administrator, project, 'tracker');
    await setReportAge(report, '8 days');

    await deleteExpiredData(server);

    expect(await server.fileStore.readFile(getFirstFile(report).id)).toBeNull();
  });

  test('deletes the report after 30 days', async () => {
    const report = await runReport(administrator, project, 'tracker');
    await setReportAge(report, '31 days');

    await deleteExpiredData(server);

    expect((await administrator.send('getReport', { id: report.id })).statusCode).toBe(404);
  });
});
