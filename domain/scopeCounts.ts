import type { ScopeOptions, ScopeSite } from './api/memberships';
import { isSiteInScope, type Scope } from './scope';
import { sumSiteCounts } from './sites';
import { toComparisonKey } from './text';

type SiteGroups = ScopeOptions['siteGroups'];

export function countVendorSites(siteGroups: SiteGroups, vendorId: string): number {
  return sumSiteCounts(siteGroups.filter((group) => group.vendorId === vendorId));
}

/** `chosenSites` are the sites that `scope` lists when its `scopeType` is `sites`. */
export function countSitesInScope(scope: Scope, siteGroups: SiteGroups, chosenSites: ScopeSite[]): number {
  if (scope.scopeType === 'sites') return chosenSites.filter((site) => isSiteInScope(scope, site)).length;
  // Only a `sites` scope reads the site's ID.
  return sumSiteCounts(siteGroups.filter((group) => isSiteInScope(scope, { ...group, id: '' })));
}

/** Lists each region once. `knownRegions` are listed even without sites, and keep their spelling. */
export function countSitesByRegion(siteGroups: SiteGroups, knownRegions: string[]) {
  const regionsByKey = new Map(knownRegions.map((region) => [toComparisonKey(region), { region, siteCount: 0 }]));
  for (const group of siteGroups) {
    const key = toComparisonKey(group.region);
    const { region, siteCount } = regionsByKey.get(key) ?? { region: group.region, siteCount: 0 };
    if (key !== '') regionsByKey.set(key, { region, siteCount: siteCount + group.siteCount });
  }
  return [...regionsByKey.values()].sort((first, second) => first.region.localeCompare(second.region));
}
