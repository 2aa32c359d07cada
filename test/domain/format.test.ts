import { afterEach, expect, test, vi } from 'vitest';

import { formatCalendarDate, formatDate, formatRelativeTime } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatDistance } from '@/utils/formatNumber';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['500.00', 'INR', /^\D*500\D*$/],
  ['50.5', 'INR', /^\D*50\D50\D*$/],
  ['1.005', 'KWD', /^\D*1\D005\D*$/],
])('shows %s %s with all of its currency’s decimals or none', (amount, currency, expectedPattern) => {
  expect(formatMoney(amount, currency)).toMatch(expectedPattern);
});

test.each(['Asia/Kolkata', 'America/New_York'])('shows a calendar date unchanged in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatDate('2027-01-08')).toBe('8 Jan 2027');
});

test('takes a calendar date from the local day rather than the UTC day', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');

  expect(formatCalendarDate('2027-01-07T20:00:00Z')).toBe('2027-01-08');
});

test.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
])('describes an instant %i minutes back as "%s"', (elapsedMinutes, expectedText) => {
  expect(formatRelativeTime(Date.now() - elapsedMinutes * 60_000)).toBe(expectedText);
});

test.each([
  [999.4, '999 m'],
  [999.6, '1 km'],
])('shows %d metres as "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});
