import type { Membership, MembershipStatus } from '@/domain/api/memberships';
import { formatRelativeTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

export const MAX_LISTED_SCOPE_NAME_COUNT = 2;

export const MEMBERSHIP_STATUS_LABELS: Record<MembershipStatus, string> = {
  invited: 'Invited',
  active: 'Active',
  deactivated: 'Deactivated',
};

export function getStakeholderName({ displayName, email }: Membership): string {
  return displayName ?? email;
}

export function formatLastSeen({ lastSeenAt }: Membership): string {
  return lastSeenAt ? formatRelativeTime(lastSeenAt) : 'Never';
}

export function formatCheckInSite({ storeId, city }: NonNullable<Membership['lastCheckIn']>): string {
  return joinDetails(storeId, city);
}
