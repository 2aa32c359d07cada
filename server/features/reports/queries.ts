import type { Report, ReportInput } from '@/domain/api/reports';
import type { Page, PageQuery } from '@/domain/primitives';
import type { Member } from '@/server/access/member';
import { selectFileUrl } from '@/server/database/fragments';
import { queryPage, sortNewestFirst } from '@/server/database/pagination';
import { countRows, executeSql, queryOptionalRow, queryRow, queryValues, type Database } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

import { buildReportFileAccess, buildReportScope, REPORT_EXPIRY } from './access';

export const INTERRUPTED_REASON = 'The server stopped while it was making this report.';

/** A killed process cannot record its report's failure, so a report without progress is read as failed. */
export const IS_STALLED = sql`(reports.status = 'running' AND reports.progressed_at < now() - interval '5 minutes')`;

/** Selects a `Report` from `reports`. */
function buildReportColumns(member: Member): Sql {
  return sql`
    reports.id, reports.project_id, reports.kind, reports.filter, reports.site_count, reports.processed_site_count,
    reports.created_at, ${REPORT_EXPIRY} AS expires_at, ${REPORT_EXPIRY} <= now() AS is_expired,
    CASE WHEN ${IS_STALLED} THEN 'failed' ELSE reports.status END AS status,
    CASE WHEN ${IS_STALLED} THEN ${INTERRUPTED_REASON} ELSE reports.failure_reason END AS failure_reason,
    ARRAY(
      SELECT json_build_object(
        'id', files.id, 'fileName', files.file_name, 'fileUrl', ${selectFileUrl('files.id')}, 'byteCount', files.byte_count)
      FROM files WHERE files.report_id = reports.id AND ${buildReportFileAccess(member)}
      ORDER BY files.created_at
    ) AS files`;
}

export function insertReport(
  transaction: Transaction,
  member: Member,
  projectId: string,
  { kind, filter, timeZone }: ReportInput,
): Promise<Report> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO reports (project_id, requested_by, kind, filter, time_zone)
      VALUES (${projectId}, ${member.userId}, ${kind}, ${JSON.stringify(filter)}, ${timeZone})
      RETURNING ${buildReportColumns(member)}`,
  );
}

export function findReport(database: Database, member: Member, reportId: string): Promise<Report | null> {
  return queryOptionalRow(
    database,
    sql`SELECT ${buildReportColumns(member)} FROM reports WHERE reports.id = ${reportId} AND ${buildReportScope(member)}`,
  );
}

export function findReportPage(
  database: Database,
  member: Member,
  projectId: string,
  query: PageQuery,
): Promise<Page<Report>> {
  const condition = sql`reports.project_id = ${projectId} AND ${buildReportScope(member)}`;
  const columns = buildReportColumns(member);
  return queryPage(database, { columns, tables: sql`reports`, condition, order: sortNewestFirst('reports') }, query);
}

export function countUnfinishedReports(database: Database, userId: string): Promise<number> {
  const condition = sql`requested_by = ${userId} AND status IN ('queued', 'running') AND NOT ${IS_STALLED}`;
  return countRows(database, sql`reports`, condition);
}

/** Deletes the file rows of expired and failed reports, and returns their IDs. */
export function deleteObsoleteReportFileRows(database: Database): Promise<string[]> {
  return queryValues(
    database,
    sql`
      DELETE FROM files USING reports
      WHERE reports.id = files.report_id AND (${REPORT_EXPIRY} <= now() OR reports.status = 'failed' OR ${IS_STALLED})
      RETURNING files.id`,
  );
}

export async function deleteOldReportRows(database: Database): Promise<void> {
  await executeSql(database, sql`DELETE FROM reports WHERE created_at < now() - interval '30 days'`);
}
