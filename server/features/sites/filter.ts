import { NO_VALUE_FILTER, type SiteFilter } from '@/domain/api/sites';
import type { VisitKind } from '@/domain/statuses';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildSiteRestriction } from '@/server/access/scope';
import { buildContainsPattern, matchOptionalId } from '@/server/database/fragments';
import { joinConditions, sql, type Sql } from '@/server/database/sql';

/** A rejected site is stored as Draft or In progress, so that filter finds it too. */
function matchStatus(column: Sql, kind: VisitKind, status: string): Sql {
  return status === 'rejected' ? sql`sites.rejection_kind = ${kind}` : sql`${column} = ${status}`;
}

function matchPresence(column: Sql, isPresent: 'true' | 'false'): Sql {
  return isPresent === 'true' ? sql`${column} IS NOT NULL` : sql`${column} IS NULL`;
}

function matchCancellation({ isCancelled, storeId, search }: SiteFilter): Sql | null {
  if (isCancelled === undefined && (storeId || search)) return null;
  return isCancelled === 'true' ? sql`sites.is_cancelled` : sql`NOT sites.is_cancelled`;
}

/** Matches the rows of `sites` that pass `filter`. It applies no scope. */
export function buildSiteFilter(filter: SiteFilter): Sql {
  const { search, storeId, recceStatus, deployStatus, assigneeId, vendorId, region, outcome } = filter;
  return joinConditions([
    search && sql`sites.search_key LIKE ${buildContainsPattern(toComparisonKey(search))}`,
    storeId !== undefined && sql`sites.store_key = ${toComparisonKey(storeId)}`,
    recceStatus && matchStatus(sql`sites.recce_status`, 'recce', recceStatus),
    deployStatus && matchStatus(sql`sites.deploy_status`, 'deploy', deployStatus),
    assigneeId && matchOptionalId(sql`sites.assignee_id`, assigneeId),
    vendorId && matchOptionalId(sql`sites.vendor_id`, vendorId),
    region && sql`sites.region_key = ${region === NO_VALUE_FILTER ? '' : toComparisonKey(region)}`,
    outcome && (outcome === 'any' ? sql`sites.outcome IS NOT NULL` : sql`sites.outcome = ${outcome}`),
    filter.hasLocation && matchPresence(sql`sites.latitude`, filter.hasLocation),
    filter.isRejected && matchPresence(sql`sites.rejection_kind`, filter.isRejected),
    matchCancellation(filter),
  ]);
}

/** Matches the project's sites that `member` sees and that pass `filter`. The caller checks that the project is visible. */
export function buildProjectSiteFilter(member: Member, projectId: string, filter: SiteFilter): Sql {
  return joinConditions([sql`sites.project_id = ${projectId}`, buildSiteRestriction(member), buildSiteFilter(filter)]);
}
