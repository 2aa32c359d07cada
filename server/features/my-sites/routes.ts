import type { Router } from '@/server/http/router';

import { findOfflineSites } from './queries';
import { getManifest } from './service';

export function registerMySiteRoutes(router: Router): void {
  router.read('getMySitesManifest', ({ pool, member, query }) => getManifest(pool, member, query.revision));
  router.read('downloadSites', async ({ pool, member, query }) => ({
    sites: await findOfflineSites(pool, member, query.ids),
  }));
}
