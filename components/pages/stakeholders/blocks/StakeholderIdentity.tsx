import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { getStakeholderName } from '@/components/pages/stakeholders/membershipText';
import type { Membership } from '@/domain/api/memberships';
import { useMember } from '@/services/session/hooks';

export function StakeholderIdentity({ membership, trailing }: { membership: Membership; trailing?: ReactNode }) {
  const isOwn = useMember().id === membership.id;
  const name = getStakeholderName(membership);
  return (
    <View className="flex-row items-center gap-3 wide:py-1.5">
      <Avatar name={name} size={36} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {name}
          {isOwn && <Text color="muted"> (you)</Text>}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {membership.displayName === null ? 'No name yet' : membership.email}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
