import { LIMITS } from '@/domain/limits';
import { callApi } from '@/services/api/callApi';
import { sendRequest } from '@/services/api/client';
import { discardItem } from '@/services/outbox/actions';
import type { AppThunk } from '@/services/redux/types';
import { buildKey, deleteRecords, listKeys } from '@/services/storage/records';
import { deleteUserDrafts } from '@/services/visits/draftStorage';

import { buildAuthHeaders } from './authHeaders';
import { deletePendingRevocation, savePendingRevocation, sendPendingRevocation } from './revocation';
import { readStoredSession, type StoredSession } from './sessionStorage';
import { accountRefreshed, signedIn, signedOut } from './slice';

const MEMBERSHIPS_REQUEST = { query: { limit: LIMITS.pageSize } };

// The queue is loaded first, so that the first screen can show a queued site or reopen a failed item.
function startSession(session: StoredSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, outbox }) => {
    const token = await device.tokenStore.getToken();
    await outbox.queue.listItems(session.user.id);
    dispatch(token || device.tokenStore.usesCookie ? signedIn({ ...session, token }) : signedOut());
  };
}

/** Reloads the user and their memberships. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [user, memberships] = await Promise.all([
      dispatch(callApi('getProfile', {})),
      dispatch(callApi('listOwnMemberships', MEMBERSHIPS_REQUEST)),
    ]);
    dispatch(accountRefreshed({ user, memberships: memberships.items }));
  };
}

/** Like `refreshSession`, but a failure only leaves the current account in place. Also completes an offline sign-out. */
export function refreshSessionInBackground(): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { device }) =>
    Promise.allSettled([dispatch(refreshSession()), sendPendingRevocation(device)]);
}

/** Resumes the stored session without waiting for the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const session = await readStoredSession();
      if (session) await dispatch(startSession(session));
      else dispatch(signedOut());
    } catch (error) {
      console.warn('Failed to read the stored session', error);
      dispatch(signedOut());
    }
    await dispatch(refreshSessionInBackground());
  };
}

export function requestCode(email: string): AppThunk<Promise<void>> {
  return callApi('requestCode', { body: { email } });
}

export function verifyCode(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const { token } = await dispatch(callApi('verifyCode', { body: { email, code } }));
    // The response has replaced the cookie.
    await deletePendingRevocation();
    const options = { headers: buildAuthHeaders({ token }) };
    const [user, memberships] = await Promise.all([
      sendRequest(device, 'getProfile', {}, options),
      sendRequest(device, 'listOwnMemberships', MEMBERSHIPS_REQUEST, options),
    ]);
    await device.tokenStore.saveToken(token);
    await dispatch(startSession({ user, memberships: memberships.items, orgId: null }));
  };
}

/** Signs out at once, with or without the server. A browser's cookie is revoked when the server can next be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { user } = getState().session;
    const revocation = dispatch(callApi('signOut', { body: {} })).then(deletePendingRevocation);
    dispatch(signedOut());
    await Promise.allSettled([revocation, user && device.tokenStore.usesCookie && savePendingRevocation(user.id)]);
  };
}

/** Deletes what signing out keeps for `userId`: outbox items, drafts, their files, and preferences. */
export function deleteUserData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, outbox }) => {
    for (const item of await outbox.queue.listItems(userId)) await dispatch(discardItem(item));
    const draftFiles = await deleteUserDrafts(userId);
    await Promise.allSettled(draftFiles.map(device.files.deleteFile));
    await deleteRecords(await listKeys(buildKey('user', userId)));
  };
}
