import type { CostItem } from '@/domain/api/costs';
import type { EstimateLine } from '@/domain/api/rates';
import { canSeeCosts } from '@/domain/cap';
import { createElementEstimator } from '@/domain/estimates';
import { canSeeBudget } from '@/domain/rights';
import type { Database } from '@/server/database/query';
import { findRates } from '@/server/features/rates/queries';
import type { ReportSelection } from '@/server/features/reports/selection';
import { getRoundedArea } from '@/server/features/reports/totals';

import { findTrackerCosts, findTrackerSites, type TrackerSite } from './queries';

/** An element with its area and its estimate, which several sheets add up. */
export type PricedElement = TrackerSite['elements'][number] &
  Pick<EstimateLine, 'unit' | 'rate' | 'amount'> & { areaSqFt: string };

export type PricedSite = Omit<TrackerSite, 'elements'> & { elements: PricedElement[] };

export type TrackerContent = {
  sites: PricedSite[];
  /** Null for a requester who sees no costs. */
  costs: CostItem[] | null;
  /** When false, no rate has been loaded and the sheets have no rate or estimate column. */
  hasEstimates: boolean;
  currency: string;
  timeZone: string;
};

export async function loadTrackerContent(
  database: Database,
  selection: ReportSelection,
  timeZone: string,
): Promise<TrackerContent> {
  const { member, project } = selection;
  const hasEstimates = canSeeBudget(member);
  const rates = hasEstimates ? await findRates(database, project.id) : [];
  const estimateElement = createElementEstimator(rates, project.currency);

  function priceElement(element: TrackerSite['elements'][number]): PricedElement {
    const { unit, rate, amount } = estimateElement(element);
    return { ...element, unit, rate, amount, areaSqFt: getRoundedArea(element).toFixed() };
  }

  const sites = await findTrackerSites(database, selection);
  return {
    sites: sites.map((site) => ({ ...site, elements: site.elements.map(priceElement) })),
    costs: canSeeCosts(member) ? await findTrackerCosts(database, selection) : null,
    hasEstimates,
    currency: project.currency,
    timeZone,
  };
}
