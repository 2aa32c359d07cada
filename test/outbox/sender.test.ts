import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { Transport } from '@/services/outbox/delivery';
import type { NewOutboxItem } from '@/services/outbox/item';
import { buildConnectionError, buildHttpError, buildItem, startOutbox, USER_ID } from '@/test/support/outboxHarness';

const ONE_HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startOutboxWith(...items: NewOutboxItem[]) {
  const uploadFile = vi.fn<Transport['uploadFile']>();
  const sendRequest = vi.fn<Transport['sendRequest']>();
  const { queue, sender } = startOutbox({ uploadFile, sendRequest });
  for (const item of items) await queue.putItem(item);
  return {
    queue,
    sender,
    uploadFile,
    sendRequest,
    listItems: () => queue.listItems(USER_ID),
    listAttemptedRefs: () => sendRequest.mock.calls.map(([item]) => item.clientRef),
  };
}

test('sends items oldest first', async () => {
  const outbox = await startOutboxWith(buildItem('c'), buildItem('a'), buildItem('b'));

  await outbox.sender.schedulePass();

  expect(outbox.listAttemptedRefs()).toEqual(['c', 'a', 'b']);
});

test('sends an item once when several passes are scheduled', async () => {
  const outbox = await startOutboxWith(buildItem('recce'));

  await Promise.all([outbox.sender.schedulePass(), outbox.sender.schedulePass(), outbox.sender.schedulePass()]);

  expect(outbox.listAttemptedRefs()).toEqual(['recce']);
});

test.each([
  ['a lost connection', buildConnectionError()] as const,
  ...[401, 429, 502, 503, 504].map((status) => [`status ${status}`, buildHttpError(status)] as const),
])('keeps an item queued through an hour of %s', async (_label, error) => {
  const outbox = await startOutboxWith(buildItem('recce'));
  outbox.sendRequest.mockRejectedValue(error);

  await outbox.sender.schedulePass();
  await vi.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(await outbox.listItems()).toMatchObject([{ clientRef: 'recce', error: null }]);
});

test('doubles the retry delay up to one minute', async () => {
  const outbox = await startOutboxWith(buildItem('recce'));
  const attemptSeconds: number[] = [];
  vi.setSystemTime(0);
  outbox.sendRequest.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw buildConnectionError();
  });

  await outbox.sender.schedulePass();
  await vi.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('fails an item after five 500s in a row', async () => {
  const outbox = await startOutboxWith(buildItem('recce'));
  outbox.sendRequest.mockRejectedValue(buildHttpError(500));

  await outbox.sender.schedulePass();
  await vi.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(outbox.sendRequest).toHaveBeenCalledTimes(5);
  expect(await outbox.listItems()).toMatchObject([{ error: { status: 500 } }]);
});

test('counts 500s again from zero after another response', async () => {
  const outbox = await startOutboxWith(buildItem('recce'));
  for (const status of [500, 500, 500, 500, 503, 500]) outbox.sendRequest.mockRejectedValueOnce(buildHttpError(status));

  await outbox.sender.schedulePass();
  await vi.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(await outbox.listItems()).toEqual([]);
});

test('retries an item after the read of its file is aborted', async () => {
  const outbox = await startOutboxWith(buildItem('recce', { photoCount: 1 }));
  outbox.uploadFile.mockRejectedValueOnce(new TypeError('Failed to fetch'));

  await outbox.sender.schedulePass();
  await vi.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(outbox.listAttemptedRefs()).toEqual(['recce']);
});

test('holds back only the later items of the site whose item failed', async () => {
  const outbox = await startOutboxWith(
    buildItem('recce', { siteId: 'first site' }),
    buildItem('comment', { siteId: 'first site' }),
    buildItem('other recce', { siteId: 'second site' }),
  );
  outbox.sendRequest.mockRejectedValueOnce(buildHttpError(409));

  await outbox.sender.schedulePass();

  expect(outbox.listAttemptedRefs()).toEqual(['recce', 'other recce']);
});

test('holds back a new site while the creation of its project has failed', async () => {
  const outbox = await startOutboxWith(buildItem('project'), { ...buildItem('site'), request: { id: 'project' } });
  outbox.sendRequest.mockRejectedValueOnce(buildHttpError(400));

  await outbox.sender.schedulePass();

  expect(outbox.listAttemptedRefs()).toEqual(['project']);
});

test('sends a corrected item before the items that waited for it', async () => {
  const outbox = await startOutboxWith(buildItem('site'), buildItem('recce', { siteId: 'site' }));
  outbox.sendRequest.mockRejectedValueOnce(buildHttpError(409));
  await outbox.sender.schedulePass();

  await outbox.queue.putItem(buildItem('site'));
  await outbox.sender.schedulePass();

  expect(outbox.listAttemptedRefs()).toEqual(['site', 'site', 'recce']);
});

test('uploads the files a second time, and no more, on photo_missing', async () => {
  const outbox = await startOutboxWith(buildItem('recce', { photoCount: 2 }));
  outbox.sendRequest.mockRejectedValue(buildHttpError(409, 'photo_missing'));

  await outbox.sender.schedulePass();

  expect(outbox.uploadFile).toHaveBeenCalledTimes(4);
  expect(await outbox.listItems()).toMatchObject([{ error: { code: 'photo_missing' } }]);
});
