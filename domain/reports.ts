import type { Report, ReportKind } from './api/reports';
import type { SiteFilter } from './api/sites';

export const REPORT_KIND_LABELS: Record<ReportKind, string> = {
  recce_deck: 'Recce deck',
  completion_deck: 'Completion deck',
  tracker: 'Tracker',
};

export const EMPTY_REPORT_MESSAGES: Record<ReportKind, string> = {
  recce_deck: 'None of these sites has a submitted or approved recce.',
  completion_deck: 'None of these sites has a submitted or completed deployment.',
  tracker: 'There are no sites to list.',
};

export function isReportUnfinished({ status }: Report): boolean {
  return status === 'queued' || status === 'running';
}

export function isFilterActive(filter: SiteFilter): boolean {
  return Object.values(filter).some(Boolean);
}
