import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { OwnMembership, Profile } from '@/domain/api/account';
import type { StorageOwner } from '@/services/storage/records';

export type Account = { user: Profile; memberships: OwnMembership[] };

export type SessionState = {
  status: 'restoring' | 'signed_out' | 'signed_in';
  user: Profile | null;
  memberships: OwnMembership[];
  /** Null until the user has one membership or has chosen among several. */
  orgId: string | null;
  /** Null in the browser, where the session is a cookie. */
  token: string | null;
  /** The server ended the last session, as opposed to the user. */
  hasExpired: boolean;
};

const SIGNED_OUT_STATE: SessionState = {
  status: 'signed_out',
  user: null,
  memberships: [],
  orgId: null,
  token: null,
  hasExpired: false,
};

const initialState: SessionState = { ...SIGNED_OUT_STATE, status: 'restoring' };

function resolveOrgId(memberships: OwnMembership[], chosenOrgId: string | null): string | null {
  const membership = memberships.length === 1 ? memberships[0] : memberships.find(({ orgId }) => orgId === chosenOrgId);
  return membership?.orgId ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(_state, { payload }: PayloadAction<Account & Pick<SessionState, 'orgId' | 'token'>>): SessionState {
      return {
        ...payload,
        status: 'signed_in',
        orgId: resolveOrgId(payload.memberships, payload.orgId),
        hasExpired: false,
      };
    },
    accountRefreshed(state, { payload }: PayloadAction<Account>) {
      if (state.user?.id !== payload.user.id) return;
      // An unchanged account keeps its identity, so a periodic refresh renders nothing.
      state.user = copyWithStructuralSharing(state.user, payload.user);
      state.memberships = copyWithStructuralSharing(state.memberships, payload.memberships);
      state.orgId = resolveOrgId(payload.memberships, state.orgId);
    },
    organisationSelected(state, { payload: orgId }: PayloadAction<string | null>) {
      state.orgId = resolveOrgId(state.memberships, orgId);
    },
    signedOut: () => SIGNED_OUT_STATE,
    sessionExpired: () => ({ ...SIGNED_OUT_STATE, hasExpired: true }),
  },
});

export const { signedIn, accountRefreshed, organisationSelected, signedOut, sessionExpired } = sessionSlice.actions;

type StateWithSession = { session: SessionState };

export function selectMember({ session }: StateWithSession): OwnMembership | null {
  return session.memberships.find(({ orgId }) => orgId === session.orgId) ?? null;
}

export const selectStorageOwner = createSelector(
  [({ session }: StateWithSession) => session.user?.id, ({ session }: StateWithSession) => session.orgId],
  (userId, orgId): StorageOwner | null => (userId && orgId ? { userId, orgId } : null),
);
