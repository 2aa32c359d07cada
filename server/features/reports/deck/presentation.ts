import escapeHtml from 'escape-html';
import PptxGenJS from 'pptxgenjs';

import { joinDetails } from '@/utils/formatText';

import { writeArchive } from './archive';
import { addCoverSlide } from './coverSlide';
import { DECK_TITLES } from './labels';
import { defineLayouts } from './layouts';
import { addSiteSlides } from './siteSlides';
import { addIndexSlides, addSummarySlide, type IndexEntry } from './summarySlides';
import type { Deck } from './types';

const FIRST_SITE_SLIDE_NUMBER = 3;
// XML forbids most control characters and these two non-characters, and pptxgenjs writes them unchanged.
const SPACES_AND_FORBIDDEN_CHARACTERS = /[ \p{Cc}\uFFFE\uFFFF]+/gu;

/** Makes `text` one paragraph that is valid in XML. */
function cleanText(text: string): string {
  return joinDetails(...text.split('\n').map((line) => line.replace(SPACES_AND_FORBIDDEN_CHARACTERS, ' ').trim()));
}

/** Cleans every string in `deck`, apart from the paths of its images. */
function cleanDeck({ imagesByPhotoId, ...content }: Deck): Deck {
  const json = JSON.stringify(content, (_key, value: unknown) =>
    typeof value === 'string' ? cleanText(value) : value,
  );
  return { ...JSON.parse(json), imagesByPhotoId };
}

function createPresentation(deck: Deck): PptxGenJS {
  const presentation = new PptxGenJS();
  presentation.title = joinDetails(deck.projectName, DECK_TITLES[deck.kind], deck.partLabel);
  presentation.subject = deck.client;
  presentation.author = deck.organisationName;
  // pptxgenjs escapes every document property but this one.
  presentation.company = escapeHtml(deck.organisationName);
  defineLayouts(presentation, deck);
  return presentation;
}

export async function writeDeck(rawDeck: Deck, outputPath: string): Promise<void> {
  const deck = cleanDeck(rawDeck);
  const presentation = createPresentation(deck);
  addCoverSlide(presentation, deck);
  addSummarySlide(presentation, deck);

  const indexEntries: IndexEntry[] = [];
  let slideNumber = FIRST_SITE_SLIDE_NUMBER;
  for (const site of deck.sites) {
    indexEntries.push({ site, slideNumber });
    slideNumber += addSiteSlides(presentation, deck, site);
  }
  if (indexEntries.length > 1) addIndexSlides(presentation, deck, indexEntries);

  const archive = (await presentation.write({ outputType: 'uint8array' })) as Uint8Array;
  writeArchive(archive, outputPath);
}
