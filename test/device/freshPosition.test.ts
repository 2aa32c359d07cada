import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getFreshPosition, POSITION_TIMEOUT_MS } from '@/services/device/freshPosition';
import type { LocationService, Position } from '@/services/device/types';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function buildFix({ accuracyM = 10, ageMs = 0 } = {}): Position {
  return { point: { latitude: 19, longitude: 72 }, accuracyM, isMocked: false, timestampMs: Date.now() - ageMs };
}

/** Requests a position from a receiver that reports `fixes` and then nothing more. */
async function requestPosition(fixes: Position[], stopWatching = vi.fn()) {
  const location: LocationService = {
    requestPermission: async () => 'granted',
    hasServicesEnabled: async () => true,
    getLastPosition: async () => null,
    async watchPosition(onPosition) {
      fixes.forEach(onPosition);
      return stopWatching;
    },
  };
  const result = getFreshPosition(location);
  await vi.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  return result;
}

test('skips a ten-minute-old fix for the fresh one that follows', async () => {
  const freshFix = buildFix();

  expect(await requestPosition([buildFix({ ageMs: 600_000 }), freshFix])).toEqual({ position: freshFix });
});

test('times out when the only fix is ten minutes old', async () => {
  expect(await requestPosition([buildFix({ ageMs: 600_000 })])).toEqual({ failure: 'timeout' });
});

test("accepts the second fix when the phone's clock is five minutes fast", async () => {
  const secondFix = buildFix({ ageMs: 300_000 });

  expect(await requestPosition([buildFix({ ageMs: 301_000 }), secondFix])).toEqual({ position: secondFix });
});

test("skips a cached fix when the phone's clock is an hour slow", async () => {
  expect(await requestPosition([buildFix({ ageMs: 600_000 - 3_600_000 })])).toEqual({ failure: 'timeout' });
});

test('returns the most accurate of several coarse fixes', async () => {
  const fixes = [900, 150, 400].map((accuracyM) => buildFix({ accuracyM }));

  expect(await requestPosition(fixes)).toMatchObject({ position: { accuracyM: 150 } });
});

test('stops watching after a timeout', async () => {
  const stopWatching = vi.fn();

  await requestPosition([], stopWatching);

  expect(stopWatching).toHaveBeenCalledOnce();
});
