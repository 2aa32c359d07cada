import { View } from 'react-native';

import { ChipRow } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';
import { SiteFilterChips } from '@/components/pages/sites/list/SiteFilterChips';
import { reportKindSchema } from '@/domain/api/reports';
import type { SiteFilter } from '@/domain/api/sites';
import { isFilterActive } from '@/domain/reports';
import { useReportSiteCounts } from '@/services/api/reports';
import { joinDetails } from '@/utils/formatText';

import { ReportKindCard } from './ReportKindCard';

type NewReportSectionProps = {
  projectId: string;
  filter: SiteFilter;
  filterDescription: string;
  /** Receives the complete filter. */
  onFilterChange: (filter: SiteFilter) => void;
};

export function NewReportSection({ projectId, filter, filterDescription, onFilterChange }: NewReportSectionProps) {
  const hasColumns = useHasRoomForColumns();
  const { data: siteCounts } = useReportSiteCounts({ id: projectId, query: filter }, { keepsPreviousData: true });
  const isFiltered = isFilterActive(filter);

  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="title">
            New report
          </Text>
          <Text color="muted">
            {isFiltered ? joinDetails('Filtered', filterDescription) : 'For all sites, or choose a filter'}
          </Text>
        </View>
        {isFiltered && <TextLink label="Use all sites" onPress={() => onFilterChange({})} />}
      </View>
      <ChipRow>
        <SiteFilterChips
          projectId={projectId}
          filter={filter}
          onChange={(changes) => onFilterChange({ ...filter, ...changes })}
        />
      </ChipRow>
      <View className={hasColumns ? 'flex-row gap-3' : 'gap-3'}>
        {reportKindSchema.options.map((kind) => (
          <ReportKindCard
            // Remounting discards the clientRef of an unanswered request, which the server refuses with another filter.
            key={JSON.stringify([kind, filter])}
            projectId={projectId}
            kind={kind}
            filter={filter}
            siteCount={siteCounts?.[kind]}
            className={hasColumns ? 'flex-1' : undefined}
          />
        ))}
      </View>
    </>
  );
}
