import { approvalFlagSchema, type ApprovalFlag } from './api/approvals';
import type { VisitInput } from './api/visits';
import { isDistantCheckIn } from './geo';

/** A check-in whose position is less accurate than this is flagged. */
export const MAX_ACCURACY_M = 100;

/** Returns the flags that follow from `visit` alone. `reused_photo` depends on stored photos and is added with them. */
export function getVisitFlags(
  { accuracyM, isMocked, elements = [] }: Pick<VisitInput, 'accuracyM' | 'isMocked' | 'elements'>,
  distanceM: number | null,
): ApprovalFlag[] {
  const isRaised: Partial<Record<ApprovalFlag, boolean>> = {
    distant_check_in: isDistantCheckIn(distanceM),
    site_location_missing: distanceM === null,
    low_accuracy: (accuracyM ?? 0) > MAX_ACCURACY_M,
    mock_location: isMocked,
    gallery_photo: elements.some((element) => element.photos.some((photo) => photo.source === 'gallery')),
    element_not_installed: elements.some((element) => 'notInstalledReason' in element),
  };
  return approvalFlagSchema.options.filter((flag) => isRaised[flag]);
}
