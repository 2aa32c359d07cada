import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createOrderedUuid } from '@/server/orderedUuid';

function createUuidAt(timeMs: number): string {
  vi.setSystemTime(timeMs);
  return createOrderedUuid();
}

afterEach(() => vi.useRealTimers());

test('creates a valid version 7 UUID', () => {
  expect(z.uuidv7().safeParse(createOrderedUuid()).success).toBe(true);
});

test('sorts UUIDs by their creation time', () => {
  const uuids = [0, 15, 16, 65_536, Date.UTC(2027, 0, 1), Date.UTC(2199, 0, 1)].map(createUuidAt);

  expect([...uuids].sort()).toEqual(uuids);
});

test('creates different UUIDs within one millisecond', () => {
  expect(createUuidAt(0)).not.toBe(createUuidAt(0));
});
