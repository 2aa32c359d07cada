import type { Router } from '@/server/http/router';

import { findVendorPage } from './queries';
import { createVendor, deleteVendor, updateVendor } from './service';

export function registerVendorRoutes(router: Router): void {
  router.read('listVendors', ({ pool, member, query }) => findVendorPage(pool, member, query));
  router.write('createVendor', ({ transaction, member, body }) => createVendor(transaction, member, body));
  router.write('updateVendor', ({ transaction, member, id, body }) => updateVendor(transaction, member, id, body));
  router.write('deleteVendor', ({ transaction, member, id }) => deleteVendor(transaction, member, id));
}
