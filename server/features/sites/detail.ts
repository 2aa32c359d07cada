import type { SiteDetail } from '@/domain/api/sites';
import { requireRecord } from '@/domain/errors';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { queryOptionalRow, type Database } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import { buildRecceDesignsJson } from '@/server/features/designs/queries';
import {
  buildElementsJson,
  buildLatestDeploymentId,
  buildOutcomeVisitJson,
  buildSubmissionJson,
} from '@/server/features/visits/visitJson';

import { SITE_COLUMNS } from './queries';

/** Selects `SiteDetail['project']` from `projects`. */
export const SITE_PROJECT_JSON = sql`json_build_object(
  'name', projects.name, 'client', projects.client, 'status', projects.status, 'currency', projects.currency,
  'requiresDesignApproval', projects.requires_design_approval,
  'elementTypes', ARRAY(SELECT type FROM rates WHERE rates.project_id = projects.id ORDER BY position))`;

/** Selects each visible site that matches `condition` as a `SiteDetail` without its project. */
export function selectSiteDetails(member: Member, condition: Sql): Sql {
  const recceId = sql`sites.recce_visit_id`;
  const deploymentId = buildLatestDeploymentId(sql`sites.id`);
  return sql`
    SELECT ${SITE_COLUMNS},
      ${buildElementsJson(recceId)} AS elements,
      ${buildSubmissionJson(recceId)} AS recce,
      ${buildSubmissionJson(deploymentId)} AS deployment,
      ${buildRecceDesignsJson(recceId)} AS designs,
      ${buildOutcomeVisitJson(sql`sites.id`)} AS outcome_visit
    FROM sites
    WHERE ${condition} AND ${buildSiteScope(member)}`;
}

export async function getSiteDetail(database: Database, member: Member, siteId: string): Promise<SiteDetail> {
  const site = await queryOptionalRow<SiteDetail>(
    database,
    preparedSql`
      SELECT details.*, ${SITE_PROJECT_JSON} AS project
      FROM (${selectSiteDetails(member, sql`sites.id = ${siteId}`)}) AS details
      JOIN projects ON projects.id = details.project_id`,
  );
  return requireRecord(site, 'site');
}
