import type { CostItem } from '@/domain/api/costs';
import type { Site } from '@/domain/api/sites';
import type { SiteElement } from '@/domain/api/visits';
import { isFilterActive } from '@/domain/reports';
import { queryRows, type Database } from '@/server/database/query';
import { joinConditions, sql } from '@/server/database/sql';
import { buildCostCondition, findCostPage } from '@/server/features/costs/queries';
import { buildReportSiteCondition, type ReportSelection } from '@/server/features/reports/selection';
import { SITE_COLUMNS } from '@/server/features/sites/queries';
import { buildLatestDeploymentId } from '@/server/features/visits/visitJson';

export type TrackerSite = Site & {
  /** The check-in time of the submitted or approved recce. */
  surveyedAt: string | null;
  /** The latest install date of the submitted or completed deployment. */
  installDate: string | null;
  /** The elements to produce. Empty unless the recce is approved and the site is not cancelled. */
  elements: Omit<SiteElement, 'siteId' | 'photos'>[];
};

const MAX_SHEET_ROW_COUNT = 1_000_000;

export function findTrackerSites(database: Database, selection: ReportSelection): Promise<TrackerSite[]> {
  const recceId = sql`sites.recce_visit_id`;
  const deploymentId = buildLatestDeploymentId(sql`sites.id`);
  return queryRows(
    database,
    sql`
      SELECT ${SITE_COLUMNS},
        CASE WHEN sites.recce_status IN ('submitted', 'approved')
          THEN (SELECT check_in_at FROM visits WHERE visits.id = ${recceId}) END AS surveyed_at,
        CASE WHEN sites.deploy_status IN ('submitted', 'completed')
          THEN (SELECT max(install_date) FROM installations WHERE visit_id = ${deploymentId}) END AS install_date,
        CASE WHEN sites.recce_status = 'approved' AND NOT sites.is_cancelled THEN to_json(ARRAY(
          SELECT json_build_object(
            'id', elements.id, 'type', type, 'widthCm', width_cm, 'heightCm', height_cm, 'widthInches', width_inches,
            'heightInches', height_inches, 'qty', qty, 'notes', notes)
          FROM elements WHERE visit_id = ${recceId} ORDER BY position
        )) ELSE '[]' END AS elements
      FROM sites WHERE ${buildReportSiteCondition(selection, 'tracker')}
      ORDER BY sites.store_key`,
  );
}

/** Without a filter, this includes the costs of cancelled sites and those without a site, as the ledger does. */
export async function findTrackerCosts(database: Database, selection: ReportSelection): Promise<CostItem[]> {
  const condition = joinConditions([
    buildCostCondition(selection.member, selection.project.id),
    isFilterActive(selection.filter) &&
      sql`costs.site_id IN (SELECT sites.id FROM sites WHERE ${buildReportSiteCondition(selection, 'tracker')})`,
  ]);
  const { items } = await findCostPage(database, condition, { limit: MAX_SHEET_ROW_COUNT });
  return items;
}
