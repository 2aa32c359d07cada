import { useMemo } from 'react';

import { useThumbnailPrefetch } from '@/components/common/usePhotoSource';
import type { SiteDetail } from '@/domain/api/sites';
import { isImageArtwork } from '@/domain/designs';
import { useLocalSites } from '@/services/sites/localSites';

const MAX_THUMBNAIL_COUNT = 300;

function listFormImageUrls(site: SiteDetail): string[] {
  const awaitsDeployment = site.deployStatus === 'pending' || site.deployStatus === 'in_progress';
  if (!awaitsDeployment && !site.rejection) return [];
  const images = [
    ...site.elements.flatMap(({ photos }) => (awaitsDeployment ? photos.slice(0, 1) : photos)),
    ...site.designs.filter((design) => design.status === 'approved' && isImageArtwork(design)),
    ...(site.deployment?.installations.flatMap(({ photos }) => photos) ?? []),
  ];
  return images.map(({ fileUrl }) => fileUrl);
}

/** Renders nothing. Caches the server images that the forms of the user's sites show, so that they appear offline. */
export function VisitThumbnailPrefetch() {
  const sites = useLocalSites();
  useThumbnailPrefetch(useMemo(() => sites.flatMap(listFormImageUrls).slice(0, MAX_THUMBNAIL_COUNT), [sites]));
  return null;
}
