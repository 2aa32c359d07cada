import { describeDesign, getDesignTargetLabel } from '@/components/pages/designs/designText';
import { findInstallation } from '@/components/pages/sites/findInstallation';
import type { ApprovalDetail, Evidence } from '@/domain/api/approvals';
import type { CostItem } from '@/domain/api/costs';
import type { Design } from '@/domain/api/designs';
import type { Photo, SiteElement, Submission } from '@/domain/api/visits';
import { isImageArtwork } from '@/domain/designs';
import { formatArea, formatElementSummary, getElementArea } from '@/domain/elements';
import { getDistanceM } from '@/domain/geo';
import { formatDateTime, formatShortDate } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

/** The number of a section's photos that are displayed large, side by side. */
export const LEAD_PHOTO_COUNT = 2;

const IMAGE_FILE_NAME_PATTERN = /\.(jpe?g|png|webp)$/i;

export type EvidencePhoto = {
  fileUrl: string;
  title: string;
  caption: string;
  label: 'Recce' | 'Before' | 'After' | 'Design' | 'Quote';
  takenAt: string;
  warning?: string;
};

export type EvidenceSection = {
  key: string;
  title: string;
  summary: string;
  note: string;
  warning?: string;
  photos: EvidencePhoto[];
};

type PhotoContext = Pick<ApprovalDetail, 'siteLocation' | 'reusedPhotos'>;

function describeDistance(photo: Photo, visit: Submission, { siteLocation }: PhotoContext): string {
  if (visit.distanceM === null) return 'The site had no coordinates';
  if (photo.point && siteLocation) {
    return `Taken ${formatDistance(getDistanceM(siteLocation, photo.point))} from the site`;
  }
  return `Checked in ${formatDistance(visit.distanceM)} from the site`;
}

function describePhotos(
  photos: readonly Photo[],
  { label, element, visit }: { label: EvidencePhoto['label']; element: SiteElement; visit: Submission },
  context: PhotoContext,
): EvidencePhoto[] {
  return photos.map((photo) => {
    const isReused = context.reusedPhotos.some(({ photoId }) => photoId === photo.id);
    const warning = joinDetails(isReused && 'Reused', photo.source === 'gallery' && 'Gallery');
    return {
      fileUrl: photo.fileUrl,
      title: joinDetails(element.type, label, warning),
      caption: `${joinDetails(visit.userName, formatDateTime(photo.takenAt))}\n${describeDistance(photo, visit, context)}`,
      label,
      takenAt: photo.takenAt,
      warning,
    };
  });
}

/** Puts the first photo of each side in the lead positions. */
function pairPhotos(left: EvidencePhoto[], right: EvidencePhoto[]): EvidencePhoto[] {
  return [...left.slice(0, 1), ...right, ...left.slice(1)];
}

function buildRecceSection(element: SiteElement, recce: Submission, context: PhotoContext): EvidenceSection {
  return {
    key: element.id,
    title: element.type,
    summary: formatElementSummary(element),
    note: joinDetails(formatArea(getElementArea(element)), element.notes),
    photos: describePhotos(element.photos, { label: 'Recce', element, visit: recce }, context),
  };
}

function buildDeploymentSection(
  element: SiteElement,
  { recce, deployment }: { recce: Submission; deployment: Submission },
  context: PhotoContext,
): EvidenceSection {
  const installation = findInstallation(deployment, element);
  const { installDate, notInstalledReason, remarks, photos = [] } = installation ?? {};
  return {
    key: element.id,
    title: element.type,
    summary: formatElementSummary(element),
    note: joinDetails(installDate && `Installed ${formatShortDate(installDate)}`, remarks),
    warning: notInstalledReason ? `Not installed: “${notInstalledReason}”` : undefined,
    photos: pairPhotos(
      describePhotos(element.photos, { label: 'Before', element, visit: recce }, context),
      describePhotos(photos, { label: 'After', element, visit: deployment }, context),
    ),
  };
}

function buildDesignSection(
  design: Design,
  { recce, elements }: { recce: Submission; elements: SiteElement[] },
  context: PhotoContext,
): EvidenceSection {
  const title = getDesignTargetLabel(elements, design.elementId);
  const targetElement = elements.find(({ id }) => id === design.elementId);
  const reccePhotos = (targetElement ? [targetElement] : elements).flatMap((element) =>
    describePhotos(element.photos, { label: 'Recce', element, visit: recce }, context),
  );
  const artwork: EvidencePhoto = {
    fileUrl: design.fileUrl,
    title: joinDetails(title, 'Design'),
    caption: describeDesign(design),
    label: 'Design',
    takenAt: design.createdAt,
  };
  return {
    key: design.id,
    title,
    summary: targetElement ? formatElementSummary(targetElement) : '',
    note: joinDetails(`Version ${design.version}`, design.notes),
    photos: pairPhotos(reccePhotos, isImageArtwork(design) ? [artwork] : []),
  };
}

function buildQuoteSections({ id, documentUrl, documentName, createdByName, createdAt }: CostItem): EvidenceSection[] {
  if (!documentUrl || !documentName || !IMAGE_FILE_NAME_PATTERN.test(documentName)) return [];
  const caption = joinDetails(createdByName, formatDateTime(createdAt));
  const photo: EvidencePhoto = {
    fileUrl: documentUrl,
    title: documentName,
    caption,
    label: 'Quote',
    takenAt: createdAt,
  };
  return [{ key: id, title: 'Quote', summary: '', note: '', photos: [photo] }];
}

/** Returns one section for each element of a visit, one for a design, and one for a quote that is an image. */
export function buildEvidenceSections(
  { recce, elements, deployment, design, cost }: Evidence & { cost?: CostItem | null },
  context: PhotoContext,
): EvidenceSection[] {
  if (!recce) return cost ? buildQuoteSections(cost) : [];
  if (design) return [buildDesignSection(design, { recce, elements }, context)];
  if (deployment) return elements.map((element) => buildDeploymentSection(element, { recce, deployment }, context));
  return elements.map((element) => buildRecceSection(element, recce, context));
}
