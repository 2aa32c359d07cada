import { LIMITS } from '@/domain/limits';

export type PlannedSite = { id: string; photoCount: number };

function hasRoomFor(part: PlannedSite[], site: PlannedSite): boolean {
  const photoCount = part.reduce((total, partSite) => total + partSite.photoCount, site.photoCount);
  return part.length < LIMITS.sitesPerDeck && photoCount <= LIMITS.photosPerDeck;
}

/** Splits `sites` into decks, in order. A site is never split, so one above the photo limit gets its own deck. */
export function splitIntoParts(sites: PlannedSite[]): PlannedSite[][] {
  const parts: PlannedSite[][] = [];
  for (const site of sites) {
    const lastPart = parts.at(-1);
    if (lastPart && hasRoomFor(lastPart, site)) lastPart.push(site);
    else parts.push([site]);
  }
  return parts;
}
