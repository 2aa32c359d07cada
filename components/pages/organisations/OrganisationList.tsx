import { Fragment } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { useSession } from '@/services/session/hooks';
import { joinDetails } from '@/utils/formatText';

export function OrganisationList({ onSelect }: { onSelect: (orgId: string) => void }) {
  const { memberships, orgId: currentOrgId } = useSession();
  return (
    <View className="overflow-hidden rounded-card border border-divider bg-card">
      {memberships.map(({ orgId, orgName, roleName, vendorName }, index) => (
        <Fragment key={orgId}>
          {index > 0 && <Divider />}
          <ListRow
            icon="organisation"
            title={orgName}
            subtitle={joinDetails(roleName, vendorName)}
            trailing={orgId === currentOrgId && <Badge label="Current" tone="green" />}
            hasChevron={orgId !== currentOrgId}
            onPress={() => onSelect(orgId)}
          />
        </Fragment>
      ))}
    </View>
  );
}
