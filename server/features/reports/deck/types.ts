import type { DeckKind } from '@/domain/api/reports';
import type { SiteDetail } from '@/domain/api/sites';
import type { Submission } from '@/domain/api/visits';

export type DeckSite = Pick<
  SiteDetail,
  'storeId' | 'name' | 'address' | 'city' | 'region' | 'location' | 'elements'
> & {
  /** The recce in a recce deck, and the deployment in a completion deck. */
  submission: Submission;
  isApproved: boolean;
};

/** An upright, resized JPEG on disk. `aspectRatio` is its width divided by its height. */
export type DeckImage = { path: string; aspectRatio: number };

/** The content of one PPTX file. */
export type Deck = {
  kind: DeckKind;
  organisationName: string;
  projectName: string;
  client: string;
  createdAt: string;
  timeZone: string;
  /** For example "Part 2 of 5". Null when the report has one file. */
  partLabel: string | null;
  /** The number of sites in all parts. */
  totalSiteCount: number;
  sites: DeckSite[];
  /** Has no entry for a photo that is missing or cannot be decoded. */
  imagesByPhotoId: Record<string, DeckImage>;
};
