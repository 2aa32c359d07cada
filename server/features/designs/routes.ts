import type { Router } from '@/server/http/router';

import { submitDesign } from './service';

export function registerDesignRoutes(router: Router): void {
  router.write('submitDesign', ({ transaction, member, id, body }) => submitDesign(transaction, member, id, body));
}
