import type { Router } from '@/server/http/router';

import { approveSelected, decideApproval } from './decisions';
import { findApprovalRegions } from './queries';
import { reopenRecce } from './reopening';
import { getApprovalDetail, listApprovals } from './service';

export function registerApprovalRoutes(router: Router): void {
  router.read('listApprovals', ({ pool, member, query }) => listApprovals(pool, member, query));
  router.read('listApprovalRegions', async ({ pool, member, query }) => ({
    items: await findApprovalRegions(pool, member, query),
    nextCursor: null,
  }));
  router.read('getApproval', ({ pool, member, id }) => getApprovalDetail(pool, member, id));
  router.write('decideApproval', ({ transaction, member, id, body }) => decideApproval(transaction, member, id, body));
  router.write('approveSelected', ({ transaction, member, body }) =>
    approveSelected(transaction, member, body.approvalIds),
  );
  router.write('reopenRecce', ({ transaction, member, id, body }) => reopenRecce(transaction, member, id, body.reason));
}
