// PowerPoint applies "shrink text on overflow" only once the text is edited, so font sizes are computed here.
import type { Box } from './geometry';

const POINTS_PER_INCH = 72;
const MIN_FONT_SIZE = 8;

// Lengths in em. They exceed Arial's, which leaves room for the font that a viewer substitutes.
const LINE_HEIGHT = 1.3;
const DEFAULT_CHARACTER_WIDTH = 0.76;
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ .,:;·'′/()ijlI-]/, 0.33],
  [/[frt]/, 0.43],
  [/[mwMW@%]/, 0.97],
  [/[a-z\d]/, 0.61],
  [/\p{Mn}/u, 0],
  [
    /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Tamil}\p{sc=Malayalam}\p{Extended_Pictographic}]/u,
    1.1,
  ],
];

export type FittedText = { text: string; fontSize: number; isTruncated: boolean };

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** Wraps `text` at spaces, and inside a word that is longer than a line. Returns the characters that fit in `box`. */
function getVisibleCharacters(text: string, box: Pick<Box, 'w' | 'h'>, fontSize: number): string[] {
  const lineWidth = (box.w * POINTS_PER_INCH) / fontSize;
  let remainingLineCount = Math.floor((box.h * POINTS_PER_INCH) / (fontSize * LINE_HEIGHT));
  let remainingWidth = 0;
  const visibleCharacters: string[] = [];

  for (const word of text.split(/(?<= )/)) {
    const characters = [...word];
    const wordWidth = characters.reduce((total, character) => total + getCharacterWidth(character), 0);
    if (wordWidth > remainingWidth) remainingWidth = 0;
    for (const character of characters) {
      const width = getCharacterWidth(character);
      if (width > remainingWidth) {
        if (remainingLineCount === 0) return visibleCharacters;
        remainingLineCount -= 1;
        remainingWidth = lineWidth;
      }
      remainingWidth -= width;
      visibleCharacters.push(character);
    }
  }
  return visibleCharacters;
}

/** Finds the largest font size at which `text` fits in `box`. Text that is too long at `minFontSize` is truncated. */
export function fitText(
  text: string,
  box: Pick<Box, 'w' | 'h'>,
  maxFontSize: number,
  minFontSize = MIN_FONT_SIZE,
): FittedText {
  for (let fontSize = maxFontSize; fontSize >= minFontSize; fontSize -= 1) {
    if (getVisibleCharacters(text, box, fontSize).join('') === text) return { text, fontSize, isTruncated: false };
  }
  const visibleText = getVisibleCharacters(text, box, minFontSize).slice(0, -3).join('').trimEnd();
  return { text: `${visibleText}…`, fontSize: minFontSize, isTruncated: true };
}
