/** A rectangle on a slide, in inches, with the property names that pptxgenjs takes. */
export type Box = { x: number; y: number; w: number; h: number };

export const SLIDE: Box = { x: 0, y: 0, w: 13.333, h: 7.5 };
/** The area between a content slide's header and its footer. */
export const BODY: Box = { x: 0.5, y: 1.55, w: 12.333, h: 5.35 };
/** The right-hand part of `BODY`, under the date and coordinates of a site's header. */
export const SIDE_COLUMN: Box = { ...BODY, x: BODY.x + BODY.w - 3.6, w: 3.6 };
export const GAP = 0.15;

export function insetBox({ x, y, w, h }: Box, horizontalInset: number, verticalInset = horizontalInset): Box {
  return { x: x + horizontalInset, y: y + verticalInset, w: w - 2 * horizontalInset, h: h - 2 * verticalInset };
}

/** Returns the column at `index` when `box` is divided into `count` equal columns. */
export function getColumn(box: Box, index: number, count: number, gap = GAP): Box {
  const width = (box.w - gap * (count - 1)) / count;
  return { ...box, x: box.x + index * (width + gap), w: width };
}

/** Divides `box` into a top part of `topHeight` and the remainder below it. */
export function splitVertically(box: Box, topHeight: number, gap = GAP): [top: Box, bottom: Box] {
  return [
    { ...box, h: topHeight },
    { ...box, y: box.y + topHeight + gap, h: box.h - topHeight - gap },
  ];
}
