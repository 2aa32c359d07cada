import { useMemo, useState } from 'react';

import type { SiteDetail } from '@/domain/api/sites';
import { isAccessError } from '@/services/api/apiError';
import type { ReadResult } from '@/services/api/readHooks';
import { useServerSite } from '@/services/api/sites';

import { useDownloadAgeReport, useLocalSites, useQueuedSites } from './localSites';

/** True for a site that was added on this device and has not reached the server. */
export function useIsQueuedSite(siteId: string): boolean {
  return useQueuedSites().some((site) => site.id === siteId);
}

function pickNewerCopy(serverCopy?: SiteDetail, localCopy?: SiteDetail): SiteDetail | undefined {
  if (!serverCopy || !localCopy) return serverCopy ?? localCopy;
  return localCopy.updatedAt > serverCopy.updatedAt ? localCopy : serverCopy;
}

/** Reads a site from the server, the read cache, the downloaded sites or the outbox, whichever has the newest copy. */
export function useSite(siteId: string): ReadResult<SiteDetail> {
  const read = useServerSite(useIsQueuedSite(siteId) ? null : { id: siteId });
  const localSites = useLocalSites();
  const localCopy = useMemo(() => localSites.find((site) => site.id === siteId), [localSites, siteId]);
  const newestCopy = pickNewerCopy(read.data, localCopy);
  useDownloadAgeReport(localCopy !== undefined && newestCopy === localCopy);

  // A new site has no copy between leaving the outbox and being read back. A form that is open must stay mounted.
  const [lastCopy, setLastCopy] = useState(newestCopy);
  if (newestCopy && newestCopy !== lastCopy) setLastCopy(newestCopy);
  const site = newestCopy ?? lastCopy;

  if (site?.id !== siteId || (read.error && isAccessError(read.error))) return read;
  return { ...read, data: site, error: undefined, isLoading: false };
}
