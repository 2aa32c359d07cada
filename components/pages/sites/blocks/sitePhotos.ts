import type { CaptionedPhoto } from '@/components/common/PhotoViewer';
import { findInstallation } from '@/components/pages/sites/findInstallation';
import type { SiteDetail } from '@/domain/api/sites';
import type { Photo, SiteElement } from '@/domain/api/visits';
import { OUTCOME_LABELS } from '@/domain/statuses';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

export type PhotoGroup = { title: string; photos: CaptionedPhoto[] };

function captionPhotos(photos: Photo[] = [], title: string, userName?: string): CaptionedPhoto[] {
  return photos.map(({ fileUrl, takenAt }) => ({
    fileUrl,
    title,
    caption: joinDetails(userName, formatDateTime(takenAt)),
  }));
}

/** Groups the photos of `elements` by visit, omitting a visit that has none. */
export function groupElementPhotos(site: SiteDetail, elements: SiteElement[]): PhotoGroup[] {
  const reccePhotos = elements.flatMap((element) => captionPhotos(element.photos, element.type, site.recce?.userName));
  const deploymentPhotos = elements.flatMap((element) =>
    captionPhotos(findInstallation(site.deployment, element)?.photos, element.type, site.deployment?.userName),
  );
  const groups = [
    { title: 'Recce', photos: reccePhotos },
    { title: 'Deployment', photos: deploymentPhotos },
  ];
  return groups.filter((group) => group.photos.length > 0);
}

export function groupSitePhotos(site: SiteDetail): PhotoGroup[] {
  const groups = groupElementPhotos(site, site.elements);
  if (!site.outcome || !site.outcomeVisit) return groups;
  const title = OUTCOME_LABELS[site.outcome];
  return [...groups, { title, photos: captionPhotos(site.outcomeVisit.photos, title, site.outcomeVisit.userName) }];
}

export function countPhotos(groups: PhotoGroup[]): number {
  return groups.reduce((count, group) => count + group.photos.length, 0);
}
