import axios, { CanceledError, type AxiosProgressEvent } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { toApiError } from '@/services/api/apiError';
import { sendRequest } from '@/services/api/client';

const UPLOADED_FILE = { id: 'file', fileUrl: '/api/files/file' };
const DEVICE = { apiOrigin: '', files: { appendFilePart: async () => undefined } };

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Simulates a link that reports `progressBySecond` and answers at `responseSecond`, if given. */
function simulateLink(progressBySecond: Record<number, number>, responseSecond?: number): void {
  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const abortRequest = () => reject(new CanceledError());
      config.signal?.addEventListener?.('abort', abortRequest);
      if (config.timeout) setTimeout(abortRequest, config.timeout);
      for (const [second, progress] of Object.entries(progressBySecond)) {
        setTimeout(() => config.onUploadProgress?.({ progress } as AxiosProgressEvent), Number(second) * 1000);
      }
      const response = { status: 200, statusText: 'OK', headers: {}, config, data: UPLOADED_FILE };
      if (responseSecond) setTimeout(() => resolve(response), responseSecond * 1000);
    });
}

/** Resolves to the response or the error of `request`, and the second at which it settled. */
async function settleRequest(request: Promise<unknown>) {
  const result = request.catch(toApiError).then((value) => ({ value, second: Date.now() / 1000 }));
  await vi.advanceTimersByTimeAsync(600_000);
  return result;
}

function uploadPhoto(progressBySecond: Record<number, number>, responseSecond?: number) {
  simulateLink(progressBySecond, responseSecond);
  const file = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };
  return settleRequest(sendRequest(DEVICE, 'uploadPhoto', {}, { headers: {}, file }));
}

test('times out a request after 15 s without a response', async () => {
  simulateLink({});

  const result = await settleRequest(sendRequest(DEVICE, 'getProfile', {}, { headers: {} }));

  expect(result).toMatchObject({ value: { code: 'no_connection' }, second: 15 });
});

test('delivers a photo that takes 30 s but keeps progressing', async () => {
  const result = await uploadPhoto({ 10: 0.3, 20: 0.7, 29: 1 }, 30);

  expect(result).toEqual({ value: UPLOADED_FILE, second: 30 });
});

test('times out an upload after 15 s without progress', async () => {
  const result = await uploadPhoto({ 10: 0.3 });

  expect(result).toMatchObject({ value: { code: 'no_connection' }, second: 25 });
});

test('waits 120 s for the response after the last byte', async () => {
  const result = await uploadPhoto({ 10: 1 });

  expect(result).toMatchObject({ value: { code: 'no_connection' }, second: 130 });
});
