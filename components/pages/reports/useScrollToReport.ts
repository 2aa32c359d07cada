import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { Report } from '@/domain/api/reports';

/** Returns the ref of a list that scrolls to the report `reportId`, which a small phone would otherwise hide. */
export function useScrollToReport(reports: Report[] | undefined, reportId: string | undefined) {
  const listRef = useRef<FlashListRef<Report>>(null);
  const index = reports?.findIndex((report) => report.id === reportId) ?? -1;

  useEffect(() => {
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  }, [index, reportId]);

  return listRef;
}
