import type { DecisionInput } from './api/approvals';
import type { Site } from './api/sites';
import type { Visit } from './api/visits';
import type { AuditAction } from './auditActions';
import { normaliseLocation } from './geo';
import { UNDER_WAY_STATUSES, type VisitKind } from './statuses';
import { VISIT_STATUS_FIELDS } from './visits';

type DecidedVisit = Pick<Visit, 'kind' | 'checkInPoint'>;

/** The fields of a site that a decision or a reopening sets. */
export type ReviewedSite = Pick<Site, 'recceStatus' | 'deployStatus' | 'location' | 'rejection'>;

type SiteValues = Omit<ReviewedSite, 'rejection'>;

/** One change of a site, in the form of its audit entry. */
type Transition = {
  action: AuditAction;
  oldValues: Partial<SiteValues>;
  newValues: Partial<SiteValues> & { comment?: string };
};

/** `site` is the result of applying `transitions` in order. */
type ReviewPlan = { site: ReviewedSite; transitions: Transition[] };

const UNBLOCK_TRANSITION: Transition = {
  action: 'deploy.unblock',
  oldValues: { deployStatus: 'blocked' },
  newValues: { deployStatus: 'pending' },
};

function getDecisionTransitions(
  kind: VisitKind,
  decision: DecisionInput,
  project: { requiresDesignApproval: boolean },
): Transition[] {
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

function getPinTransitions({ location }: SiteValues, visit: DecidedVisit, decision: DecisionInput): Transition[] {
  const checkInPoint = normaliseLocation(visit.checkInPoint);
  if (decision.status !== 'approved' || !checkInPoint) return [];

  const isPinMoved = decision.movePin || (visit.kind === 'recce' && !location);
  return isPinMoved
    ? [{ action: 'site.move_pin', oldValues: { location }, newValues: { location: checkInPoint } }]
    : [];
}

function applyTransitions(site: SiteValues, transitions: Transition[]): SiteValues {
  return transitions.reduce<SiteValues>(
    (values, { newValues }) => ({
      recceStatus: newValues.recceStatus ?? values.recceStatus,
      deployStatus: newValues.deployStatus ?? values.deployStatus,
      location: newValues.location ?? values.location,
    }),
    site,
  );
}

export function planVisitDecision(
  site: SiteValues,
  visit: DecidedVisit,
  decision: DecisionInput,
  project: { requiresDesignApproval: boolean },
): ReviewPlan {
  const transitions = [
    ...getDecisionTransitions(visit.kind, decision, project),
    ...getPinTransitions(site, visit, decision),
  ];
  const rejection = decision.status === 'rejected' ? { kind: visit.kind, comment: decision.comment } : null;
  return { site: { ...applyTransitions(site, transitions), rejection }, transitions };
}

export function planReopening(site: SiteValues, comment: string): ReviewPlan {
  const { deployStatus } = site;
  const transitions: Transition[] = [
    { action: 'recce.reopen', oldValues: { recceStatus: 'approved' }, newValues: { recceStatus: 'draft', comment } },
  ];
  if (deployStatus !== 'blocked') {
    transitions.push({ action: 'deploy.block', oldValues: { deployStatus }, newValues: { deployStatus: 'blocked' } });
  }
  return { site: { ...applyTransitions(site, transitions), rejection: { kind: 'recce', comment } }, transitions };
}
