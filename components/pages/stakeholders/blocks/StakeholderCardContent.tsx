import { View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { MAX_LISTED_SCOPE_NAME_COUNT } from '@/components/pages/stakeholders/membershipText';
import type { Membership } from '@/domain/api/memberships';
import { describeProjectScope, describeSiteScope } from '@/domain/scopeDescriptions';
import { formatRelativeTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { MembershipStatusBadge } from './MembershipStatusBadge';
import { StakeholderIdentity } from './StakeholderIdentity';

export function StakeholderCardContent({ membership }: { membership: Membership }) {
  const { invitedAt, lastSeenAt, lastCheckIn } = membership;
  return (
    <>
      <StakeholderIdentity membership={membership} trailing={<MembershipStatusBadge membership={membership} />} />
      <View className="grow">
        <Text variant="label">{membership.roleName}</Text>
        <Text color="muted">
          {joinDetails(
            describeProjectScope(membership, MAX_LISTED_SCOPE_NAME_COUNT),
            describeSiteScope(membership, MAX_LISTED_SCOPE_NAME_COUNT),
          )}
        </Text>
      </View>
      <Divider />
      <Text variant="caption">
        {joinDetails(
          lastSeenAt ? `Seen ${formatRelativeTime(lastSeenAt)}` : `Invited ${formatRelativeTime(invitedAt)}`,
          lastCheckIn && `Checked in ${formatRelativeTime(lastCheckIn.at)} at ${lastCheckIn.storeId}`,
        )}
      </Text>
    </>
  );
}
