import { createListHook, createReadHook } from './readHooks';

const BADGE_POLLING_INTERVAL_MS = 30_000;
const EMPTY_BADGES = { unreadNotificationCount: 0, pendingApprovalCount: 0 };

const useBadges = createReadHook('getBadges');

export const useNotifications = createListHook('listNotifications');

export function useBadgeCounts() {
  return useBadges({}, { pollingInterval: BADGE_POLLING_INTERVAL_MS }).data ?? EMPTY_BADGES;
}
