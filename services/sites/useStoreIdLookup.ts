import type { Site } from '@/domain/api/sites';
import { LIMITS } from '@/domain/limits';
import { getStoreIdCandidates } from '@/domain/sites';
import { toComparisonKey } from '@/domain/text';
import { toApiError, type ApiError } from '@/services/api/apiError';
import { callApi } from '@/services/api/callApi';
import { useIsOnline } from '@/services/connection/hooks';
import { useAppDispatch } from '@/services/redux/hooks';
import { applyTimeout } from '@/utils/timeout';

import { useLocalSites } from './localSites';

/** How long a site that is on the device waits for the server to report the same store ID in other projects. */
const OTHER_MATCHES_TIMEOUT_MS = 2500;

type SiteMatch = Site & { projectName: string };

/** `isComplete` is false when only the device's sites were searched. `error` is the server's failure, if it had one. */
export type StoreIdLookup = { matches: SiteMatch[]; isComplete: boolean; error?: ApiError };

const NO_SERVER_RESULT: StoreIdLookup = { matches: [], isComplete: false };

/** Returns the sites that have the first of `storeIds` that any site has, once each. */
function findMatches(sites: SiteMatch[], storeIds: string[], projectId?: string): SiteMatch[] {
  const projectSites = sites.filter((site) => !projectId || site.projectId === projectId);
  for (const storeKey of storeIds.map(toComparisonKey)) {
    const matches = projectSites.filter((site) => toComparisonKey(site.storeId) === storeKey);
    if (matches.length > 0) return [...new Map(matches.map((site) => [site.id, site])).values()];
  }
  return [];
}

/** Returns the function that finds a scanned or typed store ID, within `projectId` if given. It never rejects. */
export function useStoreIdLookup(projectId?: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const localSites = useLocalSites();

  async function searchServer(storeIds: string[]): Promise<StoreIdLookup> {
    if (!isOnline) return NO_SERVER_RESULT;
    try {
      const pages = await Promise.all(
        storeIds.map((storeId) => dispatch(callApi('searchSites', { query: { storeId, limit: LIMITS.pageSize } }))),
      );
      return { matches: pages.flatMap((page) => page.items), isComplete: true };
    } catch (error) {
      return { ...NO_SERVER_RESULT, error: toApiError(error) };
    }
  }

  return async function lookUpStoreId(value: string): Promise<StoreIdLookup> {
    const storeIds = getStoreIdCandidates(value);
    const namedSites = localSites.map((site) => ({ ...site, projectName: site.project.name }));
    const localMatches = findMatches(namedSites, storeIds, projectId);

    const serverLookup = searchServer(storeIds);
    const timedLookup = localMatches.length > 0 ? applyTimeout(serverLookup, OTHER_MATCHES_TIMEOUT_MS) : serverLookup;
    const serverResult = (await timedLookup) ?? NO_SERVER_RESULT;
    return { ...serverResult, matches: findMatches([...localMatches, ...serverResult.matches], storeIds, projectId) };
  };
}
