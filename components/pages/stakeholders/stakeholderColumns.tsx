import type { TableColumn } from '@/components/common/DataTable';
import { TwoLineCell } from '@/components/common/TwoLineCell';
import type { Membership } from '@/domain/api/memberships';
import { describeProjectScope, describeSiteScope } from '@/domain/scopeDescriptions';
import { formatDateTime } from '@/utils/formatDate';

import { MembershipStatusBadge } from './blocks/MembershipStatusBadge';
import { StakeholderIdentity } from './blocks/StakeholderIdentity';
import { formatCheckInSite, formatLastSeen, MAX_LISTED_SCOPE_NAME_COUNT } from './membershipText';

export const STAKEHOLDER_COLUMNS: TableColumn<Membership>[] = [
  { title: 'Person', flex: 3, renderCell: (membership) => <StakeholderIdentity membership={membership} /> },
  {
    title: 'Role',
    flex: 1.8,
    renderCell: ({ roleName, vendorName }) => <TwoLineCell text={roleName} caption={vendorName} />,
  },
  {
    title: 'Can see',
    flex: 3,
    renderCell: (membership) => (
      <TwoLineCell
        text={describeSiteScope(membership, MAX_LISTED_SCOPE_NAME_COUNT)}
        caption={describeProjectScope(membership, MAX_LISTED_SCOPE_NAME_COUNT)}
      />
    ),
  },
  { title: 'Status', width: 112, renderCell: (membership) => <MembershipStatusBadge membership={membership} /> },
  { title: 'Last seen', width: 108, minTableWidth: 760, renderCell: formatLastSeen },
  {
    title: 'Last check-in',
    width: 160,
    minTableWidth: 920,
    renderCell: ({ lastCheckIn }) =>
      lastCheckIn ? (
        <TwoLineCell text={formatDateTime(lastCheckIn.at)} caption={formatCheckInSite(lastCheckIn)} />
      ) : (
        '—'
      ),
  },
];
