import type { CostFilter, CostInput, CostItem } from '@/domain/api/costs';
import { NO_VALUE_FILTER } from '@/domain/api/sites';
import type { Page, PageQuery } from '@/domain/primitives';
import type { CostStatus } from '@/domain/statuses';
import type { Member } from '@/server/access/member';
import { buildCostScope } from '@/server/access/scope';
import { selectFileUrl } from '@/server/database/fragments';
import { buildPage, decodeCursor, instantCursorSchema } from '@/server/database/pagination';
import { type Database, executeSql, queryOptionalRow, queryRow, queryRows } from '@/server/database/query';
import { joinConditions, preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

/** Matches the costs that count towards the cap. */
export const IS_COMMITTED_COST = sql`costs.status IN ('pending', 'approved')`;

const SELECT_COSTS = sql`
  SELECT costs.id, costs.project_id, costs.site_id, sites.store_id, sites.name AS site_name, costs.category,
    costs.amount, projects.currency, costs.description, ${selectFileUrl('costs.document_file_id')} AS document_url,
    files.file_name AS document_name, costs.status, coalesce(costs.void_reason, approvals.comment) AS comment,
    costs.created_by, users.visible_name AS created_by_name, costs.vendor_id, vendors.name AS vendor_name,
    costs.created_at, approvals.id AS approval_id
  FROM costs
  JOIN projects ON projects.id = costs.project_id
  JOIN users ON users.id = costs.created_by
  JOIN approvals ON approvals.target_id = costs.id
  LEFT JOIN sites ON sites.id = costs.site_id
  LEFT JOIN vendors ON vendors.id = costs.vendor_id
  LEFT JOIN files ON files.id = costs.document_file_id`;

export function findCost(database: Database, member: Member, costId: string): Promise<CostItem | null> {
  return queryOptionalRow(
    database,
    preparedSql`${SELECT_COSTS} WHERE costs.id = ${costId} AND ${buildCostScope(member)}`,
  );
}

export function buildCostCondition(member: Member, projectId: string, filter: CostFilter = {}): Sql {
  const { siteId, status, category, vendorId } = filter;
  return joinConditions([
    sql`costs.project_id = ${projectId}`,
    buildCostScope(member),
    siteId && sql`costs.site_id = ${siteId}`,
    status && sql`costs.status = ${status}`,
    category && sql`costs.category = ${category}`,
    vendorId && (vendorId === NO_VALUE_FILTER ? sql`costs.vendor_id IS NULL` : sql`costs.vendor_id = ${vendorId}`),
  ]);
}

export async function findCostPage(database: Database, condition: Sql, query: PageQuery): Promise<Page<CostItem>> {
  const cursor = decodeCursor(query.cursor, instantCursorSchema);
  const isAfterCursor = cursor && sql`(costs.created_at, costs.id) < (${cursor[0]}, ${cursor[1]})`;
  const costs = await queryRows<CostItem>(
    database,
    sql`
      ${SELECT_COSTS}
      WHERE ${joinConditions([condition, isAfterCursor])}
      ORDER BY costs.created_at DESC, costs.id DESC
      LIMIT ${query.limit + 1}`,
  );
  return buildPage(costs, query.limit, (cost) => [cost.createdAt, cost.id]);
}

export function sumCosts(database: Database, condition: Sql): Promise<{ totalCount: number; committedAmount: string }> {
  return queryRow(
    database,
    sql`
      SELECT count(*) AS total_count,
        trim_scale(coalesce(sum(costs.amount) FILTER (WHERE ${IS_COMMITTED_COST}), 0)) AS committed_amount
      FROM costs WHERE ${condition}`,
  );
}

/** Inserts a pending cost, adds its amount to the project's committed cost, and returns its ID. */
export async function insertCost(
  transaction: Transaction,
  member: Member,
  input: CostInput,
  documentFileId: string | null,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    preparedSql`
      WITH committed AS (
        UPDATE projects SET committed_cost = trim_scale(committed_cost + ${input.amount}) WHERE id = ${input.projectId}
      )
      INSERT INTO costs (project_id, site_id, category, amount, description, document_file_id, created_by, vendor_id)
      VALUES (${input.projectId}, ${input.siteId}, ${input.category}, trim_scale(${input.amount}), ${input.description},
        ${documentFileId}, ${member.userId}, ${member.vendorId})
      RETURNING id`,
  );
  return id;
}

export type ChangedCost = Pick<CostItem, 'id' | 'projectId' | 'siteId' | 'category' | 'amount' | 'description'>;

export function updateCostStatuses(
  transaction: Transaction,
  costIds: string[],
  status: CostStatus,
  voidReason: string | null,
): Promise<ChangedCost[]> {
  return queryRows(
    transaction,
    preparedSql`
      UPDATE costs SET status = ${status}, void_reason = ${voidReason} WHERE id = ANY(${costIds})
      RETURNING id, project_id, site_id, category, amount, description`,
  );
}

/** Subtracts the amounts of `costIds` from their projects' committed costs. */
export async function releaseCostAmounts(transaction: Transaction, costIds: string[]): Promise<void> {
  await executeSql(
    transaction,
    preparedSql`
      UPDATE projects SET committed_cost = trim_scale(committed_cost - released.amount)
      FROM (SELECT project_id, sum(amount) AS amount FROM costs WHERE id = ANY(${costIds}) GROUP BY project_id) AS released
      WHERE projects.id = released.project_id`,
  );
}
