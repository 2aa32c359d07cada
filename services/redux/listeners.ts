import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import type { WriteEndpointName } from '@/domain/api';
import { baseApi, invalidateReads } from '@/services/api/baseApi';
import { requestForbidden, writeSucceeded } from '@/services/api/callApi';
import { connectionRestored } from '@/services/connection/slice';
import { refreshSessionInBackground } from '@/services/session/actions';
import { deleteStoredSession, saveStoredSession } from '@/services/session/sessionStorage';
import { selectMember, selectStorageOwner, sessionExpired, signedIn, signedOut } from '@/services/session/slice';

import type { AppDispatch, RootState, StoreServices } from './types';

/** The writes that can change the user's own profile or memberships. */
const ACCOUNT_WRITES: WriteEndpointName[] = [
  'updateProfile',
  'updateOrganisation',
  'updateMembership',
  'updateRole',
  'updateVendor',
  // Adds the project to its creator's projectIds.
  'createProject',
  // These two set lastLocation.
  'createCheckIn',
  'submitVisit',
];

/** Creates the middleware through which the session, the connection, the reads and the outbox react to each other. */
export function createListeners({ device, outbox }: StoreServices) {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  const { onFocus: appForegrounded, onOnline } = baseApi.internalActions;

  startListening({
    matcher: isAnyOf(signedIn, connectionRestored, appForegrounded),
    effect: () => outbox.sender.schedulePass(),
  });

  startListening({
    matcher: isAnyOf(requestForbidden, connectionRestored, appForegrounded),
    effect: (_action, { dispatch }) => void dispatch(refreshSessionInBackground()),
  });

  startListening({
    actionCreator: connectionRestored,
    effect: (_action, { dispatch }) => void dispatch(onOnline()),
  });

  startListening({
    actionCreator: writeSucceeded,
    effect: ({ payload: endpointName }, { dispatch }) => {
      dispatch(invalidateReads());
      if (ACCOUNT_WRITES.includes(endpointName)) dispatch(refreshSessionInBackground());
    },
  });

  // Changed rights or scope make the loaded reads stale. Another user or organisation must not see them at all.
  startListening({
    predicate: (_action, state, previousState) => selectMember(state) !== selectMember(previousState),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const isSameOwner = selectStorageOwner(getState()) === selectStorageOwner(getOriginalState());
      dispatch(isSameOwner ? invalidateReads() : baseApi.util.resetApiState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.session !== previousState.session,
    effect: async (_action, { getState }) => {
      const { user, memberships, orgId } = getState().session;
      if (user) await saveStoredSession({ user, memberships, orgId });
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: async (_action, { getOriginalState }) => {
      const { user } = getOriginalState().session;
      if (!user) return;
      await Promise.all([device.tokenStore.deleteToken(), deleteStoredSession(user.id), device.images.clearCache()]);
    },
  });

  return middleware;
}
