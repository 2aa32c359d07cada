import type { Rate } from '@/domain/api/rates';
import { CM_PER_INCH } from '@/domain/elements';
import type { ElementGroup, EstimatedElement } from '@/domain/estimates';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { type Database, executeSql, queryOptionalRow, queryRows } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildElementsJson } from '@/server/features/visits/visitJson';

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
      SELECT ${projectId}, "typeKey", type, position, unit, rate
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
  const approvedRecceId = sql`CASE sites.recce_status WHEN 'approved' THEN sites.recce_visit_id END`;
  return queryOptionalRow(
    database,
    preparedSql`
      SELECT sites.project_id, projects.currency, ${buildElementsJson(approvedRecceId)} AS elements
      FROM sites JOIN projects ON projects.id = sites.project_id
      WHERE sites.id = ${siteId} AND ${buildSiteScope(member)}`,
  );
}

/** Sums the approved recces of the sites that match `siteCondition`. The most frequent type comes first. */
export async function sumApprovedElements(
  database: Database,
  projectId: string,
  siteCondition: Sql,
): Promise<ElementGroup[]> {
  // A parameter, unlike a subquery, lets the planner estimate how few elements have no rate.
  const rates = await findRates(database, projectId);
  const ratedTypeKeys = rates.filter(({ rate }) => rate !== null).map(({ type }) => toComparisonKey(type));
  return queryRows(
    database,
    sql`
      WITH approved_elements AS NOT MATERIALIZED (
        SELECT elements.* FROM sites JOIN elements ON elements.visit_id = sites.recce_visit_id
        WHERE ${siteCondition} AND sites.recce_status = 'approved'
      ), partly_rated_recces AS (
        SELECT DISTINCT visit_id FROM approved_elements WHERE type_key <> ALL(${ratedTypeKeys})
      ), element_groups AS (
        SELECT type_key, min(type COLLATE "C") AS type, partly_rated_recces.visit_id IS NULL AS is_site_fully_rated,
          count(*) AS element_count, count(*) FILTER (WHERE position = 0) AS site_count, sum(qty) AS qty,
          coalesce(sum(qty::bigint * width_cm * height_cm) FILTER (WHERE width_inches IS NULL), 0)
            + coalesce(sum(qty * width_inches * height_inches), 0) * ${CM_PER_INCH} * ${CM_PER_INCH} AS area_sq_cm
        FROM approved_elements LEFT JOIN partly_rated_recces USING (visit_id)
        GROUP BY type_key, is_site_fully_rated
      )
      SELECT element_groups.type, rates.unit, rates.rate, is_site_fully_rated, site_count, qty, area_sq_cm
      FROM element_groups LEFT JOIN rates ON rates.project_id = ${projectId} AND rates.type_key = element_groups.type_key
      ORDER BY element_count DESC, element_groups.type_key`,
  );
}
