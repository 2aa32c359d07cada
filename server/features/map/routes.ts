import type { Router } from '@/server/http/router';

import { getMapArea, getProjectMap } from './service';

export function registerMapRoutes(router: Router): void {
  router.read('getProjectMap', ({ pool, member, id }) => getProjectMap(pool, member, id));
  router.read('getMapArea', ({ pool, member, id, query }) => getMapArea(pool, member, id, query));
}
