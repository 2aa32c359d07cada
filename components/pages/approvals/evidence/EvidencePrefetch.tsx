import { Image } from 'expo-image';
import { useEffect } from 'react';

import { usePhotoSource } from '@/components/common/usePhotoSource';
import { useApproval } from '@/services/api/approvals';

import { buildEvidenceSections, LEAD_PHOTO_COUNT } from './evidenceSections';

/** The number of sections that fit on a screen without scrolling. */
const VISIBLE_SECTION_COUNT = 2;

function PhotoPrefetch({ fileUrl }: { fileUrl: string }) {
  const { uri, headers } = usePhotoSource({ fileUrl }).full ?? {};
  useEffect(() => {
    if (uri) Image.prefetch(uri, { headers });
  }, [uri, headers]);
  return null;
}

/** Renders nothing. Loads an approval and its first photos, so that it opens without a wait. */
export function EvidencePrefetch({ approvalId }: { approvalId: string }) {
  const { data: approval } = useApproval({ id: approvalId });
  if (!approval) return null;

  return buildEvidenceSections(approval, approval)
    .slice(0, VISIBLE_SECTION_COUNT)
    .flatMap((section) => section.photos.slice(0, LEAD_PHOTO_COUNT))
    .map((photo, index) => <PhotoPrefetch key={index} fileUrl={photo.fileUrl} />);
}
