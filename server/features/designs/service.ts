import type { Design, DesignInput } from '@/domain/api/designs';
import { assertAcceptsDesign, assertArtworkType } from '@/domain/designs';
import { requireRecord } from '@/domain/errors';
import { assertRight } from '@/domain/rights';
import { lockSite } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertApproval } from '@/server/features/approvals/creation';
import { lockUploadedDocument } from '@/server/features/files/queries';
import { getSiteDetail } from '@/server/features/sites/detail';

import { getDesign, insertDesign, recordDesignChanges } from './queries';

export async function submitDesign(
  transaction: Transaction,
  member: Member,
  siteId: string,
  { documentRef, elementId = null, notes }: DesignInput,
): Promise<Design> {
  assertRight(member, 'design.submit');
  await lockSite(transaction, member, siteId);
  const site = await getSiteDetail(transaction, member, siteId);
  assertAcceptsDesign(site, elementId);
  const artwork = await lockUploadedDocument(transaction, member, documentRef);
  assertArtworkType(artwork.contentType);

  const recceVisitId = requireRecord(site.recce, 'recce').id;
  const designId = await insertDesign(transaction, member.userId, {
    siteId,
    recceVisitId,
    elementId,
    fileId: artwork.id,
    notes,
  });
  await insertApproval(transaction, member, {
    projectId: site.projectId,
    siteId,
    targetType: 'design',
    targetId: designId,
  });
  await recordDesignChanges(transaction, member, [designId], {
    action: 'design.submit',
    newValues: { status: 'pending' },
  });
  return getDesign(transaction, designId);
}
