import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { OwnMembership, Profile } from '@/domain/api/account';
import { hasAnyRight, type Right } from '@/domain/rights';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import type { RootState } from '@/services/redux/types';
import type { StorageOwner } from '@/services/storage/records';

import { deleteUserData, refreshSession, requestCode, signOut, verifyCode } from './actions';
import { buildAuthHeaders } from './authHeaders';
import { organisationSelected, selectMember, selectStorageOwner, type SessionState } from './slice';

function useRequiredSelector<Value>(valueName: string, selector: (state: RootState) => Value | null): Value {
  // Keeps the last value after sign-out, because a sheet in a portal renders once more before it unmounts.
  const value = useAppSelector(selector, (previous, next) => next === null || next === previous);
  if (value === null) throw new Error(`The session has no ${valueName}`);
  return value;
}

export function useSession(): SessionState {
  return useAppSelector((state) => state.session);
}

export function useUser(): Profile {
  return useRequiredSelector('user', (state) => state.session.user);
}

/** Returns the user's membership of the selected organisation. */
export function useMember(): OwnMembership {
  return useRequiredSelector('membership', selectMember);
}

export function useStorageOwner(): StorageOwner {
  return useRequiredSelector('organisation', selectStorageOwner);
}

/** True when the member holds at least one of `rights`. */
export function useHasRight(...rights: Right[]): boolean {
  return hasAnyRight(useMember(), rights);
}

/** Returns the headers with which an image view or a download reads a `fileUrl`. */
export function useAuthHeaders(): Record<string, string> {
  return useAppSelector(
    ({ session }) => buildAuthHeaders({ token: session.token, userId: session.user?.id, orgId: session.orgId }),
    shallowEqual,
  );
}

/** Pass what these functions reject with to `toApiError`. */
export function useSessionActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      requestCode: (email: string) => dispatch(requestCode(email)),
      verifyCode: (email: string, code: string) => dispatch(verifyCode(email, code)),
      selectOrganisation: (orgId: string | null) => void dispatch(organisationSelected(orgId)),
      refreshSession: () => dispatch(refreshSession()),
      signOut: () => dispatch(signOut()),
      deleteUserData: (userId: string) => dispatch(deleteUserData(userId)),
    }),
    [dispatch],
  );
}
