import type { CapChange, CostSummary } from '@/domain/api/costs';
import type { Page, PageQuery } from '@/domain/primitives';
import { queryPage } from '@/server/database/pagination';
import { type Database, queryRows } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import { AUDIT_ORDER } from '@/server/features/audit/queries';

import { IS_COMMITTED_COST } from './queries';

const COST_TOTALS = sql`
  trim_scale(coalesce(sum(costs.amount) FILTER (WHERE costs.status = 'approved'), 0)) AS approved_amount,
  trim_scale(coalesce(sum(costs.amount) FILTER (WHERE costs.status = 'pending'), 0)) AS pending_amount`;

export function sumCostsByCategory(database: Database, condition: Sql): Promise<CostSummary['categories']> {
  return queryRows(
    database,
    sql`
      SELECT costs.category, ${COST_TOTALS}
      FROM costs
      WHERE ${condition} AND ${IS_COMMITTED_COST}
      GROUP BY costs.category
      ORDER BY sum(costs.amount) DESC, costs.category`,
  );
}

export function sumCostsByVendor(database: Database, condition: Sql): Promise<CostSummary['vendors']> {
  return queryRows(
    database,
    sql`
      SELECT vendors.id AS vendor_id, vendors.name AS vendor_name, ${COST_TOTALS}
      FROM costs LEFT JOIN vendors ON vendors.id = costs.vendor_id
      WHERE ${condition} AND ${IS_COMMITTED_COST}
      GROUP BY vendors.id
      ORDER BY sum(costs.amount) DESC, vendors.name_key`,
  );
}

export function findCapChanges(database: Database, projectId: string, query: PageQuery): Promise<Page<CapChange>> {
  const columns = sql`
    audit_entries.id, old_values ->> 'costCap' AS previous_cap, new_values ->> 'costCap' AS new_cap,
    users.visible_name AS changed_by_name, audit_entries.at AS changed_at`;
  const tables = sql`audit_entries JOIN users ON users.id = audit_entries.user_id`;
  const condition = sql`project_id = ${projectId} AND site_id IS NULL AND action = 'budget.change_cap'`;
  return queryPage(database, { columns, tables, condition, order: AUDIT_ORDER }, query);
}
