import type { Vendor, VendorInput } from '@/domain/api/vendors';
import { getOwnVendorIds } from '@/domain/grants';
import type { Page, PageQuery } from '@/domain/primitives';
import { hasAnyRight, type Right } from '@/domain/rights';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { queryPage, sortByName } from '@/server/database/pagination';
import { executeSql, queryOptionalRow, queryRow, type Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

const VENDOR_COLUMNS = sql`id, org_id, name, region`;

/** Holders of these rights choose among vendors, so they also see those that have none of their sites. */
const VENDOR_CHOICE_RIGHTS: readonly Right[] = ['user.manage', 'site.assign', 'approve.cost'];

/** Matches the rows of `vendors` that `member` sees. A vendor's member never sees a competitor. */
export function buildVendorScope(member: Member): Sql {
  const ownVendorIds = getOwnVendorIds(member);
  if (ownVendorIds) return sql`(vendors.org_id = ${member.orgId} AND vendors.id = ANY(${ownVendorIds}))`;
  return joinConditions([
    sql`vendors.org_id = ${member.orgId}`,
    !hasAnyRight(member, VENDOR_CHOICE_RIGHTS) &&
      sql`EXISTS (SELECT FROM sites WHERE sites.vendor_id = vendors.id AND ${buildSiteScope(member)})`,
  ]);
}

export function findVendorPage(database: Database, member: Member, query: PageQuery): Promise<Page<Vendor>> {
  const condition = buildVendorScope(member);
  const order = sortByName(sql`name_key`, sql`id`);
  return queryPage(database, { columns: VENDOR_COLUMNS, tables: sql`vendors`, condition, order }, query);
}

export function findVendor(database: Database, member: Member, vendorId: string): Promise<Vendor | null> {
  return queryOptionalRow(
    database,
    sql`SELECT ${VENDOR_COLUMNS} FROM vendors WHERE id = ${vendorId} AND ${buildVendorScope(member)}`,
  );
}

export function findVendorByName(database: Database, orgId: string, name: string): Promise<Vendor | null> {
  return queryOptionalRow(
    database,
    sql`SELECT ${VENDOR_COLUMNS} FROM vendors WHERE org_id = ${orgId} AND name_key = ${toComparisonKey(name)}`,
  );
}

export function insertVendor(transaction: Transaction, orgId: string, input: VendorInput): Promise<Vendor> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO vendors (org_id, name, name_key, region)
      VALUES (${orgId}, ${input.name}, ${toComparisonKey(input.name)}, ${input.region ?? ''})
      RETURNING ${VENDOR_COLUMNS}`,
  );
}

export function saveVendor(transaction: Transaction, { id, name, region }: Vendor): Promise<Vendor> {
  return queryRow(
    transaction,
    sql`
      UPDATE vendors SET name = ${name}, name_key = ${toComparisonKey(name)}, region = ${region} WHERE id = ${id}
      RETURNING ${VENDOR_COLUMNS}`,
  );
}

/** Returns false, and deletes nothing, when a record refers to the vendor. */
export async function deleteUnusedVendor(transaction: Transaction, vendorId: string): Promise<boolean> {
  // The lock waits for transactions that are adding a reference, which the next statement then sees.
  await executeSql(transaction, sql`SELECT FROM vendors WHERE id = ${vendorId} FOR UPDATE`);
  const deletedCount = await executeSql(
    transaction,
    sql`
      DELETE FROM vendors
      WHERE id = ${vendorId}
        AND NOT EXISTS (SELECT FROM sites WHERE vendor_id = vendors.id)
        AND NOT EXISTS (SELECT FROM costs WHERE vendor_id = vendors.id)
        AND NOT EXISTS (SELECT FROM approvals WHERE vendor_id = vendors.id)
        AND NOT EXISTS (
          SELECT FROM memberships
          WHERE org_id = vendors.org_id AND (vendor_id = vendors.id OR vendors.id::text = ANY(scope_ids)))`,
  );
  return deletedCount === 1;
}
