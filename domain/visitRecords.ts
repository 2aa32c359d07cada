import type { Site } from './api/sites';
import type { CheckInInput, OutcomeInput, Visit } from './api/visits';
import type { AuditAction } from './auditActions';
import { type AuditChange, diffAuditValues } from './auditValues';
import { UNDER_WAY_STATUSES } from './statuses';
import { getCheckInDistanceM, getStatusAfterCheckIn, VISIT_STATUS_FIELDS } from './visits';

/** The site as it was before the visit. */
type VisitedSite = Pick<Site, 'id' | 'projectId' | 'location' | 'recceStatus' | 'deployStatus' | 'isCancelled'>;

type VisitAuditEntry = Partial<AuditChange> & {
  action: AuditAction;
  targetId: string;
  projectId: string;
  siteId: string;
};

export function buildCheckIn(id: string, userId: string, site: VisitedSite, input: CheckInInput): Visit {
  return {
    id,
    siteId: site.id,
    kind: input.kind,
    userId,
    clientRef: input.clientRef,
    checkInPoint: input.checkInPoint,
    checkInAt: new Date(input.checkInAt).toISOString(),
    accuracyM: input.accuracyM ?? null,
    isMocked: input.isMocked,
    distanceM: getCheckInDistanceM(site, input.checkInPoint),
    distanceReason: null,
    submittedAt: null,
    approvalId: null,
  };
}

function getAuditSubject(site: VisitedSite, visit: Visit) {
  return { targetId: visit.id, projectId: site.projectId, siteId: site.id };
}

export function buildCheckInEntry(site: VisitedSite, visit: Visit): VisitAuditEntry {
  const statusField = VISIT_STATUS_FIELDS[visit.kind];
  const change = diffAuditValues(site, { ...site, [statusField]: getStatusAfterCheckIn(site, visit.kind) });
  return {
    ...getAuditSubject(site, visit),
    action: `${visit.kind}.check_in`,
    oldValues: change?.oldValues,
    newValues: { ...change?.newValues, distanceM: visit.distanceM ?? undefined },
  };
}

function buildSubmissionEntry(site: VisitedSite, visit: Visit): VisitAuditEntry {
  const statusField = VISIT_STATUS_FIELDS[visit.kind];
  return {
    ...getAuditSubject(site, visit),
    action: `${visit.kind}.submit`,
    oldValues: { [statusField]: UNDER_WAY_STATUSES[visit.kind] },
    newValues: { [statusField]: 'submitted' },
  };
}

function buildOutcomeEntry(site: VisitedSite, visit: Visit, outcome: OutcomeInput): VisitAuditEntry {
  return {
    ...getAuditSubject(site, visit),
    action: 'visit.record_outcome',
    newValues: { outcome: outcome.type, comment: outcome.note },
  };
}

/** A visit that was sent without its check-in passes through Draft or In progress, and both steps are audited. */
export function buildVisitEntries(
  site: VisitedSite,
  visit: Visit,
  { outcome, isCheckInStored }: { outcome?: OutcomeInput; isCheckInStored: boolean },
): VisitAuditEntry[] {
  const entry = outcome ? buildOutcomeEntry(site, visit, outcome) : buildSubmissionEntry(site, visit);
  const isUnderWay = site[VISIT_STATUS_FIELDS[visit.kind]] === UNDER_WAY_STATUSES[visit.kind];
  return isCheckInStored && isUnderWay ? [entry] : [buildCheckInEntry(site, visit), entry];
}
