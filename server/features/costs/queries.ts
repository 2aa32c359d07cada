import type { CostFilter, CostInput, CostItem } from '@/domain/api/costs';
import type { Page, PageQuery } from '@/domain/primitives';
import type { CostStatus } from '@/domain/statuses';
import type { Member } from '@/server/access/member';
import { buildCostScope } from '@/server/access/scope';
import { matchOptionalId, selectFileUrl } from '@/server/database/fragments';
import { queryPage, sortNewestFirst } from '@/server/database/pagination';
import { executeSql, queryOptionalRow, queryRow, queryRows, queryValue, type Database } from '@/server/database/query';
import { joinConditions, preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

/** Matches the costs that count towards the cap. */
export const IS_COMMITTED_COST = sql`costs.status IN ('pending', 'approved')`;

const COST_COLUMNS = sql`
  costs.id, costs.project_id, costs.site_id, sites.store_id, sites.name AS site_name, costs.category,
  costs.amount, projects.currency, costs.description, ${selectFileUrl('costs.document_file_id')} AS document_url,
  files.file_name AS document_name, costs.status, coalesce(costs.void_reason, approvals.comment) AS comment,
  costs.created_by, users.visible_name AS created_by_name, costs.vendor_id, vendors.name AS vendor_name,
  costs.created_at, approvals.id AS approval_id`;

const COST_TABLES = sql`
  costs
  JOIN projects ON projects.id = costs.project_id
  JOIN users ON users.id = costs.created_by
  JOIN approvals ON approvals.target_id = costs.id
  LEFT JOIN sites ON sites.id = costs.site_id
  LEFT JOIN vendors ON vendors.id = costs.vendor_id
  LEFT JOIN files ON files.id = costs.document_file_id`;

export function findCost(database: Database, member: Member, costId: string): Promise<CostItem | null> {
  return queryOptionalRow(
    database,
    preparedSql`SELECT ${COST_COLUMNS} FROM ${COST_TABLES} WHERE costs.id = ${costId} AND ${buildCostScope(member)}`,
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
    vendorId && matchOptionalId(sql`costs.vendor_id`, vendorId),
  ]);
}

export function findCostPage(database: Database, condition: Sql, query: PageQuery): Promise<Page<CostItem>> {
  const order = sortNewestFirst('costs');
  return queryPage(database, { columns: COST_COLUMNS, tables: COST_TABLES, condition, order }, query);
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
export function insertCost(
  transaction: Transaction,
  member: Member,
  input: CostInput,
  documentFileId: string | null,
): Promise<string> {
  return queryValue(
    transaction,
    preparedSql`
      WITH committed AS (
        UPDATE projects SET committed_cost = trim_scale(committed_cost + ${input.amount}) WHERE id = ${input.projectId}
      )
      INSERT INTO costs (project_id, site_id, category, amount, description, document_file_id, created_by, vendor_id)
      VALUES (${input.projectId}, ${input.siteId}, ${input.category}, ${input.amount}, ${input.description},
        ${documentFileId}, ${member.userId}, ${member.vendorId})
      RETURNING id`,
  );
}

type ChangedCost = Pick<CostItem, 'id' | 'projectId' | 'siteId' | 'category' | 'amount' | 'description'>;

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
