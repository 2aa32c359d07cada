import type { Approval, EarlierRejection, Evidence } from '@/domain/api/approvals';
import type { TargetType } from '@/domain/statuses';
import { queryOptionalRow, queryRow, type Database } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import { buildDesignJson } from '@/server/features/designs/queries';
import { buildElementsJson, buildSubmissionJson } from '@/server/features/visits/visitJson';

const NULL_ID = sql`NULL::uuid`;
const TARGET_ID = sql`approvals.target_id`;

/** The recce that each type of submission is, or is based on. */
const RECCE_VISIT_IDS: Record<TargetType, Sql> = {
  recce: TARGET_ID,
  design: sql`(SELECT recce_visit_id FROM designs WHERE id = ${TARGET_ID})`,
  deploy: sql`(
    SELECT elements.visit_id FROM installations JOIN elements ON elements.id = installations.element_id
    WHERE installations.visit_id = ${TARGET_ID} LIMIT 1)`,
  cost: NULL_ID,
};

/** The caller has checked that the approval is in scope. */
export function getEvidence(database: Database, approvalId: string, targetType: TargetType): Promise<Evidence> {
  const recceVisitId = RECCE_VISIT_IDS[targetType];
  return queryRow(
    database,
    preparedSql`
      SELECT ${buildSubmissionJson(recceVisitId)} AS recce, ${buildElementsJson(recceVisitId)} AS elements,
        ${buildSubmissionJson(targetType === 'deploy' ? TARGET_ID : NULL_ID)} AS deployment,
        ${buildDesignJson(TARGET_ID)} AS design
      FROM approvals WHERE approvals.id = ${approvalId}`,
  );
}

/** Returns the preceding submission of the same work, if it was rejected or, for a recce, reopened. */
export async function findEarlierRejection(database: Database, approval: Approval): Promise<EarlierRejection | null> {
  if (approval.targetType === 'cost') return null;
  const rejection = await queryOptionalRow<Omit<EarlierRejection, keyof Evidence>>(
    database,
    preparedSql`
      WITH previous AS (
        SELECT approvals.* FROM approvals LEFT JOIN designs ON designs.id = approvals.target_id
        WHERE approvals.site_id = ${approval.siteId} AND approvals.target_type = ${approval.targetType}
          AND approvals.submitted_at < ${approval.submittedAt}
          AND designs.element_id IS NOT DISTINCT FROM (SELECT element_id FROM designs WHERE id = ${approval.targetId})
        ORDER BY approvals.submitted_at DESC LIMIT 1
      )
      SELECT previous.id AS approval_id, users.visible_name AS decided_by_name,
        coalesce(reopening.at, previous.decided_at) AS decided_at,
        coalesce(reopening.new_values ->> 'comment', previous.comment) AS comment
      FROM previous
      LEFT JOIN audit_entries AS reopening ON reopening.site_id = previous.site_id
        AND reopening.target_id = previous.target_id AND reopening.action = 'recce.reopen'
      JOIN users ON users.id = coalesce(reopening.user_id, previous.decided_by)
      WHERE previous.status = 'rejected' OR reopening.id IS NOT NULL`,
  );
  return rejection && { ...rejection, ...(await getEvidence(database, rejection.approvalId, approval.targetType)) };
}
