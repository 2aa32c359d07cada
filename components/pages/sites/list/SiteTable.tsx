import { View } from 'react-native';

import { DataTable } from '@/components/common/DataTable';
import { IconButton } from '@/components/common/IconButton';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Site } from '@/domain/api/sites';

import { SelectionBar } from './SelectionBar';
import { SITE_COLUMNS } from './siteColumns';
import { SiteFilterChips } from './SiteFilterChips';
import { SiteSearchField } from './SiteSearchField';
import { useSitesTab, type SitesTabProps } from './useSitesTab';

export function SiteTable(props: SitesTabProps) {
  const { project, filter } = props;
  const { source, selection, canSelect, countLabel, clearAction, changeFilter, openSite, openScanner } =
    useSitesTab(props);
  const isSelecting = selection.selectedCount > 0;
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
        <Text color="muted">{countLabel}</Text>
        <IconButton icon="scan" variant="tile" label="Scan store ID" onPress={openScanner} />
      </View>
    </View>
  );

  return (
    <View className="flex-1 gap-3">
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
        selection={canSelect ? tableSelection : undefined}
        onRowPress={openSite}
      />
      {isSelecting && <SelectionBar project={project} selection={selection} />}
    </View>
  );
}
