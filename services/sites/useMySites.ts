import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { SiteDetail } from '@/domain/api/sites';
import type { ReadResult } from '@/services/api/readHooks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';

import { useDownloadAgeReport, useLocalSites } from './localSites';
import { syncRequested } from './slice';

/** Reads the member's sites from the device, and syncs them each time the enclosing screen gains focus. */
export function useMySites(): ReadResult<SiteDetail[]> {
  const dispatch = useAppDispatch();
  const sites = useLocalSites();
  const { download, needsSync, isSyncing, error } = useAppSelector((state) => state.mySites);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useDownloadAgeReport(download !== null);
  useFocusEffect(useCallback(() => void dispatch(syncRequested()), [dispatch]));

  const refetch = useCallback(async () => {
    dispatch(syncRequested());
    setIsRefreshing(true);
  }, [dispatch]);

  const isFetching = needsSync || isSyncing;
  if (isRefreshing && !isFetching) setIsRefreshing(false);

  const data = download || sites.length > 0 ? sites : undefined;
  const isLoading = isFetching && !data;
  return { data, error: isLoading ? undefined : (error ?? undefined), isLoading, isFetching, isRefreshing, refetch };
}
