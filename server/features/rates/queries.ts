import type { Rate } from '@/domain/api/rates';
import { CM_PER_INCH } from '@/domain/elements';
import type { ElementGroup, EstimatedElement } from '@/domain/estimates';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { type Database, executeSql, queryOptionalRow, queryRows } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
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

/** Sums the approved recces of the sites that match `siteCondition`. The most frequent type comes first. */
export function sumApprovedElements(
  database: Database,
  projectId: string,
  siteCondition: Sql,
): Promise<ElementGroup[]> {
  return queryRows(
    database,
    sql`
      WITH approved_recces AS (
        SELECT DISTINCT ON (visits.site_id) visits.id
        FROM sites JOIN visits ON visits.site_id = sites.id
        WHERE ${siteCondition} AND sites.recce_status = 'approved'
          AND visits.kind = 'recce' AND visits.submitted_at IS NOT NULL AND visits.outcome IS NULL
        ORDER BY visits.site_id DESC, visits.submitted_at DESC
      ), approved_elements AS (
        SELECT elements.*, rates.unit, rates.rate, row_number() OVER recce = 1 AS is_first,
          every(rates.rate IS NOT NULL) OVER recce AS is_site_fully_rated
        FROM approved_recces
        JOIN elements ON elements.visit_id = approved_recces.id
        LEFT JOIN rates ON rates.project_id = ${projectId} AND rates.type_key = elements.type_key
        WINDOW recce AS (PARTITION BY elements.visit_id)
      )
      SELECT min(type COLLATE "C") AS type, unit, rate, is_site_fully_rated, count(*) FILTER (WHERE is_first) AS site_count,
        sum(qty) AS qty,
        coalesce(sum(qty::bigint * width_cm * height_cm) FILTER (WHERE width_inches IS NULL), 0)
          + coalesce(sum(qty * width_inches * height_inches), 0) * ${CM_PER_INCH} * ${CM_PER_INCH} AS area_sq_cm
      FROM approved_elements
      GROUP BY type_key, unit, rate, is_site_fully_rated
      ORDER BY count(*) DESC, type_key`,
  );
}
