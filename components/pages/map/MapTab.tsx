import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';
import { useIsWide } from '@/components/common/useIsWide';
import { useSiteCreationActions } from '@/components/pages/projects/useSiteCreationActions';
import { type Bounds, type ProjectMap, statusListTextSchema } from '@/domain/api/map';
import type { Project } from '@/domain/api/projects';
import type { SiteFilter } from '@/domain/api/sites';
import type { DeployStatus } from '@/domain/statuses';
import { useProjectMap } from '@/services/api/map';
import { formatQuantity } from '@/utils/formatNumber';

import { MapLegend } from './blocks/MapLegend';
import { MapMessage } from './blocks/MapMessage';
import type { Size } from './projection';
import { MAP_STATUSES } from './siteGroups';
import { SiteMap } from './SiteMap';

const MISSING_LOCATION_FILTER: SiteFilter = { hasLocation: 'false' };

/** `mapStatuses` is the legend's selection, separated by commas. */
export type MapParams = { mapStatuses?: string };

type MapTabProps = {
  project: Project;
  params: MapParams;
  onParamsChange: (params: MapParams) => void;
  onOpenList: (filter: SiteFilter) => void;
};

function MapSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 pb-4 wide:pb-0">
      <Skeleton className="flex-1" />
    </View>
  );
}

function EmptyMap({ project, onOpenList, hasSites }: MapTabProps & { hasSites: boolean }) {
  const { addAction } = useSiteCreationActions(project);
  if (!hasSites) {
    return (
      <EmptyState
        icon="map"
        title="No sites to map yet"
        message="Sites with coordinates appear here as pins."
        action={addAction}
      />
    );
  }
  return (
    <EmptyState
      icon="locationOff"
      title="No coordinates yet"
      message="A site gets its pin when its coordinates are entered or its recce is approved."
      action={{ label: 'See list', onPress: () => onOpenList(MISSING_LOCATION_FILTER) }}
    />
  );
}

function MapPanel(props: MapTabProps & { overview: ProjectMap; projectBounds: Bounds }) {
  const { project, params, onParamsChange, onOpenList, overview, projectBounds } = props;
  const [size, setSize] = useState<Size>();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsWide() ? 0 : insets.bottom;
  const selectedStatuses = useMemo(
    () => statusListTextSchema.safeParse(params.mapStatuses).data ?? [],
    [params.mapStatuses],
  );
  const statuses = selectedStatuses.length > 0 ? selectedStatuses : MAP_STATUSES;
  const hasNoMatches = selectedStatuses.length > 0 && statuses.every((status) => project.deployCounts[status] === 0);

  function selectStatuses(nextStatuses: DeployStatus[]) {
    onParamsChange({ mapStatuses: nextStatuses.join(',') || undefined });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // On the web, a screen has no size while another one covers it.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  const noMatchesMessage = {
    text: 'No sites match this filter',
    action: { label: 'Clear filter', onPress: () => selectStatuses([]) },
  };

  return (
    <View
      className="-mx-4 flex-1 overflow-hidden border-t border-divider bg-map web:overflow-clip wide:mx-0 wide:rounded-card wide:border"
      style={{ marginBottom: -bottomInset, paddingBottom: bottomInset }}
    >
      <MapLegend selectedStatuses={selectedStatuses} onChange={selectStatuses} />
      <View testID="map-view" className="flex-1" onLayout={handleLayout}>
        {size && (
          <SiteMap
            source={{ projectId: project.id, overview, projectBounds, statuses }}
            size={size}
            message={hasNoMatches ? noMatchesMessage : undefined}
          />
        )}
      </View>
      {/* Under the view and not over it, because Google's logo and terms must stay visible. */}
      {overview.missingLocationCount > 0 && (
        <MapMessage
          text={`${formatQuantity(overview.missingLocationCount, 'site has', 'sites have')} no coordinates`}
          action={{ label: 'See list', onPress: () => onOpenList(MISSING_LOCATION_FILTER) }}
          className="mx-4 mb-4 wide:absolute wide:bottom-0 wide:self-center"
        />
      )}
    </View>
  );
}

export function MapTab(props: MapTabProps) {
  const result = useProjectMap({ id: props.project.id });
  return (
    <QueryView result={result} skeleton={<MapSkeleton />}>
      {(overview) =>
        overview.bounds ? (
          <MapPanel key={props.project.id} {...props} overview={overview} projectBounds={overview.bounds} />
        ) : (
          <EmptyMap {...props} hasSites={overview.missingLocationCount > 0} />
        )
      }
    </QueryView>
  );
}
