import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseTypedNumber } from '@/domain/typedNumbers';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const hundredths = fc.oneof(
  fc.nat(1e4),
  fc.nat(1e8),
  fc.nat(1e4).map((count) => count * 100),
  fc.integer({ min: 0, max: 1e14 }),
);

test.each([
  ['100000', '100000'],
  ['1,00,000', '100000'],
  ['100,000', '100000'],
  ['100 000', '100000'],
  ['12,50,000.75', '1250000.75'],
  [' 42 ', '42'],
  ['.5', '0.5'],
  ['7.', '7'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each([
  ['1,5', '1.5'],
  ['1250,75', '1250.75'],
  [',5', '0.5'],
])('reads the decimal comma in "%s"', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['1.000', '1.000.000', '1.000,50', '1,0000', '1,00,00', '0,500', '1 5', '1e3', '-5', '₹5', '.', ','])(
  'refuses "%s"',
  (text) => {
    expect(parseTypedNumber(text)).toBeNull();
  },
);

test('refuses "1,500" where three decimals are allowed', () => {
  expect(parseTypedNumber('1,500', 3)).toBeNull();
});

test.each(['en-IN', 'en-US', 'fr-FR'])('reads every number as %s writes it', (locale) => {
  const { format } = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(hundredths, (count) => {
      expect(parseTypedNumber(format(count / 100))).toBe(String(count / 100));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['de-DE', 'de-CH', 'pt-BR'])('never reads a number as %s writes it as another number', (locale) => {
  const { format } = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(hundredths, (count) => {
      expect([String(count / 100), null]).toContain(parseTypedNumber(format(count / 100)));
    }),
    PROPERTY_OPTIONS,
  );
});
