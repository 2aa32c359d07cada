import type { Router } from '@/server/http/router';

import { createCheckIn, submitVisit } from './service';

export function registerVisitRoutes(router: Router): void {
  router.write('createCheckIn', ({ transaction, member, body }) => createCheckIn(transaction, member, body));
  router.write('submitVisit', ({ transaction, member, body }) => submitVisit(transaction, member, body));
}
