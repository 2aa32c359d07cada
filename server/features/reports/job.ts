import type { JobHelpers } from 'graphile-worker';
import { inspect } from 'node:util';

import { DomainError, requireRecord } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { REPORT_KIND_LABELS } from '@/domain/reports';
import { getVisibleProject } from '@/server/access/locks';
import { findMembers } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import { runInTransaction, type Transaction } from '@/server/database/transaction';
import type { Dependencies } from '@/server/dependencies';
import { FileStoreError } from '@/server/features/files/fileStore';
import { notifyMembers } from '@/server/features/notifications/notify';
import { isResourceLimitError } from '@/server/jobs/workerPool';

import { computeAccessHash } from './access';
import { createDeckFiles } from './deck/deckFiles';
import {
  claimReport,
  markReportCompleted,
  markReportFailed,
  updateReportProgress,
  type ClaimedReport,
  type ReportProgress,
} from './jobQueries';
import { INTERRUPTED_REASON } from './queries';
import { createReportFile, type ReportRun } from './reportFiles';
import { countReportSites, type ReportSelection } from './selection';

/** Uses the access that the requester has now, which can be less than when they asked. */
async function loadSelection(database: Database, report: ClaimedReport): Promise<ReportSelection> {
  const members = await findMembers(database, report.orgId, [report.requestedBy]);
  const member = requireRecord(members[0], 'project');
  return { member, project: await getVisibleProject(database, member, report.projectId), filter: report.filter };
}

async function createTrackerFile(run: ReportRun): Promise<void> {
  const { pool, config, report, selection } = run;
  const { tracker: siteCount } = await countReportSites(pool, selection);
  await run.saveProgress({ siteCount, processedSiteCount: 0 });
  const tracker = { databaseUrl: config.databaseUrl, selection, timeZone: report.timeZone };
  await createReportFile(run, { format: 'xlsx', tracker });
  await run.saveProgress({ siteCount, processedSiteCount: siteCount });
}

function notifyRequester(transaction: Transaction, report: ClaimedReport, title: string, body: string): Promise<void> {
  const { projectId, requestedBy } = report;
  const subjectPath = `/projects/${projectId}/reports?reportId=${report.id}`;
  return notifyMembers(
    transaction,
    { userIds: [requestedBy] },
    { kind: 'report', title, body, subjectPath, projectId },
  );
}

function completeReport({ pool, report, selection }: ReportRun): Promise<void> {
  const body = `Your report on ${selection.project.name} can be downloaded for ${LIMITS.reportFileDays} days.`;
  return runInTransaction(pool, async (transaction) => {
    await markReportCompleted(transaction, report.id, computeAccessHash(selection.member));
    await notifyRequester(transaction, report, `${REPORT_KIND_LABELS[report.kind]} is ready`, body);
  });
}

function failReport({ pool }: Dependencies, report: ClaimedReport, reason: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await markReportFailed(transaction, report.id, reason);
    await notifyRequester(transaction, report, `${REPORT_KIND_LABELS[report.kind]} could not be made`, reason);
  });
}

function describeFailure(error: unknown): string {
  if (error instanceof DomainError) return error.message;
  if (error instanceof FileStoreError) return 'The server’s file storage is full or unavailable.';
  if (isResourceLimitError(error)) return 'This report is too large. Use a filter to make it for fewer sites.';
  return 'Something went wrong on the server.';
}

/** Builds a queued report. A failure is recorded on the report instead of thrown, so the job is not retried. */
export async function buildReport(
  dependencies: Dependencies,
  reportId: string,
  { abortSignal, logger }: Pick<JobHelpers, 'abortSignal' | 'logger'>,
): Promise<void> {
  const { pool } = dependencies;
  const report = await claimReport(pool, reportId);
  if (!report) return;

  async function saveProgress(progress: ReportProgress): Promise<void> {
    const isRunning = await updateReportProgress(pool, reportId, progress);
    if (!isRunning || abortSignal.aborted) throw new DomainError('service_unavailable', INTERRUPTED_REASON);
  }

  try {
    const run = { ...dependencies, report, selection: await loadSelection(pool, report), saveProgress };
    await (report.kind === 'tracker' ? createTrackerFile(run) : createDeckFiles(run, report.kind));
    await completeReport(run);
  } catch (error) {
    if (!(error instanceof DomainError)) logger.error(`Report ${reportId} failed: ${inspect(error)}`);
    await failReport(dependencies, report, describeFailure(error));
  }
}
