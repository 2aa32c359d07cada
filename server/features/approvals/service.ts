import type { Pool } from 'pg';

import type { Approval, ApprovalDetail, ApprovalFilter, ReusedPhoto } from '@/domain/api/approvals';
import { requireRecord } from '@/domain/errors';
import type { PageQuery } from '@/domain/primitives';
import { canSeeBudget } from '@/domain/rights';
import { visitKindSchema } from '@/domain/statuses';
import { getVisibleProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { findCost } from '@/server/features/costs/queries';

import { findEarlierRejection, getEvidence } from './evidenceQueries';
import { findReusedPhotos } from './photoReuse';
import { countApprovals, findApproval, findApprovalPage, findDeciderNames } from './queries';

export async function listApprovals(pool: Pool, member: Member, query: ApprovalFilter & PageQuery) {
  const [page, totalCount] = await Promise.all([
    findApprovalPage(pool, member, query),
    countApprovals(pool, member, query),
  ]);
  return { ...page, totalCount };
}

async function getReusedPhotos(pool: Pool, member: Member, approval: Approval): Promise<ReusedPhoto[]> {
  const { flags, siteId, targetId, targetType } = approval;
  if (!flags.includes('reused_photo') || siteId === null) return [];
  return findReusedPhotos(pool, member, { visitId: targetId, siteId, kind: visitKindSchema.parse(targetType) });
}

export async function getApprovalDetail(pool: Pool, member: Member, approvalId: string): Promise<ApprovalDetail> {
  const approval = requireRecord(await findApproval(pool, member, approvalId), 'approval');
  const isCost = approval.targetType === 'cost';
  const [project, evidence, earlierRejection, reusedPhotos, cost, deciderNames] = await Promise.all([
    getVisibleProject(pool, member, approval.projectId),
    getEvidence(pool, approval.id, approval.targetType),
    findEarlierRejection(pool, approval),
    getReusedPhotos(pool, member, approval),
    isCost ? findCost(pool, member, approval.targetId) : null,
    approval.status === 'pending' && approval.restriction ? findDeciderNames(pool, approval) : [],
  ]);

  const { costCap, committedCost, currency } = project;
  return {
    ...approval,
    ...evidence,
    cost,
    budget: isCost && canSeeBudget(member) ? { costCap, committedCost, currency } : null,
    reusedPhotos,
    earlierRejection,
    isProjectClosed: project.status === 'closed',
    deciderNames,
  };
}
