import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Box } from '@/server/features/reports/deck/geometry';
import { splitIntoParts } from '@/server/features/reports/deck/parts';
import { arrangePhotos } from '@/server/features/reports/deck/photoLayout';
import { fitText } from '@/server/features/reports/deck/textFit';

describe('splitIntoParts', () => {
  test.each([
    { name: 'keeps 100 sites with 600 photos together', photoCounts: Array(100).fill(6), expectedSizes: [100] },
    { name: 'splits after 100 sites', photoCounts: Array(201).fill(1), expectedSizes: [100, 100, 1] },
    { name: 'splits before the 601st photo', photoCounts: [300, 300, 1], expectedSizes: [2, 1] },
    { name: 'gives a site above the photo limit its own part', photoCounts: [1, 700, 1], expectedSizes: [1, 1, 1] },
  ])('$name', ({ photoCounts, expectedSizes }) => {
    const parts = splitIntoParts(photoCounts.map((photoCount, index) => ({ id: String(index), photoCount })));

    expect(parts.map((part) => part.length)).toEqual(expectedSizes);
  });
});

describe('arrangePhotos', () => {
  const AREA: Box = { x: 1, y: 2, w: 8, h: 5 };
  const photoArbitrary = fc.record({ aspectRatio: fc.double({ min: 0.2, max: 5, noNaN: true }) });

  function checkEachPhoto(assertPhoto: (box: Box, aspectRatio: number, otherBoxes: Box[]) => void): void {
    const property = fc.property(fc.array(photoArbitrary, { minLength: 1, maxLength: 6 }), (photos) => {
      const arranged = arrangePhotos(photos, AREA);
      expect(arranged).toHaveLength(photos.length);
      const boxes = arranged.map((photo) => photo.box);
      arranged.forEach(({ box, aspectRatio }, index) => assertPhoto(box, aspectRatio, boxes.toSpliced(index, 1)));
    });
    fc.assert(property, { seed: 1 });
  }

  function getOverlapArea(first: Box, second: Box): number {
    const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
    const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
    return Math.max(width, 0) * Math.max(height, 0);
  }

  test('keeps the proportions of every photo', () => {
    checkEachPhoto((box, aspectRatio) => expect(box.w / box.h).toBeCloseTo(aspectRatio));
  });

  test('keeps every photo inside the area', () => {
    checkEachPhoto((box) => expect(getOverlapArea(box, AREA)).toBeCloseTo(box.w * box.h));
  });

  test('overlaps no photos', () => {
    checkEachPhoto((box, _, otherBoxes) =>
      expect(otherBoxes.filter((other) => getOverlapArea(box, other) > 0)).toEqual([]),
    );
  });
});

describe('fitText', () => {
  const BOX = { w: 3, h: 0.5 };

  test('keeps the size of text that fits', () => {
    expect(fitText('Corner shop', BOX, 24)).toEqual({ text: 'Corner shop', fontSize: 24, isTruncated: false });
  });

  test('shrinks longer text without truncating it', () => {
    const fitted = fitText('Mahalakshmi Wholesale Hardware and Paints Emporium', BOX, 24);

    expect(fitted).toMatchObject({ fontSize: 13, isTruncated: false });
  });

  test('truncates a word that does not fit at the smallest size', () => {
    expect(fitText('W'.repeat(500), BOX, 24).text).toMatch(/^W{50,100}…$/);
  });
});
