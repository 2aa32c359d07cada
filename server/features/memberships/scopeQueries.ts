import type { ScopeOptions, ScopeSite } from '@/domain/api/memberships';
import type { Scope } from '@/domain/scope';
import type { Member } from '@/server/access/member';
import { buildProjectScope, buildSiteRestriction, buildSiteScope } from '@/server/access/scope';
import { queryRows, queryValue, queryValues, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import { buildVendorScope } from '@/server/features/vendors/queries';

export type MembershipScope = Scope & { id: string; roleId: string };

function getListedIds(scope: Scope, scopeType: Scope['scopeType']): string[] {
  return scope.scopeType === scopeType ? scope.scopeIds : [];
}

export function findMembershipScopes(database: Database, orgId: string): Promise<MembershipScope[]> {
  return queryRows(
    database,
    sql`SELECT id, role_id, scope_type, scope_ids, project_ids, vendor_id FROM memberships WHERE org_id = ${orgId}`,
  );
}

/** Returns the sites that `scopes` list and that the site restriction of `viewer` excludes. */
export async function findHiddenSiteIds(database: Database, viewer: Member, scopes: Scope[]): Promise<Set<string>> {
  const siteIds = scopes.flatMap((scope) => getListedIds(scope, 'sites'));
  const hiddenSiteIds = await queryValues<string>(
    database,
    sql`SELECT id FROM sites WHERE id = ANY(${siteIds}) AND ${buildSiteRestriction(viewer)} IS NOT TRUE`,
  );
  return new Set(hiddenSiteIds);
}

export function findScopeSites(database: Database, viewer: Member, scope: Scope): Promise<ScopeSite[]> {
  return queryRows(
    database,
    sql`
      SELECT id, store_id, name, project_id, region, vendor_id FROM sites
      WHERE id = ANY(${getListedIds(scope, 'sites')}) AND ${buildSiteScope(viewer)}
      ORDER BY store_key`,
  );
}

/** Counts the IDs in `scope` that name no project, site or vendor of the organisation. */
export async function countUnknownScopeIds(database: Database, orgId: string, scope: Scope): Promise<number> {
  const vendorIds = getListedIds(scope, 'vendor').concat(scope.vendorId ?? []);
  const siteIds = getListedIds(scope, 'sites');
  const knownCount = await queryValue<number>(
    database,
    sql`
      SELECT (SELECT count(*) FROM projects WHERE id = ANY(${scope.projectIds}) AND org_id = ${orgId})
        + (SELECT count(*) FROM vendors WHERE id = ANY(${vendorIds}) AND org_id = ${orgId})
        + (SELECT count(*) FROM sites JOIN projects ON projects.id = sites.project_id
            WHERE sites.id = ANY(${siteIds}) AND projects.org_id = ${orgId})`,
  );
  return scope.projectIds.length + new Set(vendorIds).size + siteIds.length - knownCount;
}

export async function findScopeOptions(database: Database, viewer: Member): Promise<ScopeOptions> {
  const [projects, vendors, siteGroups] = await Promise.all([
    queryRows<ScopeOptions['projects'][number]>(
      database,
      sql`SELECT id, name, client FROM projects WHERE ${buildProjectScope(viewer)} ORDER BY created_at DESC`,
    ),
    queryRows<ScopeOptions['vendors'][number]>(
      database,
      sql`SELECT id, name FROM vendors WHERE ${buildVendorScope(viewer)} ORDER BY name_key`,
    ),
    queryRows<ScopeOptions['siteGroups'][number]>(
      database,
      sql`
        SELECT project_id, min(region COLLATE "C") AS region, vendor_id, count(*) AS site_count FROM sites
        WHERE NOT is_cancelled AND ${buildSiteScope(viewer)}
        GROUP BY region_key, project_id, vendor_id
        ORDER BY region_key`,
    ),
  ]);
  return { projects, vendors, siteGroups };
}
