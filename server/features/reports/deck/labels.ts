import type { DeckKind } from '@/domain/api/reports';
import { formatQuantity } from '@/domain/text';
import { getCalendarDate } from '@/server/features/reports/timeZone';
import { formatDate } from '@/utils/formatDate';

import type { Deck, DeckSite } from './types';

export const DECK_TITLES: Record<DeckKind, string> = {
  recce_deck: 'Recce report',
  completion_deck: 'Completion report',
};

export function formatDeckDate(deck: Deck, instant: string): string {
  return formatDate(getCalendarDate(instant, deck.timeZone));
}

/** "40 sites", or "Part 2 of 3: 100 of 240 sites". */
export function formatCoverage({ partLabel, sites, totalSiteCount }: Deck): string {
  if (partLabel === null) return formatQuantity(sites.length, 'site');
  return `${partLabel}: ${sites.length} of ${formatQuantity(totalSiteCount, 'site')}`;
}

export function formatApprovalStatus(site: DeckSite): string {
  return site.isApproved ? 'Approved' : 'Awaiting approval';
}
