import type { Assignment } from '@/domain/api/sites';
import { createFieldError, requireRecord } from '@/domain/errors';
import { createAssigneeScopeError, createOutOfScopeError } from '@/domain/sites';
import { formatQuantity } from '@/domain/text';
import type { ProjectRow } from '@/server/access/locks';
import { findMembers, type Member } from '@/server/access/member';
import type { Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { notifyMembers } from '@/server/features/notifications/notify';

import {
  lockAssignedVendor,
  updateAssignments,
  type AssignedVendor,
  type AssignmentResult,
  type ResolvedAssignment,
} from './assignmentQueries';

export function isEmptyAssignment({ assigneeId, vendorId }: Assignment): boolean {
  return assigneeId === undefined && vendorId === undefined;
}

async function getAssignee(transaction: Transaction, orgId: string, userId: string): Promise<Member> {
  const [assignee] = await findMembers(transaction, orgId, [userId]);
  if (!assignee) {
    throw createFieldError('assigneeId', 'This person is not an active stakeholder', 'assignee_out_of_scope');
  }
  return assignee;
}

async function getVendor(transaction: Transaction, member: Member, vendorId: string): Promise<AssignedVendor> {
  return requireRecord(await lockAssignedVendor(transaction, member, vendorId), 'vendor');
}

async function resolveAssignment(
  transaction: Transaction,
  member: Member,
  { assigneeId, vendorId }: Assignment,
): Promise<ResolvedAssignment> {
  return {
    assignee: typeof assigneeId === 'string' ? await getAssignee(transaction, member.orgId, assigneeId) : assigneeId,
    vendor: typeof vendorId === 'string' ? await getVendor(transaction, member, vendorId) : vendorId,
  };
}

export function notifyAssignee(
  transaction: Transaction,
  member: Member,
  project: ProjectRow,
  userId: string,
  result: Pick<AssignmentResult, 'updatedCount' | 'firstSite'>,
) {
  const site = result.updatedCount === 1 ? result.firstSite : null;
  const subject = site ? `${site.name} (${site.storeId})` : formatQuantity(result.updatedCount, 'site');
  return notifyMembers(
    transaction,
    { userIds: [userId] },
    {
      kind: 'assignment',
      title: `${formatQuantity(result.updatedCount, 'site')} assigned to you`,
      actorId: member.userId,
      body: `assigned you ${subject} in ${project.name}.`,
      subjectPath: site ? `/sites/${site.id}` : `/projects/${project.id}?tab=sites&assigneeId=${userId}`,
      projectId: project.id,
      siteId: site?.id,
    },
  );
}

/** Names no site and no count, because a vendor's members can have different scopes. */
export function notifyVendor(
  transaction: Transaction,
  member: Member,
  project: ProjectRow,
  vendor: AssignedVendor,
  userIds: string[],
) {
  return notifyMembers(
    transaction,
    { userIds },
    {
      kind: 'assignment',
      title: `Sites assigned to ${vendor.name}`,
      actorId: member.userId,
      body: `gave ${vendor.name} new work in ${project.name}.`,
      subjectPath: `/projects/${project.id}?tab=sites&vendorId=${vendor.id}`,
      projectId: project.id,
    },
  );
}

/** Assigns the sites of the locked `project` that match `selection`, and returns how many changed. */
export async function applyAssignment(
  transaction: Transaction,
  member: Member,
  project: ProjectRow,
  selection: Sql,
  assignment: Assignment,
): Promise<number> {
  if (isEmptyAssignment(assignment)) return 0;
  const { assignee, vendor } = await resolveAssignment(transaction, member, assignment);

  const result = await updateAssignments(transaction, member, project.id, selection, { assignee, vendor });
  if (result.updatedCount === 0) return 0;
  if (result.hiddenFromAssignerCount > 0) throw createOutOfScopeError();
  if (assignee && result.hiddenFromAssigneeCount > 0) {
    throw createAssigneeScopeError(assignee.userName, result.hiddenFromAssigneeCount);
  }

  if (assignee && assignee.userId !== member.userId) {
    await notifyAssignee(transaction, member, project, assignee.userId, result);
  }
  if (vendor) {
    const userIds = vendor.memberUserIds.filter((userId) => userId !== member.userId && userId !== assignee?.userId);
    await notifyVendor(transaction, member, project, vendor, userIds);
  }
  return result.updatedCount;
}
