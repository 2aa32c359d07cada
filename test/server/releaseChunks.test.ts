import { expect, test } from 'vitest';

import { releaseChunks } from '@/server/http/releaseChunks';

test('frees a chunk that has its own memory', () => {
  const chunk = Buffer.alloc(1024);

  releaseChunks([chunk]);

  expect(chunk.buffer.byteLength).toBe(0);
});

test('keeps the memory that a chunk shares with another buffer', () => {
  const body = Buffer.alloc(12, 'header, file');

  releaseChunks([body.subarray(8)]);

  expect(body.toString()).toBe('header, file');
});
