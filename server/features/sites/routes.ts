import type { Router } from '@/server/http/router';

import { assignSites, setSitesCancelled } from './bulk';
import { getSiteDetail } from './detail';
import { listSites, searchSites } from './list';
import { createSite, deleteSite, listAssignees, updateSite } from './service';

export function registerSiteRoutes(router: Router): void {
  router.read('listSites', ({ pool, member, id, query }) => listSites(pool, member, id, query));
  router.read('searchSites', ({ pool, member, query }) => searchSites(pool, member, query));
  router.read('getSite', ({ pool, member, id }) => getSiteDetail(pool, member, id));
  router.read('listAssignees', ({ pool, member, id }) => listAssignees(pool, member, id));
  router.write('createSite', ({ transaction, member, id, body }) => createSite(transaction, member, id, body));
  router.write('updateSite', ({ transaction, member, id, body }) => updateSite(transaction, member, id, body));
  router.write('deleteSite', ({ transaction, member, id }) => deleteSite(transaction, member, id));
  router.write('assignSites', ({ transaction, member, id, body }) => assignSites(transaction, member, id, body));
  router.write('cancelSites', ({ transaction, member, id, body }) =>
    setSitesCancelled(transaction, member, id, { ...body, isCancelled: true }),
  );
  router.write('restoreSites', ({ transaction, member, id, body }) =>
    setSitesCancelled(transaction, member, id, { ...body, isCancelled: false }),
  );
}
