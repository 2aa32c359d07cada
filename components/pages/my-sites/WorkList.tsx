import { View } from 'react-native';

import { DataTable, type TableColumn } from '@/components/common/DataTable';
import { ItemList, type ItemSource } from '@/components/common/ItemList';
import { Text } from '@/components/common/Text';
import { TwoLineCell } from '@/components/common/TwoLineCell';
import { useIsWide } from '@/components/common/useIsWide';
import { useAppNavigation } from '@/components/layout/navigation';
import { ContactButtons } from '@/components/pages/sites/ContactButtons';
import { StoreIdLine } from '@/components/pages/sites/StoreIdLine';
import { formatDistance } from '@/utils/formatNumber';

import type { WorkItem } from './useWorkList';
import { WorkCard } from './WorkCard';
import { WorkBadges, WorkNotes } from './WorkStatus';

const COLUMNS: TableColumn<WorkItem>[] = [
  {
    title: 'Site',
    flex: 2,
    renderCell: ({ site }) => (
      <View className="py-1.5">
        <Text variant="label" numberOfLines={2}>
          {site.name}
        </Text>
        <StoreIdLine storeId={site.storeId} detail={site.project.client} />
      </View>
    ),
  },
  {
    title: 'City',
    renderCell: ({ site, distanceM }) => (
      <TwoLineCell text={site.city || '—'} caption={distanceM === null ? null : formatDistance(distanceM)} />
    ),
  },
  {
    title: 'Status',
    flex: 3,
    renderCell: (item) => (
      <View className="gap-1.5 py-1.5">
        <View className="flex-row flex-wrap gap-2">
          <WorkBadges item={item} />
        </View>
        <WorkNotes item={item} />
      </View>
    ),
  },
  { title: 'Contact', width: 100, isRightAligned: true, renderCell: ({ site }) => <ContactButtons site={site} /> },
];

export function WorkList(props: Omit<ItemSource<WorkItem>, 'getKey'>) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const source: ItemSource<WorkItem> = { ...props, getKey: (item) => item.site.id };
  const openSite = ({ site }: WorkItem) => navigation.navigate('Site', { siteId: site.id });

  if (isWide) return <DataTable {...source} accessibilityLabel="My sites" columns={COLUMNS} onRowPress={openSite} />;
  return <ItemList {...source} renderItem={(item) => <WorkCard item={item} onPress={() => openSite(item)} />} />;
}
