import { FlatList } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Sheet } from '@/components/common/Sheet';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { StatusBadge } from '@/components/common/StatusBadge';
import type { SiteGroup } from '@/components/pages/map/siteGroups';
import type { MapSource } from '@/components/pages/map/useMapGroups';
import type { MapSite } from '@/domain/api/map';
import { useMapArea } from '@/services/api/map';
import { formatCoordinates, formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

type SharedPointSheetProps = {
  source: MapSource;
  group: SiteGroup;
  onOpenSite: (site: MapSite) => void;
  onClose: () => void;
};

/** Lists the sites of a marker that no zoom separates. */
export function SharedPointSheet({ source, group, onOpenSite, onClose }: SharedPointSheetProps) {
  const hasAllSites = group.sites.length === group.siteCount;
  const area = useMapArea(
    hasAllSites ? null : { id: source.projectId, query: { ...group.bounds, statuses: source.statuses.join(',') } },
  );

  function renderList({ sites }: { sites: MapSite[] }) {
    return (
      <FlatList
        data={sites}
        keyExtractor={(site) => site.id}
        renderItem={({ item: site }) => (
          <ListRow
            title={site.name}
            subtitle={site.storeId}
            trailing={<StatusBadge status={site.status} />}
            onPress={() => onOpenSite(site)}
          />
        )}
        ItemSeparatorComponent={Divider}
        windowSize={5}
        contentContainerStyle={{ paddingBottom: 12 }}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            title="Too many to list here"
            message="Search for the one you need in the Sites tab."
          />
        }
      />
    );
  }

  return (
    <Sheet
      isOpen
      isFlush
      onClose={onClose}
      title={`${formatQuantity(group.siteCount, 'site')} at this point`}
      subtitle={joinDetails(group.city, formatCoordinates(group.location))}
    >
      {hasAllSites ? (
        renderList(group)
      ) : (
        <QueryView isCompact result={area} skeleton={<RowsSkeleton count={3} />}>
          {renderList}
        </QueryView>
      )}
    </Sheet>
  );
}
