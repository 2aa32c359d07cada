import type PptxGenJS from 'pptxgenjs';

import { formatCoordinates } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { addCompletionSlides } from './completionSlides';
import { addBadge, addLabelledValue, addPanel, type Slide } from './drawing';
import { BODY, insetBox, SIDE_COLUMN, type Box } from './geometry';
import { formatApprovalStatus, formatDeckDate } from './labels';
import { addContentSlide, isSubtitleTruncated } from './layouts';
import { addRecceSlides } from './recceSlides';
import type { Deck, DeckSite } from './types';

const STATUS_BOX: Box = { x: SIDE_COLUMN.x + 0.2, y: 0.42, w: 1.65, h: 0.3 };
const DATE_BOX: Box = { x: STATUS_BOX.x, y: 0.88, w: 1.25, h: 0.48 };
const COORDINATES_BOX: Box = { ...DATE_BOX, x: DATE_BOX.x + 1.4, w: 2 };

function formatAddress({ address, city, region }: DeckSite): string {
  return joinDetails([address, city].filter(Boolean).join(', '), region);
}

function addSiteSlide(presentation: PptxGenJS, deck: Deck, site: DeckSite): Slide {
  const slide = addContentSlide(presentation, {
    overline: site.storeId,
    title: site.name,
    subtitle: formatAddress(site),
  });
  const { checkInAt, checkInPoint } = site.submission;
  const style = { fontSize: 12, bold: true };
  addBadge(slide, formatApprovalStatus(site), STATUS_BOX, site.isApproved ? 'green' : 'amber');
  addLabelledValue(slide, 'Visited', formatDeckDate(deck, checkInAt), DATE_BOX, style);
  addLabelledValue(slide, 'Coordinates', formatCoordinates(site.location ?? checkInPoint), COORDINATES_BOX, style);
  return slide;
}

function addFullText(slide: Slide, label: string, text: string): void {
  addPanel(slide, BODY);
  addLabelledValue(slide, label, text, insetBox(BODY, 0.3), { fontSize: 14 });
}

/** Adds the slides of each element of `site`, and one for each text that was truncated. Returns the slide count. */
export function addSiteSlides(presentation: PptxGenJS, deck: Deck, site: DeckSite): number {
  const addElementSlides = deck.kind === 'recce_deck' ? addRecceSlides : addCompletionSlides;
  let slideCount = 0;

  function addSlide(): Slide {
    slideCount += 1;
    return addSiteSlide(presentation, deck, site);
  }

  for (const element of site.elements) {
    const truncatedNotes = addElementSlides({ deck, site, element, addSlide });
    for (const { label, value } of truncatedNotes) addFullText(addSlide(), joinDetails(label, element.type), value);
  }
  const address = formatAddress(site);
  if (isSubtitleTruncated(address)) addFullText(addSlide(), 'Address', address);
  return slideCount;
}
