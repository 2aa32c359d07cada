import { randomUUID } from 'node:crypto';

import type { CheckInInput, OutcomeInput, Visit, VisitInput } from '@/domain/api/visits';
import { getVisitFlags } from '@/domain/approvalFlags';
import { assertProjectActive } from '@/domain/projectStatus';
import { assertRight, VISIT_RIGHTS } from '@/domain/rights';
import { OUTCOME_LABELS, TARGET_TYPE_LABELS, UNDER_WAY_STATUSES } from '@/domain/statuses';
import { buildEvidence, NO_EVIDENCE } from '@/domain/visitEvidence';
import { buildCheckIn, buildCheckInEntry, buildVisitEntries } from '@/domain/visitRecords';
import {
  assertAssignedForVisit,
  assertStatusAllowsVisit,
  getStatusAfterCheckIn,
  requireDistanceReason,
} from '@/domain/visits';
import { lockOrganisationSite, type SiteRow } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertVisitApproval } from '@/server/features/approvals/creation';
import { notifyMembers } from '@/server/features/notifications/notify';

import { findVisitCoveringCheckIn, lockSubmissionReferences, saveVisit } from './queries';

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
      actorId: member.userId,
      body: `could not complete the ${visitName} at ${site.name}: ${outcome.note}`,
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

  const visit = buildCheckIn(randomUUID(), member.userId, site, input);
  await saveVisit(transaction, member, {
    visit,
    evidence: NO_EVIDENCE,
    status,
    auditEntries: [buildCheckInEntry(site, visit)],
  });
  return visit;
}

export async function submitVisit(transaction: Transaction, member: Member, input: VisitInput): Promise<Visit> {
  const { kind, outcome } = input;
  assertRight(member, VISIT_RIGHTS[kind]);
  const { project, site, isInScope } = await lockOrganisationSite(transaction, member, input.siteId);
  assertAssignedForVisit(member, { ...site, isVisible: isInScope }, kind);
  assertProjectActive(project);
  assertStatusAllowsVisit(site, kind);

  const checkIn = buildCheckIn(randomUUID(), member.userId, site, input);
  const distanceReason = requireDistanceReason(checkIn.distanceM, input.distanceReason);
  const references = await lockSubmissionReferences(transaction, member, input);
  const evidence = buildEvidence(input, references, randomUUID);

  const visit = {
    ...checkIn,
    id: references.openVisitId ?? checkIn.id,
    distanceReason,
    submittedAt: new Date().toISOString(),
  };
  const status = outcome ? UNDER_WAY_STATUSES[kind] : 'submitted';
  const auditEntries = buildVisitEntries(site, visit, { outcome, isCheckInStored: references.isCheckInStored });
  await saveVisit(transaction, member, { visit, outcome, evidence, status, auditEntries });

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
