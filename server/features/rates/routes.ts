import type { Router } from '@/server/http/router';

import { getForecast, getRateCard, getSiteEstimate, replaceRateCard } from './service';

export function registerRateRoutes(router: Router): void {
  router.read('getRateCard', ({ pool, member, id }) => getRateCard(pool, member, id));
  router.read('getSiteEstimate', ({ pool, member, id }) => getSiteEstimate(pool, member, id));
  router.read('getForecast', ({ pool, member, id }) => getForecast(pool, member, id));
  router.write('replaceRateCard', ({ transaction, member, id, body }) =>
    replaceRateCard(transaction, member, id, body.rates),
  );
}
