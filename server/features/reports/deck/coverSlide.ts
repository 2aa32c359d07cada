import type PptxGenJS from 'pptxgenjs';

import { colors, tones } from '@/constants/theme';

import { addRectangle, addText, type Slide } from './drawing';
import { getColumn, insetBox, SLIDE, type Box } from './geometry';
import { DECK_TITLES, formatCoverage, formatDeckDate } from './labels';
import { COVER_TITLE_BOX } from './layouts';
import type { Deck } from './types';

const ILLUSTRATION: Box = { ...SLIDE, x: 7.7, w: SLIDE.w - 7.7 };
const SIGN_BOARD: Box = { x: 8.37, y: 1.85, w: 4.3, h: 1.2 };

const SHOPFRONT_SHAPES: Record<string, { box: Box; color: string; cornerRadius?: number }> = {
  background: { box: ILLUSTRATION, color: colors.tint },
  pavement: { box: { ...ILLUSTRATION, y: 5.85, h: SLIDE.h - 5.85 }, color: tones.navy.background },
  wall: { box: { x: 8.57, y: 2.9, w: 3.9, h: 2.95 }, color: colors.white },
  windowFrame: { box: { x: 8.85, y: 3.4, w: 2.05, h: 1.75 }, color: colors.primary, cornerRadius: 0.05 },
  windowPane: { box: { x: 8.94, y: 3.49, w: 1.87, h: 1.57 }, color: colors.mutedInverse },
  doorFrame: { box: { x: 11.12, y: 3.4, w: 1.07, h: 2.45 }, color: colors.primary },
  doorPane: { box: { x: 11.21, y: 3.49, w: 0.89, h: 1.57 }, color: colors.mutedInverse },
  doorHandle: { box: { x: 11.3, y: 4.45, w: 0.06, h: 0.42 }, color: colors.primary, cornerRadius: 0.03 },
  step: { box: { x: 8.37, y: 5.8, w: 4.3, h: 0.1 }, color: colors.primary, cornerRadius: 0.04 },
  signBoard: { box: SIGN_BOARD, color: colors.brand, cornerRadius: 0.1 },
};

/** Draws a shop whose sign board carries the client's name. */
function addShopfront(slide: Slide, client: string): void {
  for (const { box, color, cornerRadius } of Object.values(SHOPFRONT_SHAPES)) {
    addRectangle(slide, box, color, cornerRadius);
  }
  const style = { fontSize: 28, bold: true, color: colors.primary, align: 'center', valign: 'middle' } as const;
  addText(slide, client, insetBox(SIGN_BOARD, 0.2, 0.1), style);
}

export function addCoverSlide(presentation: PptxGenJS, deck: Deck): void {
  const slide = presentation.addSlide({ masterName: 'Cover' });
  const getRow = (y: number, h: number): Box => ({ ...COVER_TITLE_BOX, y, h });
  const strongStyle = { bold: true, color: colors.white };

  addText(slide, deck.projectName, COVER_TITLE_BOX, { ...strongStyle, placeholder: 'title', fontSize: 40 });
  addText(slide, deck.organisationName, getRow(0.7, 0.7), { ...strongStyle, fontSize: 18 });
  addText(slide, DECK_TITLES[deck.kind], getRow(2.25, 0.45), { fontSize: 22, bold: true, color: colors.brand });

  const details = { Date: formatDeckDate(deck, deck.createdAt), Covers: formatCoverage(deck) };
  Object.entries(details).forEach(([label, value], index) => {
    addText(slide, label, getColumn(getRow(5.85, 0.28), index, 2), { fontSize: 12, color: colors.mutedInverse });
    addText(slide, value, getColumn(getRow(6.13, 0.35), index, 2), { ...strongStyle, fontSize: 15 });
  });
  addShopfront(slide, deck.client);
}
