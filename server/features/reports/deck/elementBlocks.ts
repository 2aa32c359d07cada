import { colors } from '@/constants/theme';
import type { Photo, SiteElement } from '@/domain/api/visits';
import { formatArea, formatConvertedSize, formatElementSize, getElementArea } from '@/domain/elements';

import { buildImageReference } from './archive';
import { addBadge, type Slide } from './drawing';
import type { Box } from './geometry';
import { arrangePhotos } from './photoLayout';
import type { Deck, DeckSite } from './types';

export type LabelledText = { label: string; value: string };

/** What the slides of one element are drawn from. */
export type ElementContext = {
  deck: Deck;
  site: DeckSite;
  element: SiteElement;
  /** Adds a slide with the site's header. */
  addSlide: () => Slide;
};

export const ELEMENT_TYPE_STYLE = { fontSize: 18, bold: true, color: colors.primary };
export const FACT_STYLE = { fontSize: 14, bold: true };
export const NOTE_STYLE = { fontSize: 12, minFontSize: 10 };

const MISSING_IMAGE = { path: null, aspectRatio: 4 / 3 };

/** "Element 2 of 3", followed by "(continued)" after the element's first slide. */
export function formatElementPosition({ site, element }: ElementContext, slideIndex: number): string {
  const position = `Element ${site.elements.indexOf(element) + 1} of ${site.elements.length}`;
  return slideIndex === 0 ? position : `${position} (continued)`;
}

export function listElementFacts(element: SiteElement): LabelledText[] {
  return [
    { label: 'Size (W × H)', value: formatElementSize(element) },
    { label: element.widthInches === null ? 'In feet' : 'In centimetres', value: formatConvertedSize(element) },
    { label: 'Quantity', value: String(element.qty) },
    { label: 'Area', value: formatArea(getElementArea(element)) },
  ];
}

export function addPhotos(slide: Slide, context: ElementContext, photos: Photo[], area: Box): void {
  const { deck, site, element } = context;
  const images = photos.map((photo) => deck.imagesByPhotoId[photo.id] ?? MISSING_IMAGE);
  for (const { path, box } of arrangePhotos(images, area)) {
    if (path) slide.addImage({ data: buildImageReference(path), ...box, altText: `${element.type} at ${site.name}` });
    else addBadge(slide, 'Photo unavailable', box, 'grey');
  }
}
