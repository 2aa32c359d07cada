import { countDecidableApprovals } from '@/server/features/approvals/queries';
import type { Router } from '@/server/http/router';

import { countUnreadNotifications, listNotifications, markNotificationsRead } from './queries';

export function registerNotificationRoutes(router: Router): void {
  router.read('listNotifications', ({ pool, member, query }) => listNotifications(pool, member, query));

  router.write('markNotificationsRead', ({ transaction, member, body }) =>
    markNotificationsRead(transaction, member, body.notificationIds),
  );

  router.read('getBadges', async ({ pool, member }) => ({
    unreadNotificationCount: await countUnreadNotifications(pool, member),
    pendingApprovalCount: await countDecidableApprovals(pool, member),
  }));
}
