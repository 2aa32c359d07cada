import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { LabelledValue } from '@/components/common/LabelledValue';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/components/layout/navigation';
import { formatCheckInSite, formatLastSeen } from '@/components/pages/stakeholders/membershipText';
import type { Membership } from '@/domain/api/memberships';
import { formatDateTime } from '@/utils/formatDate';

import { MembershipStatusBadge } from './MembershipStatusBadge';
import { StakeholderIdentity } from './StakeholderIdentity';

export function StakeholderSummary({ membership }: { membership: Membership }) {
  const navigation = useAppNavigation();
  const { lastCheckIn } = membership;
  return (
    <Card>
      <StakeholderIdentity membership={membership} trailing={<MembershipStatusBadge membership={membership} />} />
      <Divider />
      <View className="flex-row gap-3">
        <LabelledValue label="Invited" value={formatDateTime(membership.invitedAt)} className="flex-1" />
        <LabelledValue label="Last seen" value={formatLastSeen(membership)} className="flex-1" />
      </View>
      {lastCheckIn && (
        <ListRow
          isFlush
          icon="location"
          title={formatCheckInSite(lastCheckIn)}
          subtitle={`Last check-in · ${formatDateTime(lastCheckIn.at)}`}
          onPress={() => navigation.navigate('Site', { siteId: lastCheckIn.siteId })}
        />
      )}
    </Card>
  );
}
