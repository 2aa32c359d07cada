import type { Site } from '@/domain/api/sites';
import type { AuditAction } from '@/domain/auditActions';
import { createClientRefReusedError } from '@/domain/clientRef';
import { buildSearchKey, createDuplicateStoreIdError } from '@/domain/sites';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { selectPoint } from '@/server/database/fragments';
import { executeSql, isUniqueViolation, queryOptionalRow, type Database } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildAuditInsert } from '@/server/features/audit/writer';

/** The fields that the site form edits, and the site's identity. */
type SiteFields = Pick<
  Site,
  'id' | 'projectId' | 'storeId' | 'name' | 'address' | 'city' | 'region' | 'location' | 'contactRole' | 'contactPhone'
>;

/** Selects a `Site` from `sites`. The names are subqueries, so a sorted page looks up only its own rows' names. */
export const SITE_COLUMNS = sql`
  sites.id, sites.project_id, sites.store_id, sites.name, sites.address, sites.city, sites.region,
  ${selectPoint('sites')} AS location, sites.contact_role, sites.contact_phone,
  sites.assignee_id, (SELECT visible_name FROM users WHERE users.id = sites.assignee_id) AS assignee_name,
  sites.vendor_id, (SELECT name FROM vendors WHERE vendors.id = sites.vendor_id) AS vendor_name,
  sites.recce_status, sites.deploy_status, sites.outcome, sites.is_cancelled, sites.updated_at,
  CASE WHEN sites.rejection_kind IS NOT NULL
    THEN json_build_object('kind', sites.rejection_kind, 'comment', sites.rejection_comment) END AS rejection`;

export const EDITABLE_COLUMNS = sql`
  store_id, store_key, name, city, search_key, address, region, region_key, latitude, longitude,
  contact_role, contact_phone`;

/** Lists the values of `EDITABLE_COLUMNS`, in their order. */
function buildEditableValues(site: SiteFields): Sql {
  return sql`
    ${site.storeId}, ${toComparisonKey(site.storeId)}, ${site.name}, ${site.city}, ${buildSearchKey(site)},
    ${site.address}, ${site.region}, ${toComparisonKey(site.region)}, ${site.location?.latitude},
    ${site.location?.longitude}, ${site.contactRole}, ${site.contactPhone}`;
}

export function findSite(database: Database, member: Member, siteId: string): Promise<Site | null> {
  return queryOptionalRow<Site>(
    database,
    preparedSql`SELECT ${SITE_COLUMNS} FROM sites WHERE sites.id = ${siteId} AND ${buildSiteScope(member)}`,
  );
}

async function executeSiteWrite(transaction: Transaction, site: SiteFields, statement: Sql): Promise<void> {
  try {
    await executeSql(transaction, statement);
  } catch (error) {
    if (isUniqueViolation(error, 'sites_store_key_unique')) throw createDuplicateStoreIdError(site.storeId);
    if (isUniqueViolation(error, 'sites_pkey')) throw createClientRefReusedError();
    throw error;
  }
}

/** Inserts `site` without an assignee or a vendor. */
export function insertSite(transaction: Transaction, site: SiteFields): Promise<void> {
  const statement = preparedSql`
    INSERT INTO sites (id, project_id, ${EDITABLE_COLUMNS})
    VALUES (${site.id}, ${site.projectId}, ${buildEditableValues(site)})`;
  return executeSiteWrite(transaction, site, statement);
}

export function saveSiteFields(transaction: Transaction, site: SiteFields): Promise<void> {
  const statement = sql`
    UPDATE sites SET (${EDITABLE_COLUMNS}) = (${buildEditableValues(site)}), updated_at = now() WHERE id = ${site.id}`;
  return executeSiteWrite(transaction, site, statement);
}

/** Returns false, and deletes nothing, when the site has a visit or a cost. */
export async function deleteUnusedSite(transaction: Transaction, siteId: string): Promise<boolean> {
  const rowCount = await executeSql(
    transaction,
    sql`
      DELETE FROM sites
      WHERE id = ${siteId}
        AND NOT EXISTS (SELECT FROM visits WHERE visits.site_id = sites.id)
        AND NOT EXISTS (SELECT FROM costs WHERE costs.site_id = sites.id)`,
  );
  return rowCount === 1;
}

/** Cancels or restores, and audits, the sites that match `selection`. Returns how many changed. */
export function updateCancellation(
  transaction: Transaction,
  member: Member,
  selection: Sql,
  isCancelled: boolean,
): Promise<number> {
  const action: AuditAction = isCancelled ? 'site.cancel' : 'site.restore';
  const auditSource = sql`
    SELECT ${action}::text, id AS target_id, project_id, id AS site_id,
      jsonb_build_object('isCancelled', NOT is_cancelled) AS old_values,
      jsonb_build_object('isCancelled', is_cancelled) AS new_values
    FROM changed`;
  return executeSql(
    transaction,
    sql`
      WITH locked AS (
        SELECT id FROM sites WHERE ${selection} AND is_cancelled <> ${isCancelled} ORDER BY id FOR NO KEY UPDATE
      ), changed AS (
        UPDATE sites SET is_cancelled = ${isCancelled}, updated_at = now()
        FROM locked WHERE sites.id = locked.id
        RETURNING sites.id, sites.project_id, sites.is_cancelled
      )
      ${buildAuditInsert(member, auditSource)}`,
  );
}
