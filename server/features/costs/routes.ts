import type { Router } from '@/server/http/router';

import { createCost, getCostSummary, listCapChanges, listCosts, voidCost, withdrawCost } from './service';

export function registerCostRoutes(router: Router): void {
  router.read('listCosts', ({ pool, member, id, query }) => listCosts(pool, member, id, query));
  router.read('getCostSummary', ({ pool, member, id }) => getCostSummary(pool, member, id));
  router.read('listCapChanges', ({ pool, member, id, query }) => listCapChanges(pool, member, id, query));
  router.write('createCost', ({ transaction, member, body }) => createCost(transaction, member, body));
  router.write('withdrawCost', ({ transaction, member, id }) => withdrawCost(transaction, member, id));
  router.write('voidCost', ({ transaction, member, id, body }) => voidCost(transaction, member, id, body.reason));
}
