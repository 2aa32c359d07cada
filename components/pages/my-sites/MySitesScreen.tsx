import { View } from 'react-native';

import type { EmptyStateProps } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { useOwnLocation } from '@/components/pages/sites/useOwnLocation';
import { LIMITS } from '@/domain/limits';
import type { WorkState } from '@/domain/sites';
import { toComparisonKey } from '@/domain/text';
import { isConnectionError } from '@/services/api/apiError';
import { useMySites } from '@/services/sites/useMySites';
import { formatCount } from '@/utils/formatNumber';

import { useWorkList, type WorkItem } from './useWorkList';
import { WorkList } from './WorkList';

export type MySitesParams = { tab?: WorkState; search?: string };

type WorkTab = { value: WorkState; label: string; empty: EmptyStateProps };

const TABS: [WorkTab, ...WorkTab[]] = [
  {
    value: 'to_do',
    label: 'To do',
    empty: {
      icon: 'location',
      title: 'Nothing to visit',
      message: 'Sites assigned to you appear here, ready to use without signal.',
    },
  },
  {
    value: 'waiting',
    label: 'Waiting',
    empty: {
      icon: 'clock',
      title: 'Nothing is waiting',
      message: 'Sites that are waiting for someone else appear here.',
    },
  },
  {
    value: 'done',
    label: 'Done',
    empty: {
      icon: 'checkCircle',
      title: 'Nothing finished yet',
      message: 'A site moves here when your work on it is approved.',
    },
  },
];

const LIMIT_MESSAGE = `This device holds your ${formatCount(LIMITS.offlineSiteCount)} most urgent sites. Find any others under Projects.`;

function filterByState(items: WorkItem[], state: WorkState): WorkItem[] {
  return items.filter((item) => item.state === state);
}

export function MySitesScreen({ tab, search = '' }: MySitesParams) {
  const navigation = useAppNavigation();
  const result = useMySites();
  const { ownLocation, requestPosition, isLocating } = useOwnLocation();
  const items = useWorkList(result.data, ownLocation);

  const activeTab = TABS.find(({ value }) => value === tab) ?? TABS[0];
  const searchKey = toComparisonKey(search);
  const matches = items?.filter((item) => item.searchKey.includes(searchKey));
  // While searching, each tab counts its matches, so that a site under another tab is not missed.
  const tabs = TABS.map(({ value, label }) => ({
    value,
    label: matches && searchKey ? `${label} (${formatCount(filterByState(matches, value).length)})` : label,
  }));
  const syncError = items && result.error && !isConnectionError(result.error) ? result.error : undefined;

  return (
    <Screen
      isFixed
      title="My sites"
      subtitle={items && `${formatCount(filterByState(items, 'to_do').length)} to visit`}
      primaryAction={{ label: 'Scan store ID', icon: 'scan', onPress: () => navigation.navigate('Scan') }}
    >
      <View className="gap-3 wide:flex-row wide:items-center wide:justify-between">
        <SegmentedTabs tabs={tabs} value={activeTab.value} onChange={(value) => navigation.setParams({ tab: value })} />
        <View className="flex-row items-center gap-2 wide:w-80 wide:shrink">
          <SearchField
            value={search}
            onChange={(text) => navigation.setParams({ search: text || undefined })}
            placeholder="Store ID, name or city"
            accessibilityLabel="Search my sites"
            className="flex-1"
          />
          <IconButton
            icon="myLocation"
            variant="raised"
            color="accent"
            label="Sort by distance from here"
            isDisabled={isLocating}
            onPress={requestPosition}
          />
        </View>
      </View>
      {syncError && (
        <Notice
          tone="red"
          title="Your sites could not be updated on this device"
          message={syncError.message}
          action={{ label: 'Retry', onPress: result.refetch }}
        />
      )}
      {items && items.length >= LIMITS.offlineSiteCount && <Text variant="caption">{LIMIT_MESSAGE}</Text>}
      <WorkList
        resetKey={`${activeTab.value}:${searchKey}`}
        result={{
          ...result,
          data: matches && filterByState(matches, activeTab.value),
          error: items ? undefined : result.error,
        }}
        empty={activeTab.empty}
        onClearFilters={searchKey ? () => navigation.setParams({ search: undefined }) : undefined}
      />
    </Screen>
  );
}
