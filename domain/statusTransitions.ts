import type { DecisionInput } from './api/approvals';
import type { Site } from './api/sites';
import type { AuditAction } from './auditActions';
import { UNDER_WAY_STATUSES, type DeployStatus, type VisitKind } from './statuses';
import { VISIT_STATUS_FIELDS } from './visits';

type SiteStatuses = Pick<Site, 'recceStatus' | 'deployStatus'>;

/** One change of a site's status, in the form of its audit entry. */
type StatusTransition = {
  action: AuditAction;
  oldValues: Partial<SiteStatuses>;
  newValues: Partial<SiteStatuses> & { comment?: string };
};

const UNBLOCK_TRANSITION: StatusTransition = {
  action: 'deploy.unblock',
  oldValues: { deployStatus: 'blocked' },
  newValues: { deployStatus: 'pending' },
};

function buildBlockTransition(deployStatus: DeployStatus): StatusTransition {
  return { action: 'deploy.block', oldValues: { deployStatus }, newValues: { deployStatus: 'blocked' } };
}

/** Returns the transitions, in order, that `decision` on a submitted visit causes. */
export function getDecisionTransitions(
  kind: VisitKind,
  decision: DecisionInput,
  project: { requiresDesignApproval: boolean },
): StatusTransition[] {
  const field = VISIT_STATUS_FIELDS[kind];
  const oldValues = { [field]: 'submitted' };
  const comment = decision.comment || undefined;

  if (decision.status === 'rejected') {
    return [
      { action: `${kind}.reject`, oldValues, newValues: { [field]: 'rejected', comment } },
      {
        action: `${kind}.return`,
        oldValues: { [field]: 'rejected' },
        newValues: { [field]: UNDER_WAY_STATUSES[kind] },
      },
    ];
  }
  if (kind === 'deploy') {
    return [{ action: 'deploy.approve', oldValues, newValues: { deployStatus: 'completed', comment } }];
  }
  // Designs follow the approved recce, so a project that requires one cannot have it yet.
  const gateTransitions = project.requiresDesignApproval ? [] : [UNBLOCK_TRANSITION];
  return [{ action: 'recce.approve', oldValues, newValues: { recceStatus: 'approved', comment } }, ...gateTransitions];
}

export function getReopenTransitions({ deployStatus }: SiteStatuses, reason: string): StatusTransition[] {
  const gateTransitions = deployStatus === 'blocked' ? [] : [buildBlockTransition(deployStatus)];
  return [
    {
      action: 'recce.reopen',
      oldValues: { recceStatus: 'approved' },
      newValues: { recceStatus: 'draft', comment: reason },
    },
    ...gateTransitions,
  ];
}

export function applyTransitions(site: SiteStatuses, transitions: readonly StatusTransition[]): SiteStatuses {
  return transitions.reduce<SiteStatuses>(
    (statuses, { newValues }) => ({
      recceStatus: newValues.recceStatus ?? statuses.recceStatus,
      deployStatus: newValues.deployStatus ?? statuses.deployStatus,
    }),
    site,
  );
}
