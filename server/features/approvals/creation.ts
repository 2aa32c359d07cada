import type { Approval, ApprovalFlag } from '@/domain/api/approvals';
import type { Member } from '@/server/access/member';
import { executeSql, queryValue } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

import { selectReusedImages, type SubmittedVisit } from './photoReuse';

type NewApproval = Pick<Approval, 'projectId' | 'siteId' | 'targetType' | 'targetId'>;

/** Inserts the pending approval of a submission by `member`, and returns its ID. */
export function insertApproval(
  transaction: Transaction,
  member: Member,
  { projectId, siteId, targetType, targetId }: NewApproval,
  flags: Sql = sql`DEFAULT`,
): Promise<string> {
  return queryValue(
    transaction,
    preparedSql`
      INSERT INTO approvals (org_id, project_id, site_id, target_type, target_id, submitted_by, vendor_id, flags)
      VALUES (
        ${member.orgId}, ${projectId}, ${siteId}, ${targetType}, ${targetId}, ${member.userId}, ${member.vendorId},
        ${flags}
      )
      RETURNING id`,
  );
}

/** The visit and its photos must be stored already, because the statement adds `reused_photo` to `flags` from them. */
export function insertVisitApproval(
  transaction: Transaction,
  member: Member,
  { projectId, flags, ...visit }: SubmittedVisit & { projectId: string; flags: ApprovalFlag[] },
): Promise<string> {
  return insertApproval(
    transaction,
    member,
    { projectId, siteId: visit.siteId, targetType: visit.kind, targetId: visit.visitId },
    sql`${flags}::text[] || ARRAY(SELECT 'reused_photo' WHERE EXISTS (${selectReusedImages(member.orgId, visit)}))`,
  );
}

/** Withdraws the pending approvals of `targetIds`. The caller holds the locks on their project and sites. */
export async function withdrawApprovals(transaction: Transaction, member: Member, targetIds: string[]): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE approvals SET status = 'withdrawn', decided_by = ${member.userId}, decided_at = now()
      WHERE target_id = ANY(${targetIds}) AND status = 'pending'`,
  );
}
