import type { ImportOptions } from '@/domain/api/siteImport';
import type { Site } from '@/domain/api/sites';
import { buildSearchKey } from '@/domain/sites';
import { toComparisonKey } from '@/domain/text';
import { MEMBER_JSON, type Member } from '@/server/access/member';
import { buildSiteRestriction } from '@/server/access/scope';
import { executeSql, queryOptionalRow, queryRows, type Database } from '@/server/database/query';
import { joinConditions, preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { ASSIGNED_VENDOR_COLUMNS, type AssignedVendor } from '@/server/features/sites/assignmentQueries';
import { EDITABLE_COLUMNS, SITE_COLUMNS } from '@/server/features/sites/queries';
import { buildVendorScope } from '@/server/features/vendors/queries';

import type { RowBatch } from './rowBatch';

/** The people and vendors that the rows of an import can name. */
export type Directory = { assigneesByEmail: Map<string, Member>; vendorsByKey: Map<string, AssignedVendor> };

export type ImportTarget = { member: Member; projectId: string; options: ImportOptions };

/** Sites by store key. A site that the import may not update is null. */
export type ExistingSites = Map<string, Site | null>;

const IMPORTED_COLUMNS = sql`${EDITABLE_COLUMNS}, assignee_id, vendor_id`;

export async function getDirectory(database: Database, member: Member): Promise<Directory> {
  const assignees = await queryRows<{ email: string; assignee: Member }>(
    database,
    sql`
      SELECT users.email, ${MEMBER_JSON} AS assignee
      FROM memberships
      JOIN roles ON roles.id = memberships.role_id
      JOIN users ON users.id = memberships.user_id
      WHERE memberships.org_id = ${member.orgId} AND memberships.active
        AND ${joinConditions([member.vendorId && sql`memberships.vendor_id = ${member.vendorId}`])}`,
  );
  const vendors = await queryRows<AssignedVendor>(
    database,
    sql`SELECT ${ASSIGNED_VENDOR_COLUMNS} FROM vendors WHERE ${buildVendorScope(member)} FOR KEY SHARE OF vendors`,
  );
  return {
    assigneesByEmail: new Map(assignees.map(({ email, assignee }) => [email, assignee])),
    vendorsByKey: new Map(vendors.map((vendor) => [toComparisonKey(vendor.name), vendor])),
  };
}

/** Selects `columns` from the project's site for each key of the JSON array `storeKeys`. */
function selectListedSites(columns: Sql, projectId: string, storeKeys: string | Sql): Sql {
  // LIMIT forces one index look-up for each key. The statistics do not know of the rows that this import has added.
  return sql`
    SELECT matched.* FROM json_array_elements_text(${storeKeys}) AS listed_key, LATERAL (
      SELECT ${columns} FROM sites WHERE sites.project_id = ${projectId} AND sites.store_key = listed_key LIMIT 1
    ) AS matched`;
}

/** Serialises the imports of one project, and locks the sites that this one updates, in ID order. */
export async function lockImportedSites(
  transaction: Transaction,
  { projectId, options }: ImportTarget,
  batches: RowBatch[],
): Promise<void> {
  await executeSql(transaction, sql`SELECT pg_advisory_xact_lock(hashtextextended(${`site-import:${projectId}`}, 0))`);
  if (options.onDuplicate !== 'update') return;
  // With IN instead of an array, each row to lock would carry its batch's whole `store_keys` through the sort.
  await executeSql(
    transaction,
    sql`
      SELECT count(*) FROM (
        SELECT FROM sites WHERE id = ANY(ARRAY(
          SELECT listed.id FROM unnest(${batches.map((batch) => batch.storeKeysJson)}::json[]) AS store_keys,
            LATERAL (${selectListedSites(sql`sites.id`, projectId, sql`store_keys`)}) AS listed))
        ORDER BY id FOR NO KEY UPDATE
      ) AS locked`,
  );
}

export async function hasSites(database: Database, projectId: string): Promise<boolean> {
  return (await queryOptionalRow(database, sql`SELECT id FROM sites WHERE project_id = ${projectId} LIMIT 1`)) !== null;
}

export async function findExistingSites(
  database: Database,
  { member, projectId, options }: ImportTarget,
  storeKeysJson: string,
): Promise<ExistingSites> {
  const siteColumns =
    options.onDuplicate === 'update'
      ? sql`${SITE_COLUMNS}, ${buildSiteRestriction(member)} IS TRUE AS can_update`
      : sql`FALSE AS can_update`;
  const sites = await queryRows<{ storeKey: string } & ({ canUpdate: false } | (Site & { canUpdate: true }))>(
    database,
    selectListedSites(sql`sites.store_key, ${siteColumns}`, projectId, storeKeysJson),
  );
  return new Map(sites.map((site) => [site.storeKey, site.canUpdate ? site : null]));
}

/** Sends one JSON array for each column, which PostgreSQL reads faster than one JSON object for each row. */
function buildRecordset(sites: Site[]): Sql {
  function selectColumn(getValue: (site: Site) => unknown): Sql {
    // As strings, the arrays would move to V8's old generation while they wait to be sent.
    return sql`json_array_elements_text(${Buffer.from(JSON.stringify(sites.map(getValue)))})`;
  }

  return sql`(
    SELECT ${selectColumn((site) => site.id)}::uuid AS site_id,
      ${selectColumn((site) => site.storeId)} AS store_id,
      ${selectColumn((site) => toComparisonKey(site.storeId))} AS store_key,
      ${selectColumn((site) => site.name)} AS name,
      ${selectColumn((site) => site.city)} AS city,
      ${selectColumn(buildSearchKey)} AS search_key,
      ${selectColumn((site) => site.address)} AS address,
      ${selectColumn((site) => site.region)} AS region,
      ${selectColumn((site) => toComparisonKey(site.region))} AS region_key,
      ${selectColumn((site) => site.location?.latitude)}::float8 AS latitude,
      ${selectColumn((site) => site.location?.longitude)}::float8 AS longitude,
      ${selectColumn((site) => site.contactRole)} AS contact_role,
      ${selectColumn((site) => site.contactPhone)} AS contact_phone,
      ${selectColumn((site) => site.assigneeId)}::uuid AS assignee_id,
      ${selectColumn((site) => site.vendorId)}::uuid AS vendor_id
  ) AS imported`;
}

export function buildSiteInsert(projectId: string, sites: Site[]): Sql {
  return preparedSql`
    INSERT INTO sites (id, project_id, ${IMPORTED_COLUMNS})
    SELECT site_id, ${projectId}, ${IMPORTED_COLUMNS} FROM ${buildRecordset(sites)}`;
}

export function buildSiteUpdate(sites: Site[]): Sql {
  return sql`
    UPDATE sites
    SET (${IMPORTED_COLUMNS}) = (SELECT ${IMPORTED_COLUMNS} FROM (SELECT imported.*) AS new_values), updated_at = now()
    FROM ${buildRecordset(sites)} WHERE sites.id = imported.site_id`;
}
