import type { Site } from './api/sites';
import type { DeployElementInput, OutcomeInput, RecceElementInput, VisitInput } from './api/visits';
import { createFieldError, DomainError } from './errors';
import { getDistanceM, isDistantCheckIn, MAX_CHECK_IN_DISTANCE_M, type Point } from './geo';
import { hasRight } from './rights';
import { isOwnVendor, type MemberAccess } from './scope';
import {
  CANCELLED_SITE_MESSAGE,
  UNDER_WAY_STATUSES,
  type DeployStatus,
  type ProjectStatus,
  type RecceStatus,
  type VisitKind,
} from './statuses';

type SiteAssignment = Pick<Site, 'assigneeId' | 'vendorId'>;
type SiteProgress = Pick<Site, 'recceStatus' | 'deployStatus' | 'isCancelled'>;

export const VISIT_STATUS_FIELDS = { recce: 'recceStatus', deploy: 'deployStatus' } as const;

export const DISTANCE_REASON_MESSAGE = `Say why you checked in more than ${MAX_CHECK_IN_DISTANCE_M} m from the site`;

const RECCE_STATUS_REFUSALS: Partial<Record<RecceStatus, string>> = {
  submitted: 'The recce has already been submitted and is waiting for approval.',
  approved: 'The recce has already been approved.',
};

const DEPLOY_STATUS_REFUSALS: Partial<Record<DeployStatus, string>> = {
  blocked: 'Deployment is blocked until the recce is approved.',
  submitted: 'The deployment has already been submitted and is waiting for approval.',
  completed: 'The deployment has already been completed.',
};

function isAssignedForVisit(visitor: MemberAccess, site: SiteAssignment, kind: VisitKind): boolean {
  const isUnassigned = site.assigneeId === null && (kind === 'recce' || site.vendorId === null);
  return (
    isUnassigned ||
    site.assigneeId === visitor.userId ||
    isOwnVendor(visitor, site.vendorId) ||
    hasRight(visitor, 'site.assign')
  );
}

function getStatusRefusal(site: SiteProgress, kind: VisitKind): string | null {
  if (site.isCancelled) return CANCELLED_SITE_MESSAGE;
  if (kind === 'recce') return RECCE_STATUS_REFUSALS[site.recceStatus] ?? null;
  if (site.deployStatus === 'blocked' && site.recceStatus === 'approved') {
    return 'Deployment is blocked until a design is approved.';
  }
  return DEPLOY_STATUS_REFUSALS[site.deployStatus] ?? null;
}

/** Explains why a holder of the visit's right cannot make it now. Returns null when they can. */
export function getVisitRefusal(
  visitor: MemberAccess,
  site: SiteAssignment & SiteProgress & { project: { status: ProjectStatus } },
  kind: VisitKind,
): string | null {
  if (site.project.status === 'closed') return 'This project is closed.';
  if (site.project.status === 'draft') return 'This project is a draft. Visits start once it is activated.';
  if (!isAssignedForVisit(visitor, site, kind)) return 'This site is assigned to someone else.';
  return getStatusRefusal(site, kind);
}

/** A site that has left the visitor's scope is refused in the same words, so that queued work fails with its cause. */
export function assertAssignedForVisit(
  visitor: MemberAccess,
  site: SiteAssignment & { isVisible: boolean },
  kind: VisitKind,
): void {
  if (!site.isVisible || !isAssignedForVisit(visitor, site, kind)) {
    throw new DomainError('site_not_assigned', 'This site is no longer assigned to you.');
  }
}

export function assertStatusAllowsVisit(site: SiteProgress, kind: VisitKind): void {
  const refusal = getStatusRefusal(site, kind);
  if (refusal) throw new DomainError('invalid_status', refusal);
}

/** Returns the status after a check-in. One that arrives after a submission is accepted and leaves the status. */
export function getStatusAfterCheckIn(site: SiteProgress, kind: VisitKind): RecceStatus | DeployStatus {
  const status = site[VISIT_STATUS_FIELDS[kind]];
  if (!site.isCancelled && ['submitted', 'approved', 'completed'].includes(status)) return status;
  assertStatusAllowsVisit(site, kind);
  return UNDER_WAY_STATUSES[kind];
}

/** Returns null for a site without coordinates. */
export function getCheckInDistanceM(site: Pick<Site, 'location'>, checkInPoint: Point): number | null {
  return site.location && getDistanceM(site.location, checkInPoint);
}

/** Returns the reason to store, which is null for a check-in that needs none. */
export function requireDistanceReason(distanceM: number | null, distanceReason: string | undefined): string | null {
  if (!isDistantCheckIn(distanceM)) return null;
  if (!distanceReason) throw createFieldError('distanceReason', DISTANCE_REASON_MESSAGE);
  return distanceReason;
}

export function requireOutcome({ outcome, elements = [] }: VisitInput): OutcomeInput {
  if (!outcome || elements.length > 0) throw createFieldError('outcome', 'Send either elements or an outcome');
  return outcome;
}

export function requireRecceElements({ elements = [] }: VisitInput): RecceElementInput[] {
  if (elements.length === 0) throw createFieldError('elements', 'Add at least one element');
  if (elements.every((element) => 'type' in element)) return elements;
  throw createFieldError('elements', 'Each element of a recce needs a type, a size and a quantity');
}

/** Requires exactly one entry for each of `approvedElementIds`. */
export function requireDeployElements(
  { elements = [] }: VisitInput,
  approvedElementIds: readonly string[],
): DeployElementInput[] {
  const deployElements = elements.filter((element) => 'elementId' in element);
  const coveredIds = new Set(deployElements.map((element) => element.elementId));
  if (elements.length !== approvedElementIds.length || !approvedElementIds.every((id) => coveredIds.has(id))) {
    throw createFieldError('elements', 'A deployment must cover every element of the approved recce, once each');
  }
  return deployElements;
}
