import { findInstallation } from '@/components/pages/sites/findInstallation';
import type { Approval, ApprovalDetail, ApprovalFlag, ReusedPhoto } from '@/domain/api/approvals';
import type { Photo, Submission } from '@/domain/api/visits';
import { MAX_ACCURACY_M } from '@/domain/approvalFlags';
import { formatDistance, formatQuantity } from '@/utils/formatNumber';

const FLAG_LABELS: Record<Exclude<ApprovalFlag, 'distant_check_in'>, string> = {
  site_location_missing: 'No pin',
  low_accuracy: 'Weak GPS',
  mock_location: 'Mock GPS',
  gallery_photo: 'Gallery',
  reused_photo: 'Reused',
  element_not_installed: 'Not installed',
};

/** The short text of a list row's badge, or null for an unflagged approval. */
export function getFlagBadgeLabel({ flags, distanceM }: Approval): string | null {
  const [flag] = flags;
  if (flag === undefined) return null;
  if (flags.length > 1) return formatQuantity(flags.length, 'flag');
  return flag === 'distant_check_in' ? formatDistance(distanceM ?? 0) : FLAG_LABELS[flag];
}

function listSubmittedPhotos({ deployment, elements }: ApprovalDetail): Photo[] {
  return (deployment?.installations ?? elements).flatMap(({ photos }) => photos);
}

function describeReuseSource({ sourceSite }: ReusedPhoto, siteId: string | null): string {
  if (sourceSite === null) return 'for another site';
  return sourceSite.id === siteId ? 'as this site’s “before”' : `for ${sourceSite.name} (${sourceSite.storeId})`;
}

function listUninstalledElements({ deployment, elements }: ApprovalDetail): string[] {
  return elements.flatMap((element) => {
    const reason = findInstallation(deployment, element)?.notInstalledReason;
    return reason ? [`${element.type}: “${reason}”`] : [];
  });
}

/** `visit` is the submission that `approval` is for. */
export function explainFlag(
  flag: ApprovalFlag,
  approval: ApprovalDetail,
  visit: Submission,
): { title: string; message: string } {
  switch (flag) {
    case 'distant_check_in':
      return {
        title: `Checked in ${formatDistance(visit.distanceM ?? 0)} from the site`,
        message: `“${visit.distanceReason}”`,
      };
    case 'site_location_missing': {
      const setsPin = visit.kind === 'recce' && approval.status === 'pending' && approval.siteLocation === null;
      return {
        title: 'The site had no coordinates',
        message: `The check-in could not be compared with a pin.${setsPin ? ' Approving sets the pin to the check-in point.' : ''}`,
      };
    }
    case 'low_accuracy':
      return {
        title: `Position accurate only to ${formatDistance(visit.accuracyM ?? 0)}`,
        message: `Beyond ${MAX_ACCURACY_M} m, a check-in does not prove that ${visit.userName} was at the store.`,
      };
    case 'mock_location':
      return {
        title: 'The phone reported a mock location',
        message: 'The check-in position was supplied by another app, not by GPS.',
      };
    case 'gallery_photo': {
      const galleryPhotos = listSubmittedPhotos(approval).filter((photo) => photo.source === 'gallery');
      return {
        title: `${formatQuantity(galleryPhotos.length, 'photo')} from the gallery`,
        message: 'A gallery photo may have been taken at another time or place.',
      };
    }
    case 'reused_photo': {
      const sources = new Set(approval.reusedPhotos.map((photo) => describeReuseSource(photo, approval.siteId)));
      return {
        title: `${formatQuantity(approval.reusedPhotos.length, 'photo')} used before`,
        message: `The same image was already submitted ${[...sources].join(' and ')}.`,
      };
    }
    case 'element_not_installed': {
      const lines = listUninstalledElements(approval);
      return { title: `${formatQuantity(lines.length, 'element')} not installed`, message: lines.join('\n') };
    }
  }
}
