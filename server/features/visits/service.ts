import { randomUUID } from 'node:crypto';

import type { CheckInInput, OutcomeInput, Visit, VisitInput } from '@/domain/api/visits';
import { getVisitFlags } from '@/domain/approvalFlags';
import { diffAuditValues } from '@/domain/auditValues';
import { assertRight, VISIT_RIGHTS } from '@/domain/rights';
import { OUTCOME_LABELS, TARGET_TYPE_LABELS, UNDER_WAY_STATUSES } from '@/domain/statuses';
import {
  assertAssignedForVisit,
  assertStatusAllowsVisit,
  getCheckInDistanceM,
  getStatusAfterCheckIn,
  requireDistanceReason,
  VISIT_STATUS_FIELDS,
} from '@/domain/visits';
import { assertProjectActive, lockOrganisationSite, type SiteRow } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertVisitApproval } from '@/server/features/approvals/creation';
import { insertAuditEntries, insertAuditEntry, type NewAuditEntry } from '@/server/features/audit/writer';
import { notifyMembers } from '@/server/features/notifications/notify';

import { buildEvidence, NO_EVIDENCE } from './evidence';
import { findVisitCoveringCheckIn, getSubmissionReferences, saveVisit } from './queries';

function buildCheckIn(member: Member, site: SiteRow, input: CheckInInput): Visit {
  return {
    id: randomUUID(),
    siteId: site.id,
    kind: input.kind,
    userId: member.userId,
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

function getAuditSubject(site: SiteRow, visit: Visit) {
  return { targetId: visit.id, projectId: site.projectId, siteId: site.id };
}

function buildCheckInEntry(site: SiteRow, visit: Visit): NewAuditEntry {
  const statusField = VISIT_STATUS_FIELDS[visit.kind];
  const change = diffAuditValues(site, { ...site, [statusField]: getStatusAfterCheckIn(site, visit.kind) });
  return {
    ...getAuditSubject(site, visit),
    action: `${visit.kind}.check_in`,
    oldValues: change?.oldValues,
    newValues: { ...change?.newValues, distanceM: visit.distanceM ?? undefined },
  };
}

function buildSubmissionEntry(site: SiteRow, visit: Visit): NewAuditEntry {
  const statusField = VISIT_STATUS_FIELDS[visit.kind];
  return {
    ...getAuditSubject(site, visit),
    action: `${visit.kind}.submit`,
    oldValues: { [statusField]: UNDER_WAY_STATUSES[visit.kind] },
    newValues: { [statusField]: 'submitted' },
  };
}

function buildOutcomeEntry(site: SiteRow, visit: Visit, outcome: OutcomeInput): NewAuditEntry {
  return {
    ...getAuditSubject(site, visit),
    action: 'visit.record_outcome',
    newValues: { outcome: outcome.type, comment: outcome.note },
  };
}

function notifyOfOutcome(
  transaction: Transaction,
  member: Member,
  site: SiteRow,
  visit: Visit,
  outcome: OutcomeInput,
): Promise<void> {
  const visitName = TARGET_TYPE_LABELS[visit.kind].toLowerCase();
  return notifyMembers(
    transaction,
    { right: 'site.assign', exceptUserId: member.userId },
    {
      kind: 'visit_outcome',
      title: `${OUTCOME_LABELS[outcome.type]} · ${site.storeId}`,
      body: `${member.userName} could not complete the ${visitName} at ${site.name}: ${outcome.note}`,
      subjectPath: `/sites/${site.id}`,
      projectId: site.projectId,
      siteId: site.id,
    },
  );
}

export async function createCheckIn(transaction: Transaction, member: Member, input: CheckInInput): Promise<Visit> {
  assertRight(member, VISIT_RIGHTS[input.kind]);
  const { project, site, isInScope } = await lockOrganisationSite(transaction, member, input.siteId);
  const coveringVisit = await findVisitCoveringCheckIn(transaction, member.userId, input);
  if (coveringVisit) return coveringVisit;

  assertAssignedForVisit(member, { ...site, isVisible: isInScope }, input.kind);
  assertProjectActive(project);
  const status = getStatusAfterCheckIn(site, input.kind);

  const visit = buildCheckIn(member, site, input);
  await saveVisit(transaction, { visit, evidence: NO_EVIDENCE, status });
  await insertAuditEntry(transaction, member, buildCheckInEntry(site, visit));
  return visit;
}

export async function submitVisit(transaction: Transaction, member: Member, input: VisitInput): Promise<Visit> {
  const { kind, outcome } = input;
  assertRight(member, VISIT_RIGHTS[kind]);
  const { project, site, isInScope } = await lockOrganisationSite(transaction, member, input.siteId);
  assertAssignedForVisit(member, { ...site, isVisible: isInScope }, kind);
  assertProjectActive(project);
  assertStatusAllowsVisit(site, kind);

  const checkIn = buildCheckIn(member, site, input);
  const distanceReason = requireDistanceReason(checkIn.distanceM, input.distanceReason);
  const references = await getSubmissionReferences(transaction, member, input);
  const evidence = buildEvidence(input, references);

  const visit = {
    ...checkIn,
    id: references.openVisitId ?? checkIn.id,
    distanceReason,
    submittedAt: new Date().toISOString(),
  };
  await saveVisit(transaction, { visit, outcome, evidence, status: outcome ? UNDER_WAY_STATUSES[kind] : 'submitted' });

  // A visit that was sent without its check-in passes through Draft or In progress, and both steps are audited.
  const isCheckInAudited = references.isCheckInStored && site[VISIT_STATUS_FIELDS[kind]] === UNDER_WAY_STATUSES[kind];
  await insertAuditEntries(transaction, member, [
    ...(isCheckInAudited ? [] : [buildCheckInEntry(site, visit)]),
    outcome ? buildOutcomeEntry(site, visit, outcome) : buildSubmissionEntry(site, visit),
  ]);

  if (outcome) {
    await notifyOfOutcome(transaction, member, site, visit, outcome);
    return visit;
  }
  const flags = getVisitFlags(input, visit.distanceM);
  const approvalId = await insertVisitApproval(transaction, member, {
    projectId: project.id,
    siteId: site.id,
    kind,
    visitId: visit.id,
    flags,
  });
  return { ...visit, approvalId };
}
