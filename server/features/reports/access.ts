import { LIMITS } from '@/domain/limits';
import { canSeeBudget } from '@/domain/rights';
import type { Member } from '@/server/access/member';
import { buildProjectScope } from '@/server/access/scope';
import { sql, type Sql } from '@/server/database/sql';
import { computeSha256 } from '@/server/hash';

export const REPORT_EXPIRY = sql`(reports.created_at + make_interval(days => ${LIMITS.reportFileDays}))`;

/** Hashes the parts of a membership that decide which sites and amounts of a project `member` sees. */
export function computeAccessHash(member: Member): Buffer {
  const { scopeType, scopeKeys, vendorId } = member;
  return computeSha256(JSON.stringify([scopeType, scopeKeys.toSorted(), vendorId, canSeeBudget(member)]));
}

/** Matches the rows of `reports` that `member` requested, in the projects that they still see. */
export function buildReportScope(member: Member): Sql {
  return sql`(
    reports.requested_by = ${member.userId}
    AND EXISTS (SELECT FROM projects WHERE projects.id = reports.project_id AND ${buildProjectScope(member)}))`;
}

/** Matches the rows of `reports` whose files are complete, unexpired, and built with the access that `member` has now. */
export function buildReportFileAccess(member: Member): Sql {
  return sql`(
    reports.status = 'completed' AND ${REPORT_EXPIRY} > now() AND reports.access_hash = ${computeAccessHash(member)})`;
}
