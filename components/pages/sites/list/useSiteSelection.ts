import { useState } from 'react';

import type { SiteBatch } from '@/components/pages/sites/siteBatch';
import type { Site, SiteFilter } from '@/domain/api/sites';

const ALL_MATCHING = 'all_matching';

export type SiteListSelection = ReturnType<typeof useSiteSelection>;

/** Tracks chosen rows, or every site that matches `filter`, loaded or not. A change of `filter` clears it. */
export function useSiteSelection(filter: SiteFilter, loadedSites: Site[], totalCount: number) {
  const [choice, setChoice] = useState<ReadonlySet<string> | typeof ALL_MATCHING>(new Set());
  const clearSelection = () => setChoice(new Set());

  const filterKey = JSON.stringify(filter);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    clearSelection();
  }

  const isSelected = (site: Site) => choice === ALL_MATCHING || choice.has(site.id);
  const selectedSites = loadedSites.filter(isSelected);
  const siteIds = selectedSites.map((site) => site.id);
  const request: SiteBatch['selection'] = choice === ALL_MATCHING ? { filter } : { siteIds };

  return {
    /** The selected sites that are loaded. */
    selectedSites,
    selectedCount: choice === ALL_MATCHING ? totalCount : siteIds.length,
    totalCount,
    request,
    isSelected,
    toggleSite: (site: Site) =>
      setChoice(new Set(isSelected(site) ? siteIds.filter((id) => id !== site.id) : [...siteIds, site.id])),
    selectLoadedSites: () => setChoice(new Set(loadedSites.map((site) => site.id))),
    selectAllMatching: () => setChoice(ALL_MATCHING),
    clearSelection,
  };
}
