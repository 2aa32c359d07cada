import { expect, test } from 'vitest';

import type { Rate } from '@/domain/api/rates';
import { toElementSize } from '@/domain/elements';
import { buildForecast, estimateSite } from '@/domain/estimates';

const board = {
  id: 'board',
  type: 'Glow sign board',
  qty: 2,
  ...toElementSize({ widthInches: 120, heightInches: 36 }),
};
const vinyl = { id: 'vinyl', type: 'Vinyl', qty: 3, ...toElementSize({ widthCm: 200, heightCm: 50 }) };
const boardRate: Rate = { type: 'Glow sign board', unit: 'sq_ft', rate: '300' };

test('prices 10 ft × 3 ft, quantity 2, at 300 per sq ft as exactly 18000', () => {
  expect(estimateSite([board], [boardRate], 'INR').totalAmount).toBe('18000');
});

test.each([
  ['sq_m', '300'],
  ['sq_ft', '3229.17'],
] as const)('prices a size in centimetres per %s', (unit, expectedAmount) => {
  expect(estimateSite([vinyl], [{ type: 'Vinyl', unit, rate: '100' }], 'INR').totalAmount).toBe(expectedAmount);
});

test('prices per piece whatever the size', () => {
  expect(estimateSite([board], [{ ...boardRate, unit: 'piece' }], 'INR').totalAmount).toBe('600');
});

test('matches an element type in any case', () => {
  expect(estimateSite([{ ...board, type: 'GLOW  SIGN BOARD' }], [boardRate], 'INR').totalAmount).toBe('18000');
});

test('has no total while a rate is missing', () => {
  const estimate = estimateSite([board, vinyl], [boardRate], 'INR');

  expect(estimate).toMatchObject({ lines: [{ amount: '18000' }, { amount: null }], totalAmount: null });
});

test('forecasts the average estimate for each remaining site', () => {
  const standees = { type: 'Standee', areaSqCm: 0, qty: 3, unit: 'piece', rate: '1000' } as const;

  const { amounts } = buildForecast([{ ...standees, isSiteFullyRated: true, siteCount: 2 }], 10);

  expect(amounts).toEqual({ estimated: '3000', averagePerSite: '1500', forecast: '15000' });
});

test('has no forecast without an estimate', () => {
  expect(buildForecast([], 10).amounts).toBeNull();
});
