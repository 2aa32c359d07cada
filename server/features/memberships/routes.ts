import type { Router } from '@/server/http/router';

import { createInvite, createInviteBatch, resendInvite } from './invites';
import { getMembership, getScopeOptions, listMemberships, updateMembership } from './service';

export function registerMembershipRoutes(router: Router): void {
  router.write('createInvite', ({ transaction, member, body }) => createInvite(transaction, member, body));
  router.write('createInviteBatch', ({ transaction, member, body }) => createInviteBatch(transaction, member, body));
  router.write('resendInvite', ({ transaction, member, id }) => resendInvite(transaction, member, id));
  router.read('getScopeOptions', ({ pool, member }) => getScopeOptions(pool, member));
  router.read('listMemberships', ({ pool, member, query }) => listMemberships(pool, member, query));
  router.read('getMembership', ({ pool, member, id }) => getMembership(pool, member, id));
  router.write('updateMembership', ({ transaction, member, id, body }) =>
    updateMembership(transaction, member, id, body),
  );
}
