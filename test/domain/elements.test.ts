import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatElementSize, getElementArea, toElementSize, toInches } from '@/domain/elements';
import { LIMITS } from '@/domain/limits';

test('10 ft by 3 ft is exactly 30 sq ft', () => {
  const element = { ...toElementSize({ widthInches: 120, heightInches: 36 }), qty: 1 };

  expect(getElementArea(element).toString()).toBe('30');
});

test('the area covers every piece', () => {
  const element = { ...toElementSize({ widthCm: 200, heightCm: 75 }), qty: 3 };

  expect(getElementArea(element, 'sq_m').toString()).toBe('4.5');
});

test.each([
  [{ widthCm: 366, heightCm: 91 }, '366 × 91 cm'],
  [{ widthInches: 144, heightInches: 38.5 }, '12′ 0″ × 3′ 2.5″'],
])('formats %o in the unit that it was typed in', (size, expected) => {
  expect(formatElementSize(toElementSize(size))).toBe(expected);
});

test('whole centimetres convert to inches and back unchanged', () => {
  const property = fc.property(fc.integer({ min: 1, max: LIMITS.elementSideCm }), (widthCm) => {
    expect(toElementSize({ widthInches: toInches(widthCm), heightInches: 1 }).widthCm).toBe(widthCm);
  });

  fc.assert(property, { seed: 1 });
});
