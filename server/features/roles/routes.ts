import type { Router } from '@/server/http/router';

import { createRole, deleteRole, listRoles, updateRole } from './service';

export function registerRoleRoutes(router: Router): void {
  router.read('listRoles', ({ pool, member, query }) => listRoles(pool, member, query));
  router.write('createRole', ({ transaction, member, body }) => createRole(transaction, member, body));
  router.write('updateRole', ({ transaction, member, id, body }) => updateRole(transaction, member, id, body));
  router.write('deleteRole', ({ transaction, member, id }) => deleteRole(transaction, member, id));
}
