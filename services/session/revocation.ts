import { z } from 'zod';

import { isTransientError, toApiError } from '@/services/api/apiError';
import { sendRequest } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/types';
import { saveDurableRecord } from '@/services/storage/durableRecords';
import { buildKey, deleteRecords, readRecord } from '@/services/storage/records';

import { buildAuthHeaders } from './authHeaders';

// Only the server can delete an HttpOnly cookie. This record names the user who has signed out of the browser while
// their cookie may still be valid.
const PENDING_REVOCATION_KEY = buildKey('session', 'revocation');

export function savePendingRevocation(userId: string): Promise<void> {
  return saveDurableRecord(PENDING_REVOCATION_KEY, userId);
}

export function deletePendingRevocation(): Promise<void> {
  return deleteRecords([PENDING_REVOCATION_KEY]);
}

/** Keeps the record if the server cannot be reached. X-User-Id keeps it from revoking another user's cookie. */
export async function sendPendingRevocation(device: DeviceServices): Promise<void> {
  const userId = await readRecord(PENDING_REVOCATION_KEY, z.string());
  if (!userId) return;
  try {
    await sendRequest(device, 'signOut', { body: {} }, { headers: buildAuthHeaders({ token: null, userId }) });
  } catch (error) {
    if (isTransientError(toApiError(error))) return;
  }
  await deletePendingRevocation();
}
