import type PptxGenJS from 'pptxgenjs';

import { colors } from '@/constants/theme';
import { joinDetails } from '@/utils/formatText';

import { addText, type Slide } from './drawing';
import { BODY, SLIDE, type Box } from './geometry';
import { DECK_TITLES } from './labels';
import { fitText } from './textFit';
import type { Deck } from './types';

export const COVER_TITLE_BOX: Box = { x: 0.8, y: 2.75, w: 6.3, h: 2.2 };

const TITLE_BOX: Box = { x: BODY.x, y: 0.58, w: 8.6, h: 0.5 };
const OVERLINE_BOX: Box = { ...TITLE_BOX, y: 0.34, h: 0.26 };
const SUBTITLE_BOX: Box = { ...TITLE_BOX, y: 1.1, h: 0.38 };
const FOOTER_BOX: Box = { x: BODY.x, y: 7.03, w: 11.3, h: 0.3 };
const SLIDE_NUMBER_BOX: Box = { ...FOOTER_BOX, x: BODY.x + BODY.w - 0.8, w: 0.8 };

const SUBTITLE_FONT_SIZE = 12;

type SlideHeader = { overline: string; title: string; subtitle: string };

/** A title placeholder names its slide in the outline and to screen readers. */
function buildTitlePlaceholder(box: Box, valign: PptxGenJS.VAlign) {
  const options = { ...box, name: 'title', type: 'title', align: 'left', valign, margin: 0 } as const;
  return { placeholder: { options, text: '' } };
}

export function defineLayouts(presentation: PptxGenJS, deck: Deck): void {
  presentation.layout = 'LAYOUT_WIDE';
  // The app's Roboto is not installed on most clients' computers.
  presentation.theme = { headFontFace: 'Arial', bodyFontFace: 'Arial' };
  presentation.defineSlideMaster({
    title: 'Cover',
    background: { color: colors.primary },
    objects: [buildTitlePlaceholder(COVER_TITLE_BOX, 'top')],
  });

  const footerText = joinDetails(deck.organisationName, deck.projectName, DECK_TITLES[deck.kind], deck.partLabel);
  const footer = fitText(footerText, FOOTER_BOX, 9);
  const footerStyle = { fontSize: footer.fontSize, color: colors.muted, margin: 0, valign: 'middle' } as const;
  presentation.defineSlideMaster({
    title: 'Content',
    background: { color: colors.white },
    objects: [
      { rect: { ...SLIDE, h: 0.1, fill: { color: colors.primary } } },
      { rect: { x: BODY.x, y: 0, w: 1.2, h: 0.1, fill: { color: colors.brand } } },
      { text: { text: footer.text, options: { ...FOOTER_BOX, ...footerStyle } } },
      buildTitlePlaceholder(TITLE_BOX, 'middle'),
    ],
    slideNumber: { ...SLIDE_NUMBER_BOX, ...footerStyle, align: 'right' },
  });
}

export function addContentSlide(presentation: PptxGenJS, { overline, title, subtitle }: SlideHeader): Slide {
  const slide = presentation.addSlide({ masterName: 'Content' });
  addText(slide, title, TITLE_BOX, { placeholder: 'title', fontSize: 24, bold: true, valign: 'middle' });
  addText(slide, overline, OVERLINE_BOX, { fontSize: 13, bold: true, color: colors.accent });
  if (subtitle) addText(slide, subtitle, SUBTITLE_BOX, { fontSize: SUBTITLE_FONT_SIZE, color: colors.muted });
  return slide;
}

export function isSubtitleTruncated(subtitle: string): boolean {
  return fitText(subtitle, SUBTITLE_BOX, SUBTITLE_FONT_SIZE).isTruncated;
}
