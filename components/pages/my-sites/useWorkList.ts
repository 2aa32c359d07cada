import { useMemo } from 'react';

import type { SiteDetail } from '@/domain/api/sites';
import { getDistanceM, type Point } from '@/domain/geo';
import { buildSearchKey, getWorkState, type WorkState } from '@/domain/sites';
import { useMember } from '@/services/session/hooks';
import { useUnsentSubmissions } from '@/services/sites/localSites';

export type WorkItem = {
  site: SiteDetail;
  state: WorkState;
  /** The site's recce or deployment is in the outbox, so its status is out of date. */
  isQueued: boolean;
  distanceM: number | null;
  searchKey: string;
};

/** Rejected work comes first, then the nearest. Sites without a distance follow in the order of their store IDs. */
function compareWorkItems(left: WorkItem, right: WorkItem): number {
  return (
    Number(right.site.rejection !== null) - Number(left.site.rejection !== null) ||
    (left.distanceM ?? Number.MAX_SAFE_INTEGER) - (right.distanceM ?? Number.MAX_SAFE_INTEGER) ||
    (left.searchKey < right.searchKey ? -1 : 1)
  );
}

/** Classifies and orders `sites` for a member who stands at `origin`. */
export function useWorkList(sites: SiteDetail[] | undefined, origin: Point | null): WorkItem[] | undefined {
  const member = useMember();
  const unsentSubmissions = useUnsentSubmissions();

  return useMemo(() => {
    const queuedSiteIds = new Set(
      unsentSubmissions.filter(({ error }) => !error).map(({ request }) => request.body.siteId),
    );
    const items = sites?.map((site): WorkItem => ({
      site,
      state: queuedSiteIds.has(site.id) ? 'waiting' : getWorkState(member, site),
      isQueued: queuedSiteIds.has(site.id),
      distanceM: origin && site.location && getDistanceM(origin, site.location),
      searchKey: buildSearchKey(site),
    }));
    return items?.sort(compareWorkItems);
  }, [sites, origin, member, unsentSubmissions]);
}
