import type { Report, ReportInput, ReportSiteCounts } from '@/domain/api/reports';
import type { SiteFilter } from '@/domain/api/sites';
import { DomainError, requireRecord } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Page, PageQuery } from '@/domain/primitives';
import { getVisibleProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import type { Dependencies } from '@/server/dependencies';
import { enqueueJobs } from '@/server/jobs/queue';

import {
  countUnfinishedReports,
  deleteObsoleteReportFileRows,
  deleteOldReportRows,
  findReport,
  findReportPage,
  insertReport,
} from './queries';
import { countReportSites } from './selection';
import { resolveTimeZone } from './timeZone';

/** A report changes nothing in its project, so it needs no right and a closed project allows it. */
export async function createReport(
  transaction: Transaction,
  member: Member,
  projectId: string,
  input: ReportInput,
): Promise<Report> {
  await getVisibleProject(transaction, member, projectId);
  if ((await countUnfinishedReports(transaction, member.userId)) >= LIMITS.unfinishedReportsPerUser) {
    throw new DomainError(
      'rate_limited',
      `You already have ${LIMITS.unfinishedReportsPerUser} reports under way. Wait for one of them to finish.`,
    );
  }

  const timeZone = resolveTimeZone(input.timeZone);
  const report = await insertReport(transaction, member, projectId, { ...input, timeZone });
  await enqueueJobs(transaction, 'build_report', [{ reportId: report.id }]);
  return report;
}

export async function getReport(database: Database, member: Member, reportId: string): Promise<Report> {
  return requireRecord(await findReport(database, member, reportId), 'report');
}

export async function listReports(
  database: Database,
  member: Member,
  projectId: string,
  query: PageQuery,
): Promise<Page<Report>> {
  await getVisibleProject(database, member, projectId);
  return findReportPage(database, member, projectId, query);
}

export async function getReportSiteCounts(
  database: Database,
  member: Member,
  projectId: string,
  filter: SiteFilter,
): Promise<ReportSiteCounts> {
  const project = await getVisibleProject(database, member, projectId);
  return countReportSites(database, { member, project, filter });
}

export async function deleteExpiredReports({ pool, fileStore }: Dependencies): Promise<void> {
  for (const fileId of await deleteObsoleteReportFileRows(pool)) await fileStore.deleteFile(fileId);
  await deleteOldReportRows(pool);
}
