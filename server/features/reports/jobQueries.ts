import type { Report } from '@/domain/api/reports';
import { executeSql, queryOptionalRow, type Database } from '@/server/database/query';
import { preparedSql, sql } from '@/server/database/sql';
import type { FileRow } from '@/server/features/files/queries';

import { IS_STALLED } from './queries';

export type ClaimedReport = Pick<Report, 'id' | 'projectId' | 'kind' | 'filter' | 'createdAt'> & {
  orgId: string;
  organisationName: string;
  requestedBy: string;
  timeZone: string;
};

export type ReportProgress = Pick<Report, 'siteCount' | 'processedSiteCount'>;

/** A report that has been read as failed never changes again. */
const IS_RUNNING = sql`reports.status = 'running' AND NOT ${IS_STALLED}`;

/** Marks a queued report as running. Returns null for any other report, so a repeated job does nothing. */
export function claimReport(database: Database, reportId: string): Promise<ClaimedReport | null> {
  return queryOptionalRow(
    database,
    sql`
      UPDATE reports SET status = 'running', progressed_at = now()
      FROM projects JOIN organisations ON organisations.id = projects.org_id
      WHERE reports.id = ${reportId} AND reports.status = 'queued' AND projects.id = reports.project_id
      RETURNING reports.id, reports.project_id, reports.kind, reports.filter, reports.created_at, reports.requested_by,
        reports.time_zone, projects.org_id, organisations.name AS organisation_name`,
  );
}

/** Returns false, and changes nothing, when the report is no longer running. */
export async function updateReportProgress(
  database: Database,
  reportId: string,
  { siteCount, processedSiteCount }: ReportProgress,
): Promise<boolean> {
  const rowCount = await executeSql(
    database,
    preparedSql`
      UPDATE reports SET site_count = ${siteCount}, processed_site_count = ${processedSiteCount}, progressed_at = now()
      WHERE id = ${reportId} AND ${IS_RUNNING}`,
  );
  return rowCount === 1;
}

export async function markReportCompleted(database: Database, reportId: string, accessHash: Buffer): Promise<void> {
  await executeSql(
    database,
    sql`UPDATE reports SET status = 'completed', access_hash = ${accessHash} WHERE id = ${reportId} AND ${IS_RUNNING}`,
  );
}

export async function markReportFailed(database: Database, reportId: string, reason: string): Promise<void> {
  await executeSql(
    database,
    sql`UPDATE reports SET status = 'failed', failure_reason = ${reason} WHERE id = ${reportId}`,
  );
}

export async function insertReportFile(
  database: Database,
  report: ClaimedReport,
  file: Omit<FileRow, 'orgId'> & { contentHash: Uint8Array },
): Promise<void> {
  await executeSql(
    database,
    sql`
      INSERT INTO files
        (id, client_ref, org_id, uploaded_by, kind, report_id, file_name, content_type, byte_count, content_hash)
      VALUES (${file.id}, ${file.id}, ${report.orgId}, ${report.requestedBy}, 'report', ${report.id}, ${file.fileName},
        ${file.contentType}, ${file.byteCount}, ${file.contentHash})`,
  );
}
