import type { Router } from '@/server/http/router';

import { listAuditEntries, listSiteTimeline } from './service';

export function registerAuditRoutes(router: Router): void {
  router.read('listAuditEntries', ({ pool, member, query }) => listAuditEntries(pool, member, query));
  router.read('listSiteTimeline', ({ pool, member, id, query }) => listSiteTimeline(pool, member, id, query));
}
