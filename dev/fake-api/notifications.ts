import { getDecisionRestriction } from '@/domain/approvals';

import { selectApprovals } from './approvals';
import { type Handlers, paginateItems } from './handler';

export const notificationHandlers: Handlers = {
  listNotifications: ({ member, query }) => paginateItems(member.notifications, query),

  markNotificationsRead({ member, body }) {
    const notifications = member.notifications.filter(({ id }) => body.notificationIds?.includes(id) ?? true);
    for (const notification of notifications) notification.readAt ??= new Date().toISOString();
  },

  getBadges(caller) {
    const { member } = caller;
    const pendingApprovals = selectApprovals(caller, { status: 'pending' });
    return {
      unreadNotificationCount: member.notifications.filter((notification) => !notification.readAt).length,
      pendingApprovalCount: pendingApprovals.filter((approval) => !getDecisionRestriction(member, approval)).length,
    };
  },
};
