import type PptxGenJS from 'pptxgenjs';

import { colors, tones, type Tone } from '@/constants/theme';

import { insetBox, type Box } from './geometry';
import { fitText, type FittedText } from './textFit';

export type Slide = PptxGenJS.Slide;

type TextStyle = Pick<PptxGenJS.TextPropsOptions, 'color' | 'bold' | 'align' | 'valign' | 'placeholder'> & {
  /** The size of text that needs no shrinking. */
  fontSize: number;
  minFontSize?: number;
};

export type TableColumn = { heading: string; widthShare: number; align?: 'right' };

type Table = { columns: TableColumn[]; rows: string[][]; rowHeight: number; fontSize: number; hasTotalRow?: boolean };

const CAPTION_STYLE: TextStyle = { fontSize: 10, color: colors.muted };
const CAPTION_HEIGHT = 0.22;

const CELL_PADDING = 0.1;
const HEADING_ROW_STYLE = { bold: true, color: colors.white, fill: { color: colors.primary } };
const TOTAL_ROW_STYLE = { bold: true, color: colors.primary, fill: { color: colors.tint } };
const NO_BORDER: PptxGenJS.BorderProps = { type: 'none' };
const ROW_BORDER: PptxGenJS.BorderProps = { type: 'solid', pt: 0.75, color: colors.divider };

/** Adds an editable text box whose text is shrunk, and then truncated, to fit. */
export function addText(slide: Slide, text: string, box: Box, { minFontSize, ...style }: TextStyle): FittedText {
  const fitted = fitText(text, box, style.fontSize, minFontSize);
  slide.addText(fitted.text, {
    ...box,
    margin: 0,
    valign: 'top',
    color: colors.ink,
    ...style,
    fontSize: fitted.fontSize,
  });
  return fitted;
}

/** Adds a grey caption at the top of `box`, and `value` in the remainder. */
export function addLabelledValue(slide: Slide, label: string, value: string, box: Box, style: TextStyle): FittedText {
  addText(slide, label, { ...box, h: CAPTION_HEIGHT }, CAPTION_STYLE);
  return addText(slide, value, { ...box, y: box.y + CAPTION_HEIGHT, h: box.h - CAPTION_HEIGHT }, style);
}

export function addRectangle(slide: Slide, box: Box, color: string, cornerRadius = 0): void {
  slide.addShape(cornerRadius > 0 ? 'roundRect' : 'rect', { ...box, fill: { color }, rectRadius: cornerRadius });
}

export function addPanel(slide: Slide, box: Box): void {
  addRectangle(slide, box, colors.page, 0.08);
}

export function addBadge(slide: Slide, label: string, box: Box, tone: Tone): void {
  const { background, text } = tones[tone];
  const style = { fontSize: 11, bold: true, color: text, align: 'center', margin: 0 } as const;
  slide.addText(label, { ...box, ...style, shape: 'roundRect', rectRadius: 0.06, fill: { color: background } });
}

/** Adds a table at the top of `box`. Each cell's text is fitted to the fixed row height. */
export function addTable(slide: Slide, table: Table, box: Box): void {
  const { columns, rows, rowHeight } = table;

  function buildRow(texts: string[], style: PptxGenJS.TableCellProps): PptxGenJS.TableRow {
    return columns.map(({ widthShare, align }, index) => {
      const cellBox = insetBox({ ...box, w: box.w * widthShare, h: rowHeight }, CELL_PADDING, 0);
      const { text, fontSize } = fitText(texts[index] ?? '', cellBox, table.fontSize);
      return { text, options: { ...style, align, fontSize, border: [NO_BORDER, NO_BORDER, ROW_BORDER, NO_BORDER] } };
    });
  }

  const headings = columns.map((column) => column.heading);
  const totalRow = table.hasTotalRow ? rows.at(-1) : undefined;
  const bodyRows = rows.map((row) => buildRow(row, row === totalRow ? TOTAL_ROW_STYLE : { color: colors.ink }));
  slide.addTable([buildRow(headings, HEADING_ROW_STYLE), ...bodyRows], {
    ...box,
    h: (rows.length + 1) * rowHeight,
    colW: columns.map((column) => box.w * column.widthShare),
    rowH: rowHeight,
    margin: [0, CELL_PADDING, 0, CELL_PADDING],
    valign: 'middle',
  });
}
