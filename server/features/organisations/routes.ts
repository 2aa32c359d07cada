import type { Router } from '@/server/http/router';

import { createOrganisation, updateOrganisation } from './service';

export function registerOrganisationRoutes(router: Router): void {
  router.write('createOrganisation', ({ transaction, config, user, body }) =>
    createOrganisation(transaction, config, user, body),
  );
  router.write('updateOrganisation', ({ transaction, member, body }) => updateOrganisation(transaction, member, body));
}
