import type { DeckKind } from '@/domain/api/reports';
import { selectPoint } from '@/server/database/fragments';
import { queryRows, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import { buildReportSiteCondition, type ReportSelection } from '@/server/features/reports/selection';
import { buildElementsJson, buildLatestDeploymentId, buildSubmissionJson } from '@/server/features/visits/visitJson';

import type { PlannedSite } from './parts';
import type { DeckSite } from './types';

const RECCE_ID = sql`sites.recce_visit_id`;

const SUBMISSIONS = {
  recce_deck: { id: RECCE_ID, isApproved: sql`sites.recce_status = 'approved'` },
  completion_deck: {
    id: buildLatestDeploymentId(sql`sites.id`),
    isApproved: sql`sites.deploy_status = 'completed'`,
  },
};

/** Returns every site of the report, in store ID order. */
export function findPlannedSites(
  database: Database,
  selection: ReportSelection,
  kind: DeckKind,
): Promise<PlannedSite[]> {
  return queryRows(
    database,
    sql`
      SELECT sites.id,
        (SELECT count(*) FROM photos WHERE photos.visit_id = ANY(ARRAY[${RECCE_ID}, ${SUBMISSIONS[kind].id}])) AS photo_count
      FROM sites WHERE ${buildReportSiteCondition(selection, kind)}
      ORDER BY sites.store_key`,
  );
}

/** Omits those of `plannedSites` that have left the selection since it was planned, for example by a rejection. */
export function findDeckSites(
  database: Database,
  selection: ReportSelection,
  kind: DeckKind,
  plannedSites: PlannedSite[],
): Promise<DeckSite[]> {
  const submission = SUBMISSIONS[kind];
  return queryRows(
    database,
    sql`
      SELECT sites.store_id, sites.name, sites.address, sites.city, sites.region, ${selectPoint('sites')} AS location,
        ${buildElementsJson(RECCE_ID)} AS elements, ${buildSubmissionJson(submission.id)} AS submission,
        ${submission.isApproved} AS is_approved
      FROM sites
      WHERE sites.id = ANY(${plannedSites.map((site) => site.id)}) AND ${buildReportSiteCondition(selection, kind)}
      ORDER BY sites.store_key`,
  );
}
