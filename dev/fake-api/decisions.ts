import Big from 'big.js';
import { randomUUID } from 'node:crypto';

import type { DecisionInput } from '@/domain/api/approvals';
import { assertCanDecide, assertUndecided, assertValidPinMove } from '@/domain/approvals';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { planVisitDecision } from '@/domain/statusTransitions';

import { getUserName } from './account';
import { presentApproval } from './approvals';
import type { Caller, Handlers } from './handler';
import { getApproval } from './lookups';
import type { StoredApproval } from './store';
import { saveSite } from './timeline';

function settleCost({ cost, project, status, comment }: StoredApproval): void {
  if (!cost) return;
  Object.assign(cost, { status, comment });
  if (status === 'rejected') project.committedCost = Big(project.committedCost).minus(cost.amount).toFixed();
}

function settleVisit(caller: Caller, { site, recce, deployment }: StoredApproval, decision: DecisionInput): void {
  const visit = deployment ?? recce;
  if (!site || !visit) return;
  const plan = planVisitDecision(site, visit, decision, site.project);
  saveSite(caller, site, plan.site, plan.transitions);
}

function notifySubmitter({ organisation }: Caller, approval: StoredApproval): void {
  const { targetType, status, siteId, storeId, projectId, projectName } = approval;
  organisation.members.get(approval.submittedBy)?.notifications.unshift({
    id: randomUUID(),
    kind: 'decision',
    title: `${TARGET_TYPE_LABELS[targetType]} ${status} · ${storeId ?? projectName}`,
    body: approval.comment ?? `Decided by ${approval.decidedByName}.`,
    subjectPath: siteId ? `/sites/${siteId}` : `/projects/${projectId}`,
    createdAt: new Date().toISOString(),
    readAt: null,
  });
}

export const decisionHandlers: Handlers = {
  decideApproval({ id, body, user, ...caller }) {
    const approval = getApproval(caller, id);
    assertCanDecide(caller.member, approval);
    assertUndecided(approval);
    assertValidPinMove(approval, body);

    Object.assign(approval, {
      status: body.status,
      comment: body.comment || null,
      decidedBy: user.id,
      decidedByName: getUserName(user),
      decidedAt: new Date().toISOString(),
    });
    settleCost(approval);
    settleVisit(caller, approval, body);
    notifySubmitter(caller, approval);
    return presentApproval(caller, approval);
  },
};
