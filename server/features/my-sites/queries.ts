import type { MySitesManifest, OfflineProject, OfflineSite } from '@/domain/api/mySites';
import type { SiteDetail } from '@/domain/api/sites';
import { getOwnVendorIds } from '@/domain/grants';
import { LIMITS } from '@/domain/limits';
import type { Member } from '@/server/access/member';
import { buildProjectScope, buildSiteRestriction } from '@/server/access/scope';
import { queryRows, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import { selectSiteDetails, SITE_PROJECT_JSON } from '@/server/features/sites/detail';

export async function findOpenProjects(database: Database, member: Member): Promise<OfflineProject[]> {
  const rows = await queryRows<{ id: string; project: SiteDetail['project'] }>(
    database,
    sql`
      SELECT projects.id, ${SITE_PROJECT_JSON} AS project FROM projects
      WHERE projects.status <> 'closed' AND ${buildProjectScope(member)}
      ORDER BY projects.created_at DESC, projects.id`,
  );
  return rows.map(({ id, project }) => ({ id, ...project }));
}

/**
 * Lists the sites in the visible `projectIds` that are given to the member or their vendor, and the unassigned
 * ones that they have visited. The order is by ID, so that a changed site stays in its chunk on the device.
 */
export function findSiteVersions(
  database: Database,
  member: Member,
  projectIds: string[],
): Promise<MySitesManifest['sites']> {
  const vendorIds = getOwnVendorIds(member) ?? [];
  const candidates = sql`
    SELECT id, updated_at, rejection_kind, recce_status, deploy_status FROM sites
    WHERE project_id = ANY(${projectIds}) AND NOT is_cancelled AND ${buildSiteRestriction(member)}`;
  return queryRows(
    database,
    sql`
      SELECT id, updated_at FROM (
        SELECT id, updated_at FROM (
          ${candidates} AND (assignee_id = ${member.userId} OR vendor_id = ANY(${vendorIds}))
          UNION ALL
          ${candidates} AND assignee_id IS NULL AND (vendor_id = ANY(${vendorIds})) IS NOT TRUE
            AND id IN (SELECT site_id FROM visits WHERE user_id = ${member.userId})
        ) AS own_sites
        ORDER BY CASE
          WHEN rejection_kind IS NOT NULL THEN 0
          WHEN recce_status = 'draft' OR deploy_status IN ('pending', 'in_progress') THEN 1
          WHEN recce_status = 'not_started' THEN 2
          WHEN deploy_status <> 'completed' THEN 3
          ELSE 4 END, id
        LIMIT ${LIMITS.offlineSiteCount}
      ) AS prioritised_sites
      ORDER BY id`,
  );
}

export function findOfflineSites(database: Database, member: Member, siteIds: string[]): Promise<OfflineSite[]> {
  return queryRows<OfflineSite>(database, selectSiteDetails(member, sql`sites.id = ANY(${siteIds})`));
}
