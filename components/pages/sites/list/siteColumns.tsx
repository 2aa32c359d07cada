import { View } from 'react-native';

import type { TableColumn } from '@/components/common/DataTable';
import { SiteStatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { AssigneeLabel } from '@/components/pages/sites/AssigneeLabel';
import { SiteConditionBadges } from '@/components/pages/sites/SiteConditionBadges';
import type { Site, SiteSortField } from '@/domain/api/sites';

export const SITE_COLUMNS: TableColumn<Site, SiteSortField>[] = [
  {
    title: 'Store ID',
    sortKey: 'storeId',
    width: 114,
    renderCell: (site) => (
      <Text variant="label" color="accent" numberOfLines={2}>
        {site.storeId}
      </Text>
    ),
  },
  {
    title: 'Name',
    sortKey: 'name',
    flex: 2.4,
    renderCell: (site) => (
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 py-0.5">
        <Text variant="label" numberOfLines={2} className="shrink">
          {site.name}
        </Text>
        <SiteConditionBadges site={site} />
      </View>
    ),
  },
  { title: 'City', sortKey: 'city', minTableWidth: 860, renderCell: (site) => site.city || '—' },
  { title: 'Region', sortKey: 'region', flex: 0.75, minTableWidth: 960, renderCell: (site) => site.region || '—' },
  {
    title: 'Recce',
    sortKey: 'recceStatus',
    width: 120,
    renderCell: (site) => <SiteStatusBadge site={site} kind="recce" isKindHidden />,
  },
  {
    title: 'Deployment',
    sortKey: 'deployStatus',
    width: 152,
    renderCell: (site) => <SiteStatusBadge site={site} kind="deploy" isKindHidden />,
  },
  {
    title: 'Assignee',
    sortKey: 'assigneeName',
    flex: 1.5,
    minTableWidth: 700,
    renderCell: (site) => <AssigneeLabel name={site.assigneeName} />,
  },
  {
    title: 'Vendor',
    sortKey: 'vendorName',
    flex: 1.55,
    minTableWidth: 1080,
    renderCell: (site) => site.vendorName ?? '—',
  },
];
