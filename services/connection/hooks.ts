import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useId } from 'react';

import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';

import { cachedCopyHidden, cachedCopyShown } from './slice';

/** False when the device reports no connection, or the last request got no response. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

/** Returns when the oldest cached copy on the enclosing screen was stored, or null if the screen shows none. */
export function useCachedAt(): string | null {
  const routeKey = use(NavigationRouteContext)?.key;
  return useAppSelector((state) => {
    const copies = state.connection.cachedCopies.filter((copy) => copy.routeKey === routeKey);
    return copies.map((copy) => copy.cachedAt).sort()[0] ?? null;
  });
}

/** Tells `useCachedAt` that the enclosing screen shows a copy stored at `cachedAt`. */
export function useCachedCopyReport(cachedAt: string | null): void {
  const dispatch = useAppDispatch();
  const readId = useId();
  const routeKey = use(NavigationRouteContext)?.key;

  useEffect(() => {
    if (cachedAt === null) return undefined;
    dispatch(cachedCopyShown({ readId, routeKey, cachedAt }));
    return () => {
      dispatch(cachedCopyHidden(readId));
    };
  }, [dispatch, readId, routeKey, cachedAt]);
}
