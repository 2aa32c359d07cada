import { useState } from 'react';

import { isReportUnfinished } from '@/domain/reports';

import { createListHook, createReadHook } from './readHooks';

const POLLING_INTERVAL_MS = 1000;

const useReportList = createListHook('listReports');

export const useReportSiteCounts = createReadHook('getReportSiteCounts');

/** Lists the user's reports of a project, and polls while one of them is unfinished. */
export function useRecentReports(projectId: string) {
  const [isPolling, setIsPolling] = useState(false);
  const result = useReportList({ id: projectId }, { pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0 });
  const hasUnfinishedReport = result.data?.some(isReportUnfinished) ?? false;
  if (hasUnfinishedReport !== isPolling) setIsPolling(hasUnfinishedReport);
  return result;
}
