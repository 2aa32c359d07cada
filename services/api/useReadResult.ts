import { NavigationContext } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import { use, useCallback, useEffect, useState } from 'react';

import { useCachedCopyReport } from '@/services/connection/hooks';

import { buildClientError, isAccessError, type ApiError } from './apiError';

export type ReadResult<Data> = {
  /** Stays defined during a refresh, and after a failed one unless access was refused. */
  data: Data | undefined;
  error: ApiError | undefined;
  /** A request is in flight and there is no `data` to show yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** A call of `refetch` is in flight. Automatic refreshes do not set it. */
  isRefreshing: boolean;
  refetch: () => Promise<void>;
};

type QueryState = {
  error?: ApiError | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
};

const UNEXPECTED_ERROR = buildClientError('unexpected_error');

function getQueryError({ error, isFetching }: QueryState): ApiError | undefined {
  if (!error) return undefined;
  const apiError = 'status' in error ? error : UNEXPECTED_ERROR;
  return isFetching && !isAccessError(apiError) ? undefined : apiError;
}

/** Converts RTK Query's state to a `ReadResult`, and refetches each time the enclosing screen regains focus. */
export function useReadResult<Data>(
  query: QueryState,
  data: Data | undefined,
  cachedAt: string | null,
): ReadResult<Data> {
  const { isFetching, isUninitialized, refetch: refetchQuery } = query;
  // Undefined outside a screen, for example in the sidebar.
  const navigation = use(NavigationContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useCachedCopyReport(cachedAt);

  useEffect(() => {
    if (isUninitialized) return undefined;
    return navigation?.addListener('focus', () => refetchQuery());
  }, [navigation, isUninitialized, refetchQuery]);

  const refetch = useCallback(async () => {
    if (isUninitialized) return;
    setIsRefreshing(true);
    await refetchQuery();
    setIsRefreshing(false);
  }, [isUninitialized, refetchQuery]);

  const error = getQueryError(query);
  const visibleData = error && isAccessError(error) ? undefined : data;
  return {
    data: visibleData,
    error,
    isLoading: isFetching && visibleData === undefined,
    isFetching,
    isRefreshing,
    refetch,
  };
}
