import type { Tone } from '@/constants/theme';
import type { Installation, Photo } from '@/domain/api/visits';
import { formatDate } from '@/utils/formatDate';

import { addBadge, addLabelledValue, addPanel, type Slide } from './drawing';
import {
  addPhotos,
  ELEMENT_TYPE_STYLE,
  FACT_STYLE,
  formatElementPosition,
  listElementFacts,
  NOTE_STYLE,
  type ElementContext,
  type LabelledText,
} from './elementBlocks';
import { BODY, getColumn, insetBox, splitVertically, type Box } from './geometry';
import { splitEvenly } from './photoLayout';

type Side = { label: string; tone: Tone; photos: Photo[] };

const PHOTOS_PER_SIDE = 4;
const TYPE_WIDTH = 3.7;

const [FACT_PANEL, EVIDENCE_BOX] = splitVertically(BODY, 0.76, 0.1);
const [PHOTOS_ABOVE_NOTES_BOX, NOTES_BOX] = splitVertically(EVIDENCE_BOX, EVIDENCE_BOX.h - 0.7, 0.1);

function listNotes({ notInstalledReason, remarks }: Installation): LabelledText[] {
  const notes = [
    { label: 'Reason for not installing', value: notInstalledReason ?? '' },
    { label: 'Remarks', value: remarks },
  ];
  return notes.filter((note) => note.value);
}

function addFactPanel(slide: Slide, context: ElementContext, { installDate }: Installation, slideIndex: number): void {
  const { element } = context;
  const content = insetBox(FACT_PANEL, 0.2, 0.1);
  const typeBox = { ...content, w: TYPE_WIDTH - 0.2 };
  const factRow = { ...content, x: content.x + TYPE_WIDTH, w: content.w - TYPE_WIDTH };
  const facts = [
    ...listElementFacts(element),
    { label: 'Installed', value: installDate ? formatDate(installDate) : 'No' },
  ];

  addPanel(slide, FACT_PANEL);
  addLabelledValue(slide, formatElementPosition(context, slideIndex), element.type, typeBox, ELEMENT_TYPE_STYLE);
  facts.forEach(({ label, value }, index) => {
    addLabelledValue(slide, label, value, getColumn(factRow, index, facts.length), FACT_STYLE);
  });
}

/** A side with fewer photos than there are slides repeats its last one, so that every slide has a comparison. */
function getSlidePhotos(photos: Photo[], slideIndex: number, slideCount: number): Photo[] {
  const slidePhotos = splitEvenly(photos, slideCount)[slideIndex];
  return slidePhotos?.length ? slidePhotos : photos.slice(-1);
}

function addSide(slide: Slide, context: ElementContext, { label, tone, photos }: Side, box: Box): void {
  const [labelBox, photoBox] = splitVertically(box, 0.3, 0);
  addPanel(slide, box);
  addBadge(slide, label, labelBox, tone);
  addPhotos(slide, context, photos, insetBox(photoBox, 0.1));
}

/** Adds an element's recce and deployment photos side by side. Returns the notes that had to be truncated. */
export function addCompletionSlides(context: ElementContext): LabelledText[] {
  const { site, element } = context;
  const installation = site.submission.installations.find(({ elementId }) => elementId === element.id);
  if (!installation) throw new Error(`Visit ${site.submission.id} has no installation of element ${element.id}`);

  const sides: Side[] = [
    { label: 'Before', tone: 'navy', photos: element.photos },
    installation.installDate
      ? { label: 'After', tone: 'green', photos: installation.photos }
      : { label: 'Not installed', tone: 'red', photos: installation.photos },
  ];
  const slideCount = Math.ceil(Math.max(element.photos.length, installation.photos.length) / PHOTOS_PER_SIDE);
  const truncatedNotes: LabelledText[] = [];

  for (let slideIndex = 0; slideIndex < slideCount; slideIndex += 1) {
    const slide = context.addSlide();
    const notes = slideIndex === 0 ? listNotes(installation) : [];
    const photoRow = notes.length > 0 ? PHOTOS_ABOVE_NOTES_BOX : EVIDENCE_BOX;

    addFactPanel(slide, context, installation, slideIndex);
    sides.forEach((side, index) => {
      const photos = getSlidePhotos(side.photos, slideIndex, slideCount);
      addSide(slide, context, { ...side, photos }, getColumn(photoRow, index, sides.length));
    });
    notes.forEach((note, index) => {
      const box = getColumn(NOTES_BOX, index, notes.length);
      if (addLabelledValue(slide, note.label, note.value, box, NOTE_STYLE).isTruncated) truncatedNotes.push(note);
    });
  }
  return truncatedNotes;
}
