import type { Site, SiteDetail } from '@/domain/api/sites';
import { getReopenRefusal } from '@/domain/approvals';
import { DomainError, requireRecord } from '@/domain/errors';
import { assertRight } from '@/domain/rights';
import { planReopening } from '@/domain/statusTransitions';
import { lockSite } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntries } from '@/server/features/audit/writer';
import { recordDesignChanges } from '@/server/features/designs/queries';
import { notifyMembers } from '@/server/features/notifications/notify';
import { getSiteDetail } from '@/server/features/sites/detail';

import { withdrawApprovals } from './creation';
import { updateReviewedSites } from './decisionQueries';

/** The next recce has new elements, so designs made for this one can no longer be approved. */
async function withdrawPendingDesigns(transaction: Transaction, member: Member, site: SiteDetail): Promise<void> {
  const designIds = site.designs.filter((design) => design.status === 'pending').map((design) => design.id);
  await withdrawApprovals(transaction, member, designIds);
  await recordDesignChanges(transaction, member, designIds, {
    action: 'design.withdraw',
    oldValues: { status: 'pending' },
    newValues: { status: 'withdrawn' },
  });
}

export async function reopenRecce(
  transaction: Transaction,
  member: Member,
  siteId: string,
  reason: string,
): Promise<Site> {
  assertRight(member, 'approve.recce');
  await lockSite(transaction, member, siteId);
  const site = await getSiteDetail(transaction, member, siteId);
  const refusal = getReopenRefusal(site);
  if (refusal) throw new DomainError('invalid_status', refusal);

  const recce = requireRecord(site.recce, 'recce');
  const subject = { projectId: site.projectId, siteId };
  const plan = planReopening(site, reason);
  const auditEntries = plan.transitions.map((transition) => ({ ...subject, ...transition, targetId: recce.id }));
  await updateReviewedSites(transaction, [{ id: siteId, ...plan.site }]);
  await insertAuditEntries(transaction, member, auditEntries);
  await withdrawPendingDesigns(transaction, member, site);
  await notifyMembers(
    transaction,
    { userIds: [recce.userId, site.assigneeId ?? recce.userId] },
    {
      ...subject,
      kind: 'decision',
      title: `Recce reopened · ${site.storeId}`,
      actorId: member.userId,
      body: `reopened the recce for ${site.name}: “${reason}”`,
      subjectPath: `/sites/${siteId}`,
    },
  );
  return getSiteDetail(transaction, member, siteId);
}
