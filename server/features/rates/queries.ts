import type { Rate } from '@/domain/api/rates';
import { CM_PER_INCH } from '@/domain/elements';
import type { EstimatedElement, RatedMeasure } from '@/domain/estimates';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildSiteRestriction, buildSiteScope } from '@/server/access/scope';
import { type Database, executeSql, queryOptionalRow, queryRow, queryRows } from '@/server/database/query';
import { preparedSql, sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildElementsJson, buildLatestSubmissionId } from '@/server/features/visits/visitJson';

export function findRates(database: Database, projectId: string): Promise<Rate[]> {
  return queryRows(
    database,
    preparedSql`SELECT type, unit, rate FROM rates WHERE project_id = ${projectId} ORDER BY position`,
  );
}

export async function deleteRates(transaction: Transaction, projectId: string): Promise<void> {
  await executeSql(transaction, sql`DELETE FROM rates WHERE project_id = ${projectId}`);
}

export async function insertRates(transaction: Transaction, projectId: string, rates: Rate[]): Promise<void> {
  const rows = rates.map((rate, position) => ({ ...rate, position, typeKey: toComparisonKey(rate.type) }));
  await executeSql(
    transaction,
    sql`
      INSERT INTO rates (project_id, type_key, type, position, unit, rate)
      SELECT ${projectId}, "typeKey", type, position, unit, trim_scale(rate)
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS new_rates("typeKey" text, type text, position integer, unit text, rate numeric)`,
  );
}

/** `elements` is empty unless the site's recce is approved. */
export function findApprovedElements(
  database: Database,
  member: Member,
  siteId: string,
): Promise<{ projectId: string; currency: string; elements: EstimatedElement[] } | null> {
  const approvedRecceId = sql`
    CASE sites.recce_status WHEN 'approved' THEN ${buildLatestSubmissionId(sql`sites.id`, 'recce')} END`;
  return queryOptionalRow(
    database,
    preparedSql`
      SELECT sites.project_id, projects.currency, ${buildElementsJson(approvedRecceId)} AS elements
      FROM sites JOIN projects ON projects.id = sites.project_id
      WHERE sites.id = ${siteId} AND ${buildSiteScope(member)}`,
  );
}

type ForecastBasis = {
  siteCount: number;
  surveyedSiteCount: number;
  missingRateSiteCount: number;
  missingRateTypes: string[];
  measures: RatedMeasure[];
};

/** Sums the approved recces' elements by type, so the result does not grow with the number of sites. */
export function findForecastBasis(database: Database, member: Member, projectId: string): Promise<ForecastBasis> {
  const isCountedSite = sql`sites.project_id = ${projectId} AND NOT sites.is_cancelled AND ${buildSiteRestriction(member)}`;
  return queryRow(
    database,
    sql`
      WITH approved_elements AS MATERIALIZED (
        SELECT elements.visit_id, elements.type_key, elements.type, elements.qty, rates.rate IS NULL AS is_rate_missing,
          elements.qty * coalesce(
            width_inches * ${CM_PER_INCH} * height_inches * ${CM_PER_INCH}, width_cm * height_cm
          ) AS area_sq_cm
        FROM sites
        JOIN elements ON elements.visit_id = ${buildLatestSubmissionId(sql`sites.id`, 'recce')}
        LEFT JOIN rates ON rates.project_id = ${projectId} AND rates.type_key = elements.type_key
        WHERE ${isCountedSite} AND sites.recce_status = 'approved'
      ), unrated_elements AS (
        SELECT visit_id, type_key, type FROM approved_elements WHERE is_rate_missing
      ), measures AS (
        SELECT type_key, sum(qty) AS qty, sum(area_sq_cm) AS area_sq_cm
        FROM approved_elements
        WHERE NOT EXISTS (SELECT FROM unrated_elements WHERE unrated_elements.visit_id = approved_elements.visit_id)
        GROUP BY type_key
      )
      SELECT count(*) AS site_count, count(*) FILTER (WHERE sites.recce_status = 'approved') AS surveyed_site_count,
        (SELECT count(DISTINCT visit_id) FROM unrated_elements) AS missing_rate_site_count,
        ARRAY(
          SELECT min(type) FROM unrated_elements GROUP BY type_key ORDER BY count(*) DESC, type_key LIMIT 20
        ) AS missing_rate_types,
        ARRAY(
          SELECT json_build_object('areaSqCm', area_sq_cm::text, 'qty', qty, 'unit', unit, 'rate', rate::text)
          FROM measures JOIN rates USING (type_key) WHERE rates.project_id = ${projectId}
        ) AS measures
      FROM sites WHERE ${isCountedSite}`,
  );
}
