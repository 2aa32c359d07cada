import { useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { SegmentedBar } from '@/components/common/SegmentedBar';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useDisclosure } from '@/components/common/useDisclosure';
import type { ProgressGroup, ProjectProgress } from '@/domain/api/projects';
import type { SiteFilter } from '@/domain/api/sites';
import { formatCount, formatQuantity } from '@/utils/formatNumber';

const VISIBLE_GROUP_COUNT = 8;

const GROUPING_TABS = [
  { value: 'regions', label: 'Region' },
  { value: 'vendors', label: 'Vendor' },
  { value: 'assignees', label: 'Assignee' },
] as const;

const FILTER_KEYS = { regions: 'region', vendors: 'vendorId', assignees: 'assigneeId' } as const;

const COUNT_COLUMNS = [
  {
    countField: 'recceApprovedCount',
    title: 'Surveyed',
    label: 'recce approved',
    tone: 'blue',
    filter: { recceStatus: 'approved' },
  },
  {
    countField: 'completedCount',
    title: 'Done',
    label: 'deployment completed',
    tone: 'green',
    filter: { deployStatus: 'completed' },
  },
] as const;

function ColumnHeadings() {
  return (
    <View className="flex-row justify-end pb-1.5">
      {COUNT_COLUMNS.map(({ title, tone }) => (
        <View key={title} className="min-w-16 flex-row items-center justify-end gap-1 wide:min-w-20">
          <Dot tone={tone} />
          <Text variant="caption">{title}</Text>
        </View>
      ))}
    </View>
  );
}

function GroupRow({ group, onOpenList }: { group: ProgressGroup; onOpenList: (filter: SiteFilter) => void }) {
  const { label, siteCount, recceApprovedCount, completedCount } = group;
  return (
    <View className="min-h-14 flex-row border-t border-divider">
      <Pressable
        role="button"
        aria-label={`${label}: ${formatQuantity(siteCount, 'site')}`}
        onPress={() => onOpenList({})}
        className="flex-1 justify-center gap-1.5 py-2 hover:bg-subtle active:bg-tint"
      >
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {label}
          </Text>
          <Text variant="caption">{formatQuantity(siteCount, 'site')}</Text>
        </View>
        <SegmentedBar
          height={6}
          segments={[
            { label: 'Done', count: completedCount, tone: 'green' },
            { label: 'To deploy', count: recceApprovedCount - completedCount, tone: 'blue' },
            { label: 'To survey', count: siteCount - recceApprovedCount, tone: 'grey' },
          ]}
        />
      </Pressable>
      {COUNT_COLUMNS.map((column) => (
        <Pressable
          key={column.title}
          role="button"
          aria-label={`${label}, ${column.label}: ${formatQuantity(group[column.countField], 'site')}`}
          onPress={() => onOpenList(column.filter)}
          className="w-16 items-end justify-center hover:bg-subtle active:bg-tint wide:w-20"
        >
          <Text variant="label" color="accent">
            {formatCount(group[column.countField])}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

type ProgressCardProps = { progress: ProjectProgress; onOpenList: (filter: SiteFilter) => void };

export function ProgressCard({ progress, onOpenList }: ProgressCardProps) {
  const [grouping, setGrouping] = useState<keyof typeof FILTER_KEYS>('regions');
  const sheet = useDisclosure();
  const groups = progress[grouping];

  function renderGroup(group: ProgressGroup) {
    const groupFilter = { [FILTER_KEYS[grouping]]: group.filterValue };
    return (
      <GroupRow
        key={group.filterValue}
        group={group}
        onOpenList={(filter) => onOpenList({ ...filter, ...groupFilter })}
      />
    );
  }

  const seeAllLink = groups.length > VISIBLE_GROUP_COUNT && (
    <TextLink label={`See all ${formatCount(groups.length)} ${grouping}`} onPress={sheet.open} />
  );
  return (
    <Card title="Progress" accessory={seeAllLink}>
      <SegmentedTabs
        accessibilityLabel="Group progress by"
        tabs={GROUPING_TABS}
        value={grouping}
        onChange={setGrouping}
      />
      <View className="-mb-2">
        <ColumnHeadings />
        {groups.slice(0, VISIBLE_GROUP_COUNT).map(renderGroup)}
      </View>
      <Sheet isFlush isOpen={sheet.isOpen} onClose={sheet.close} title={`All ${grouping}`}>
        <FlatList
          data={groups}
          keyExtractor={(group) => group.filterValue}
          renderItem={({ item }) => renderGroup(item)}
          ListHeaderComponent={ColumnHeadings}
          windowSize={5}
          contentContainerClassName="px-4 pb-3"
        />
      </Sheet>
    </Card>
  );
}
