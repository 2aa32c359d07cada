import type { Approval, DecisionInput } from '@/domain/api/approvals';
import type { Project } from '@/domain/api/projects';
import type { Visit } from '@/domain/api/visits';
import type { ProjectStatus } from '@/domain/statuses';
import type { ReviewedSite } from '@/domain/statusTransitions';
import { PROJECT_LOCK_CLAUSES, type ProjectLockMode } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { buildApprovalScope } from '@/server/access/scope';
import { selectPoint } from '@/server/database/fragments';
import { executeSql, queryRows } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

export type LockedApproval = Pick<
  Approval,
  | 'id'
  | 'projectId'
  | 'projectName'
  | 'siteId'
  | 'storeId'
  | 'siteName'
  | 'targetType'
  | 'targetId'
  | 'status'
  | 'flags'
  | 'submittedBy'
  | 'decidedByName'
> & { vendorId: string | null; projectStatus: ProjectStatus };

/** Locks the projects, the sites and then the approvals. Returns the approvals that `member` sees. */
export async function lockApprovals(
  transaction: Transaction,
  member: Member,
  approvalIds: string[],
  projectMode: ProjectLockMode,
): Promise<LockedApproval[]> {
  const isRequested = sql`approvals.id = ANY(${approvalIds}) AND approvals.org_id = ${member.orgId}`;
  await executeSql(
    transaction,
    sql`
      SELECT FROM projects WHERE id IN (SELECT project_id FROM approvals WHERE ${isRequested})
      ORDER BY id ${PROJECT_LOCK_CLAUSES[projectMode]}`,
  );
  await executeSql(
    transaction,
    sql`SELECT FROM sites WHERE id IN (SELECT site_id FROM approvals WHERE ${isRequested}) ORDER BY id FOR NO KEY UPDATE`,
  );
  return queryRows(
    transaction,
    sql`
      SELECT approvals.id, approvals.project_id, approvals.site_id, approvals.target_type, approvals.target_id,
        approvals.status, approvals.flags, approvals.submitted_by, approvals.vendor_id,
        (SELECT visible_name FROM users WHERE id = approvals.decided_by) AS decided_by_name,
        projects.name AS project_name, projects.status AS project_status, sites.store_id, sites.name AS site_name
      FROM approvals
      JOIN projects ON projects.id = approvals.project_id
      LEFT JOIN sites ON sites.id = approvals.site_id
      WHERE ${isRequested} AND ${buildApprovalScope(member)}
      ORDER BY approvals.id FOR NO KEY UPDATE OF approvals`,
  );
}

export async function markApprovalsDecided(
  transaction: Transaction,
  member: Member,
  approvalIds: string[],
  { status, comment }: DecisionInput,
): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE approvals
      SET status = ${status}, comment = ${comment || null}, decided_by = ${member.userId}, decided_at = now()
      WHERE id = ANY(${approvalIds})`,
  );
}

type VisitedSite = Omit<ReviewedSite, 'rejection'> & {
  id: string;
  project: Pick<Project, 'id' | 'requiresDesignApproval'>;
  visit: Pick<Visit, 'id' | 'kind' | 'checkInPoint'>;
};

export function findVisitedSites(transaction: Transaction, visitIds: string[]): Promise<VisitedSite[]> {
  return queryRows(
    transaction,
    sql`
      SELECT sites.id, sites.recce_status, sites.deploy_status, ${selectPoint('sites')} AS location,
        json_build_object('id', projects.id, 'requiresDesignApproval', projects.requires_design_approval) AS project,
        json_build_object('id', visits.id, 'kind', visits.kind, 'checkInPoint', ${selectPoint('visits')}) AS visit
      FROM visits JOIN sites ON sites.id = visits.site_id JOIN projects ON projects.id = sites.project_id
      WHERE visits.id = ANY(${visitIds})`,
  );
}

export async function updateReviewedSites(
  transaction: Transaction,
  sites: (ReviewedSite & { id: string })[],
): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE sites SET recce_status = changes."recceStatus", deploy_status = changes."deployStatus",
        latitude = (changes.location ->> 'latitude')::float8, longitude = (changes.location ->> 'longitude')::float8,
        rejection_kind = (changes.rejection ->> 'kind')::visit_kind, rejection_comment = changes.rejection ->> 'comment',
        updated_at = now()
      FROM json_to_recordset(${JSON.stringify(sites)})
        AS changes(id uuid, "recceStatus" recce_status, "deployStatus" deploy_status, location json, rejection json)
      WHERE sites.id = changes.id`,
  );
}
