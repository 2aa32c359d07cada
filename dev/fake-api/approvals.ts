import type { ApprovalDetail, ApprovalFilter } from '@/domain/api/approvals';
import { getDecisionRestriction, getReviewableTypes } from '@/domain/approvals';
import { canSeeBudget } from '@/domain/rights';

import { getUserName } from './account';
import { type Caller, type Handlers, matchesFilter, paginateItems } from './handler';
import { getApproval, isApprovalVisible, listApprovals } from './lookups';
import type { StoredApproval, StoredFile } from './store';

type NewApproval = Pick<StoredApproval, 'id' | 'targetType' | 'targetId' | 'project' | 'site'> &
  Partial<StoredApproval>;

const APPROVAL_DEFAULTS = {
  status: 'pending',
  flags: [],
  decidedBy: null,
  decidedByName: null,
  decidedAt: null,
  comment: null,
  amount: null,
  distanceM: null,
  coverFileUrl: null,
  recce: null,
  elements: [],
  deployment: null,
  design: null,
  cost: null,
  reusedPhotos: [],
  earlierRejection: null,
  isProjectClosed: false,
} satisfies Partial<StoredApproval>;

/** From now on, `files` are visible with the approval. */
export function insertApproval({ organisation, member }: Caller, files: StoredFile[], fields: NewApproval): void {
  const { project, site } = fields;
  const approval: StoredApproval = {
    ...APPROVAL_DEFAULTS,
    projectId: project.id,
    projectName: project.name,
    currency: project.currency,
    siteId: site?.id ?? null,
    storeId: site?.storeId ?? null,
    siteName: site?.name ?? null,
    city: site?.city ?? null,
    siteLocation: site?.location ?? null,
    submittedBy: member.userId,
    submittedByName: getUserName(member.user),
    submittedAt: new Date().toISOString(),
    vendorId: member.vendorId,
    ...fields,
  };
  organisation.approvals.set(approval.id, approval);
  for (const file of files) file.approval = approval;
}

export function presentApproval({ organisation, member }: Caller, approval: StoredApproval): ApprovalDetail {
  const restriction = getDecisionRestriction(member, approval);
  const deciders = [...organisation.members.values()].filter(
    (candidate) => isApprovalVisible(candidate, approval) && !getDecisionRestriction(candidate, approval),
  );
  return {
    ...approval,
    restriction,
    budget: approval.cost && canSeeBudget(member) ? approval.project : null,
    deciderNames: restriction ? deciders.map((decider) => getUserName(decider.user)) : [],
  };
}

export function selectApprovals(caller: Caller, filter: ApprovalFilter): StoredApproval[] {
  return listApprovals(caller).filter(
    (approval) =>
      matchesFilter(filter.projectId, approval.projectId) &&
      matchesFilter(filter.status, approval.status, approval.status !== 'pending' && 'decided') &&
      matchesFilter(filter.targetType, approval.targetType) &&
      matchesFilter(filter.region, approval.site?.region) &&
      matchesFilter(filter.isFlagged, approval.flags.length > 0) &&
      matchesFilter(filter.isReviewer, getReviewableTypes(caller.member).includes(approval.targetType)),
  );
}

export const approvalHandlers: Handlers = {
  listApprovals({ query, ...caller }) {
    const approvals = selectApprovals(caller, query).map((approval) => presentApproval(caller, approval));
    return paginateItems(approvals, query);
  },

  listApprovalRegions({ query, ...caller }) {
    const regions = selectApprovals(caller, query).flatMap((approval) => approval.site?.region || []);
    return { items: [...new Set(regions)].sort(), nextCursor: null };
  },

  getApproval: ({ id, ...caller }) => presentApproval(caller, getApproval(caller, id)),
};
