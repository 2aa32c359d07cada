import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  assertCapCoversCommitted,
  type Budget,
  getCapRefusal,
  getRemainingAmount,
  getSpentPercent,
  hasCrossedWarningThreshold,
  isNearCap,
} from '@/domain/cap';

function buildBudget(committedCost: string, costCap = '1000'): Budget {
  return { costCap, committedCost, currency: 'INR' };
}

const amounts = fc.integer({ min: 1, max: 1e14 }).map((paiseCount) => Big(paiseCount).div(100));
const budgets = fc
  .tuple(amounts, amounts)
  .map(([committed, remaining]) => buildBudget(committed.toFixed(), committed.plus(remaining).toFixed()));

test.each([
  ['150', 'Exceeds project cap by 50'],
  ['8100', 'Exceeds project cap by 8000'],
  ['150.25', 'Exceeds project cap by 50.25'],
  ['100.5', 'Exceeds project cap by 0.50'],
])('states the excess of a cost of %s as a plain number', (amount, expectedMessage) => {
  expect(getCapRefusal(buildBudget('900'), amount)).toBe(expectedMessage);
});

test('allows a cost that reaches any cap exactly', () => {
  fc.assert(
    fc.property(budgets, (budget) => {
      expect(getCapRefusal(budget, getRemainingAmount(budget))).toBeNull();
    }),
    { seed: 1 },
  );
});

test('refuses a cost one minor unit past any cap', () => {
  fc.assert(
    fc.property(budgets, (budget) => {
      const amount = Big(getRemainingAmount(budget)).plus('0.01').toFixed();

      expect(getCapRefusal(budget, amount)).toBe('Exceeds project cap by 0.01');
    }),
    { seed: 1 },
  );
});

test('refuses a cap below the committed cost', () => {
  expect(() => assertCapCoversCommitted(buildBudget('900', '899.99'))).toThrow('900 already spent');
});

test.each([
  ['899.99', '900', true],
  ['0', '899.99', false],
  ['900', '950', false],
  ['950', '800', false],
])('spending from %s to %s of 1000 crosses the warning threshold: %s', (previous, current, expected) => {
  expect(hasCrossedWarningThreshold(buildBudget(previous), buildBudget(current))).toBe(expected);
});

test('shows 90% or more exactly when the project is near its cap', () => {
  fc.assert(
    fc.property(fc.integer({ min: 89_000, max: 91_000 }), (paiseCount) => {
      const budget = buildBudget(Big(paiseCount).div(100).toFixed());

      expect(getSpentPercent(budget) >= 90).toBe(isNearCap(budget));
    }),
    { seed: 1 },
  );
});
