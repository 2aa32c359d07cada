import { addLabelledValue, addPanel, type Slide } from './drawing';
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
import { BODY, GAP, getColumn, insetBox, SIDE_COLUMN, splitVertically, type Box } from './geometry';
import { splitEvenly } from './photoLayout';

const PHOTOS_PER_SLIDE = 6;
const FACT_ROW_HEIGHT = 0.7;

const PHOTO_PANEL: Box = { ...BODY, w: SIDE_COLUMN.x - GAP - BODY.x };
const [TYPE_BOX, DETAILS_BOX] = splitVertically(insetBox(SIDE_COLUMN, 0.2), 0.8, 0.05);
const [FACTS_BOX, NOTES_BOX] = splitVertically(DETAILS_BOX, 2 * FACT_ROW_HEIGHT, 0);

function addFactGrid(slide: Slide, facts: LabelledText[]): void {
  facts.forEach(({ label, value }, index) => {
    const row = { ...FACTS_BOX, y: FACTS_BOX.y + Math.floor(index / 2) * FACT_ROW_HEIGHT, h: 0.55 };
    addLabelledValue(slide, label, value, getColumn(row, index % 2, 2), FACT_STYLE);
  });
}

/** Adds an element's photos beside its measurements. Returns the notes that had to be truncated. */
export function addRecceSlides(context: ElementContext): LabelledText[] {
  const { element } = context;
  const photoGroups = splitEvenly(element.photos, Math.ceil(element.photos.length / PHOTOS_PER_SLIDE));
  const truncatedNotes: LabelledText[] = [];

  photoGroups.forEach((photos, slideIndex) => {
    const slide = context.addSlide();
    addPanel(slide, SIDE_COLUMN);
    addLabelledValue(slide, formatElementPosition(context, slideIndex), element.type, TYPE_BOX, ELEMENT_TYPE_STYLE);
    addFactGrid(slide, listElementFacts(element));
    if (element.notes && slideIndex === 0) {
      const { isTruncated } = addLabelledValue(slide, 'Notes', element.notes, NOTES_BOX, NOTE_STYLE);
      if (isTruncated) truncatedNotes.push({ label: 'Notes', value: element.notes });
    }
    addPanel(slide, PHOTO_PANEL);
    addPhotos(slide, context, photos, insetBox(PHOTO_PANEL, 0.1));
  });
  return truncatedNotes;
}
