import type { Member } from '@/server/access/member';
import { executeSql } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildAuditInsert } from '@/server/features/audit/writer';

const IS_WAITING_FOR_DESIGN = sql`(projects.requires_design_approval AND NOT EXISTS (
  SELECT FROM designs JOIN approvals ON approvals.target_id = designs.id
  WHERE designs.site_id = sites.id AND approvals.status = 'approved'
    AND designs.recce_visit_id = sites.recce_visit_id))`;

/**
 * Moves each site that matches `siteCondition` and has an approved recce between Blocked and Pending, according to
 * whether it is waiting for a design. A deployment that is already under way continues.
 */
async function updateGatedSites(transaction: Transaction, member: Member, siteCondition: Sql): Promise<void> {
  const auditEntries = sql`
    SELECT action, id AS target_id, project_id, id AS site_id,
      jsonb_build_object('deployStatus', old_status) AS old_values,
      jsonb_build_object('deployStatus', new_status) AS new_values
    FROM changed_sites`;

  await executeSql(
    transaction,
    sql`
      WITH transitions (action, is_waiting_for_design, old_status, new_status) AS (
        VALUES ('deploy.block', true, 'pending'::deploy_status, 'blocked'::deploy_status),
          ('deploy.unblock', false, 'blocked', 'pending')
      ), changed_sites AS (
        UPDATE sites SET deploy_status = transitions.new_status, updated_at = now()
        FROM projects, transitions
        WHERE ${siteCondition} AND projects.id = sites.project_id AND sites.recce_status = 'approved'
          AND sites.deploy_status = transitions.old_status
          AND transitions.is_waiting_for_design = ${IS_WAITING_FOR_DESIGN}
        RETURNING sites.id, sites.project_id, transitions.*
      )
      ${buildAuditInsert(member, auditEntries)}`,
  );
}

/** Call it after changing the project's `requires_design_approval`, whose lock excludes other writes to its sites. */
export function applyDeploymentGate(transaction: Transaction, member: Member, projectId: string): Promise<void> {
  return updateGatedSites(transaction, member, sql`sites.project_id = ${projectId}`);
}

export function applyGateToDesignSites(transaction: Transaction, member: Member, designIds: string[]): Promise<void> {
  return updateGatedSites(
    transaction,
    member,
    sql`sites.id IN (SELECT site_id FROM designs WHERE id = ANY(${designIds}))`,
  );
}
