import { isToday } from 'date-fns/isToday';

import type { SiteDetail } from '@/domain/api/sites';
import type { VisitKind } from '@/domain/statuses';
import type { StorageOwner } from '@/services/storage/records';

import { readDraft, saveDraft } from './draftStorage';
import { EMPTY_OUTCOME_DRAFT } from './initialDraft';
import { getDraftKey, type VisitDraft } from './visitDraft';

/** Gives the outcome form the check-in of `draft`, unless that check-in belongs to an earlier visit. */
export async function copyCheckInToOutcome(
  owner: StorageOwner,
  site: SiteDetail,
  kind: VisitKind,
  { checkIn, distanceReason }: VisitDraft,
): Promise<void> {
  const isCarriedOver = [site.recce, site.deployment].some((visit) => visit?.checkInAt === checkIn?.checkInAt);
  if (!checkIn || isCarriedOver || !isToday(checkIn.checkInAt)) return;

  const draftKey = getDraftKey({ siteId: site.id, kind, isOutcome: true });
  const outcomeDraft = (await readDraft(owner, draftKey)) ?? EMPTY_OUTCOME_DRAFT;
  await saveDraft(owner, draftKey, { ...outcomeDraft, checkIn, distanceReason });
}

/** An outcome ends the visit. What was typed remains for the next visit, which needs its own check-in. */
export async function clearDraftCheckIn(owner: StorageOwner, siteId: string, kind: VisitKind): Promise<void> {
  const draftKey = getDraftKey({ siteId, kind, isOutcome: false });
  const draft = await readDraft(owner, draftKey);
  if (draft) await saveDraft(owner, draftKey, { ...draft, checkIn: null, distanceReason: '' });
}
