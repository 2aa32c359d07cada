import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  amountSchema,
  assertCurrencyPrecision,
  createTypedAmountSchema,
  formatPlainAmount,
  getDecimalCount,
  sumAmounts,
} from '@/domain/money';

test.each(['0', '0.00', '-1', '1e3', '1,000', 'NaN', '', '10000000000000'])('refuses the amount "%s"', (amount) => {
  expect(amountSchema.safeParse(amount).success).toBe(false);
});

test.each([
  ['10.005', 'INR', 'INR amounts have at most 2 decimals'],
  ['10.5', 'JPY', 'JPY amounts have no decimals'],
])('refuses the decimals of %s %s', (amount, currency, expectedMessage) => {
  expect(() => assertCurrencyPrecision('amount', amount, currency)).toThrow(expectedMessage);
});

test.each([
  ['', 'INR', 'Enter an amount'],
  ['0', 'INR', 'Enter an amount greater than 0'],
  ['1.000', 'EUR', 'EUR amounts have at most 2 decimals'],
  ['1,5', 'JPY', 'JPY amounts have no decimals'],
  ['2 lakh', 'INR', 'Enter the amount in digits, for example 12500'],
])('explains why the typed text "%s" is not an amount in %s', (text, currency, expectedMessage) => {
  const result = createTypedAmountSchema(currency).safeParse(text);

  expect(result.error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test('sums amounts without floating-point error', () => {
  expect(sumAmounts(['0.1', '0.2', '9999999999999.01'])).toBe('9999999999999.31');
});

test('reads a formatted amount back as the same amount', () => {
  const minorUnitCounts = fc.integer({ min: 1, max: 1e12 });
  fc.assert(
    fc.property(minorUnitCounts, fc.constantFrom('INR', 'JPY', 'KWD'), (minorUnitCount, currency) => {
      const amount = Big(minorUnitCount).div(10 ** getDecimalCount(currency));

      const typedAmount = createTypedAmountSchema(currency).parse(formatPlainAmount(amount, currency));

      expect(typedAmount).toBe(amount.toFixed());
    }),
    { seed: 1 },
  );
});
