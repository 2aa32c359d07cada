import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { Report } from '@/domain/api/reports';

/** Returns the ref of a list that scrolls a newly added report into view, which a small phone would otherwise hide. */
export function useScrollToNewReport(reports: Report[] | undefined) {
  const listRef = useRef<FlashListRef<Report>>(null);
  const previousReports = useRef(reports);

  useEffect(() => {
    const hasNewReport = previousReports.current && reports?.[0] && reports[0].id !== previousReports.current[0]?.id;
    previousReports.current = reports;
    if (hasNewReport) listRef.current?.scrollToIndex({ index: 0, viewPosition: 1, animated: true });
  }, [reports]);

  return listRef;
}
