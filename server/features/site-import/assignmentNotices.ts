import type { Site } from '@/domain/api/sites';
import type { ProjectRow } from '@/server/access/locks';
import type { Transaction } from '@/server/database/transaction';
import { notifyAssignee, notifyVendor } from '@/server/features/sites/assignment';

import type { SiteChange } from './batches';
import type { PlanningContext } from './planning';

/** Collects an import's assignments, so that each assignee and each vendor gets one notice. */
export function createAssignmentNotices({ member, vendorsByKey }: PlanningContext, project: ProjectRow) {
  const talliesByAssigneeId = new Map<string, { updatedCount: number; firstSite: Site }>();
  const assignedVendorIds = new Set<string>();

  function recordChange({ site, previous }: SiteChange): void {
    if (site.vendorId && site.vendorId !== previous?.vendorId) assignedVendorIds.add(site.vendorId);
    if (!site.assigneeId || site.assigneeId === previous?.assigneeId || site.assigneeId === member.userId) return;
    const tally = talliesByAssigneeId.get(site.assigneeId) ?? { updatedCount: 0, firstSite: site };
    tally.updatedCount += 1;
    talliesByAssigneeId.set(site.assigneeId, tally);
  }

  async function sendNotices(transaction: Transaction): Promise<void> {
    for (const [userId, tally] of talliesByAssigneeId) {
      await notifyAssignee(transaction, member, project, userId, tally);
    }
    for (const vendor of vendorsByKey.values()) {
      if (!assignedVendorIds.has(vendor.id)) continue;
      const userIds = vendor.memberUserIds.filter(
        (userId) => userId !== member.userId && !talliesByAssigneeId.has(userId),
      );
      await notifyVendor(transaction, member, project, vendor, userIds);
    }
  }

  return { recordChange, sendNotices };
}
