import { View } from 'react-native';

import { AdaptiveList } from '@/components/common/AdaptiveList';
import { Badge } from '@/components/common/Badge';
import type { Action } from '@/components/common/Button';
import type { TableColumn } from '@/components/common/DataTable';
import { ListRow } from '@/components/common/ListRow';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { Role } from '@/domain/api/roles';
import { canSeeBudget, RIGHTS } from '@/domain/rights';
import { useRoles } from '@/services/api/roles';
import { useMember } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { formatRights } from './formatRights';

function RoleName({ role }: { role: Role }) {
  const subtitle = joinDetails(
    formatQuantity(role.memberCount, 'person', 'people'),
    `${role.rights.length} of ${RIGHTS.length} rights`,
  );
  return (
    <View className="wide:py-2">
      <ListRow
        isFlush
        icon="shield"
        title={role.name}
        subtitle={subtitle}
        trailing={<QueuedBadge targetId={role.id} />}
      />
    </View>
  );
}

const COLUMNS: TableColumn<Role>[] = [
  { title: 'Role', renderCell: (role) => <RoleName role={role} /> },
  { title: 'Rights', flex: 2.2, renderCell: (role) => <Text numberOfLines={3}>{formatRights(role)}</Text> },
  {
    title: 'Budget figures',
    width: 130,
    renderCell: (role) => (canSeeBudget(role) ? <Badge label="Visible" tone="navy" /> : <Badge label="Hidden" />),
  },
];

function RoleCardContent({ role }: { role: Role }) {
  return (
    <>
      <RoleName role={role} />
      <Text color="muted">{formatRights(role)}</Text>
      {canSeeBudget(role) && <Badge label="Sees budget figures" tone="navy" />}
    </>
  );
}

export function RolesScreen() {
  const navigation = useAppNavigation();
  const { orgName } = useMember();
  const roles = useRoles();
  const createAction: Action = { label: 'New role', icon: 'add', onPress: () => navigation.navigate('RoleCreate') };

  return (
    <Screen isFixed title="Roles" subtitle={orgName} primaryAction={createAction}>
      <QueuedWritesNotice endpointName="createRole" />
      <AdaptiveList
        accessibilityLabel="Roles"
        result={roles}
        getKey={(role) => role.id}
        columns={COLUMNS}
        renderCardContent={(role) => <RoleCardContent role={role} />}
        onItemPress={(role) => navigation.navigate('RoleEdit', { roleId: role.id })}
        empty={{ icon: 'lock', title: 'No roles yet', message: 'A role is a set of rights.', action: createAction }}
      />
    </Screen>
  );
}
