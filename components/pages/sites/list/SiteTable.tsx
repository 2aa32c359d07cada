import { View } from 'react-native';

import { DataTable } from '@/components/common/DataTable';
import { IconButton } from '@/components/common/IconButton';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Site } from '@/domain/api/sites';

import { SITE_COLUMNS } from './siteColumns';
import { SiteFilterChips } from './SiteFilterChips';
import { SiteSearchField } from './SiteSearchField';
import type { SitesTabState } from './useSitesTab';

export function SiteTable(tab: SitesTabState) {
  const { project, filter, source, selection, isSelecting, clearAction, changeFilter } = tab;
  const areLoadedSitesSelected = selection.selectedSites.length === source.result.data?.length;

  const tableSelection = {
    isSelected: selection.isSelected,
    onToggle: selection.toggleSite,
    getLabel: (site: Site) => `Select ${site.storeId}`,
    headerState: isSelecting && (areLoadedSitesSelected || ('mixed' as const)),
    onToggleAll: areLoadedSitesSelected ? selection.clearSelection : selection.selectLoadedSites,
  };
  const toolbar = (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <SiteSearchField filter={filter} onChange={changeFilter} />
      <SiteFilterChips projectId={project.id} filter={filter} onChange={changeFilter} />
      {clearAction && <TextLink {...clearAction} />}
      <View className="grow flex-row items-center justify-end gap-1">
        <Text color="muted">{tab.countLabel}</Text>
        <IconButton icon="scan" variant="tile" label="Scan store ID" onPress={tab.openScanner} />
      </View>
    </View>
  );

  return (
    <>
      <QueuedWritesNotice endpointName="createSite" />
      <DataTable
        {...source}
        accessibilityLabel="Sites"
        columns={SITE_COLUMNS}
        toolbar={toolbar}
        sort={{ key: filter.sort ?? 'storeId', isDescending: filter.direction === 'desc' }}
        onSortChange={({ key, isDescending }) =>
          changeFilter({ sort: key, direction: isDescending ? 'desc' : undefined })
        }
        selection={tab.canSelect ? tableSelection : undefined}
        onRowPress={tab.openSite}
      />
    </>
  );
}
