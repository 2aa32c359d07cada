import type { Design } from './api/designs';
import type { Site, SiteDetail } from './api/sites';
import { ARTWORK_CONTENT_TYPES } from './contentTypes';
import { createFieldError, DomainError } from './errors';
import { CANCELLED_SITE_MESSAGE } from './statuses';

export const PENDING_DESIGN_MESSAGE = 'The previous version is still waiting for approval.';

export function assertArtworkType(contentType: string): void {
  if (!ARTWORK_CONTENT_TYPES.includes(contentType)) {
    throw createFieldError('documentRef', 'Choose a JPEG, PNG or WebP image, or a PDF', 'unsupported_file_type');
  }
}

export function isImageArtwork({ contentType }: Pick<Design, 'contentType'>): boolean {
  return contentType.startsWith('image/');
}

/** Keeps the latest version for each element and for the whole site. `designs` is ordered newest first. */
export function getLatestDesigns(designs: readonly Design[]): Design[] {
  return designs.filter((design) => designs.find((other) => other.elementId === design.elementId) === design);
}

/** Returns the latest approved design for `elementId`, or failing that for the whole site. */
export function findApprovedDesign(designs: readonly Design[], elementId: string): Design | undefined {
  const approvedDesigns = designs.filter((design) => design.status === 'approved');
  return (
    approvedDesigns.find((design) => design.elementId === elementId) ??
    approvedDesigns.find((design) => design.elementId === null)
  );
}

/** Explains why `site` accepts no design now. Returns null when it does. */
export function getDesignRefusal(site: Pick<Site, 'recceStatus' | 'deployStatus' | 'isCancelled'>): string | null {
  if (site.isCancelled) return CANCELLED_SITE_MESSAGE;
  if (site.recceStatus !== 'approved') return 'A design can be uploaded once the recce is approved.';
  if (site.deployStatus === 'completed') return 'The deployment has already been completed.';
  return null;
}

/** `elementId` is null for a design that covers the whole site. */
export function assertAcceptsDesign(site: SiteDetail, elementId: string | null): void {
  const refusal = getDesignRefusal(site);
  if (refusal) throw new DomainError('invalid_status', refusal);
  if (elementId !== null && !site.elements.some((element) => element.id === elementId)) {
    throw createFieldError('elementId', 'Choose an element of the approved recce');
  }
  if (hasPendingDesign(site.designs, elementId)) {
    throw new DomainError('invalid_status', PENDING_DESIGN_MESSAGE);
  }
}

export function hasPendingDesign(designs: readonly Design[], elementId: string | null): boolean {
  return designs.some((design) => design.elementId === elementId && design.status === 'pending');
}
