import { AdaptiveList } from '@/components/common/AdaptiveList';
import type { Action } from '@/components/common/Button';
import { ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { type MembershipFilter, membershipStatusSchema } from '@/domain/api/memberships';
import { useMemberships } from '@/services/api/memberships';
import { useRoles } from '@/services/api/roles';
import { useMember } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';

import { StakeholderCardContent } from './blocks/StakeholderCardContent';
import { MEMBERSHIP_STATUS_LABELS } from './membershipText';
import { STAKEHOLDER_COLUMNS } from './stakeholderColumns';

const STATUS_OPTIONS = membershipStatusSchema.options.map((value) => ({
  value,
  label: MEMBERSHIP_STATUS_LABELS[value],
}));

export function StakeholdersScreen({ search, roleId, status }: MembershipFilter) {
  const navigation = useAppNavigation();
  const { orgName } = useMember();
  const roles = useRoles();
  const memberships = useMemberships({ query: { search, roleId, status } }, { keepsPreviousData: true });
  const totalCount = memberships.firstPage?.totalCount;
  const inviteAction: Action = {
    label: 'Invite people',
    icon: 'personAdd',
    onPress: () => navigation.navigate('Invite'),
  };

  function changeFilter(changes: MembershipFilter) {
    navigation.setParams(changes);
  }

  function clearFilter() {
    changeFilter({ search: undefined, roleId: undefined, status: undefined });
  }

  const toolbar = (
    <>
      <SearchField
        value={search ?? ''}
        onChange={(text) => changeFilter({ search: text || undefined })}
        placeholder="Name, e-mail or vendor"
        accessibilityLabel="Search stakeholders"
        className="wide:w-64"
      />
      <ChipRow>
        <FilterChip
          label="Role"
          options={roles.data?.map((role) => ({ value: role.id, label: role.name })) ?? []}
          value={roleId}
          onChange={(value) => changeFilter({ roleId: value })}
        />
        <FilterChip
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => changeFilter({ status: value })}
        />
      </ChipRow>
      {totalCount !== undefined && (
        <Text color="muted" className="wide:ml-auto wide:pr-1">
          {formatQuantity(totalCount, 'person', 'people')}
        </Text>
      )}
    </>
  );

  return (
    <Screen isFixed title="Stakeholders" subtitle={orgName} primaryAction={inviteAction}>
      <QueuedWritesNotice endpointName="createInviteBatch" />
      <AdaptiveList
        accessibilityLabel="Stakeholders"
        result={memberships}
        getKey={(membership) => membership.id}
        toolbar={toolbar}
        columns={STAKEHOLDER_COLUMNS}
        renderCardContent={(membership) => <StakeholderCardContent membership={membership} />}
        onItemPress={(membership) => navigation.navigate('Stakeholder', { membershipId: membership.id })}
        onClearFilters={search || roleId || status ? clearFilter : undefined}
        empty={{
          icon: 'people',
          title: 'No stakeholders yet',
          message: 'Invite your team, your clients and your vendors.',
          action: inviteAction,
        }}
      />
    </Screen>
  );
}
