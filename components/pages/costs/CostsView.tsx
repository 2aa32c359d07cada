import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { useIsWide } from '@/components/common/useIsWide';
import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';
import type { CostFilter } from '@/domain/api/costs';
import type { Project } from '@/domain/api/projects';
import { useCostSummary } from '@/services/api/costs';

import { BudgetLinks } from './blocks/BudgetLinks';
import { CostBreakdownCard } from './blocks/CostBreakdownCard';
import { CostLedger } from './blocks/CostLedger';
import { CostTotalsCard } from './blocks/CostTotalsCard';
import { CLEARED_COST_FILTER, type CostFilterParams } from './costFilterParams';
import { toVendorOption } from './costOptions';

export type CostsViewProps = {
  project: Project;
  filter: CostFilter;
  onFilterChange: (changes: CostFilterParams) => void;
};

/** Fills its parent, which is the Costs screen or the dashboard's Costs tab. */
export function CostsView(props: CostsViewProps & { addButton?: ReactNode }) {
  const { project, onFilterChange } = props;
  const isWide = useIsWide();
  const hasRoomForColumns = useHasRoomForColumns();
  const summaryResult = useCostSummary({ id: project.id });
  const vendorOptions = summaryResult.data?.vendors.map(toVendorOption) ?? [];

  const summaryCards = (
    <QueryView isCompact result={summaryResult} skeleton={<CardsSkeleton count={2} />}>
      {(summary) => (
        <View className="flex-row flex-wrap gap-3">
          <View className="shrink grow basis-80 gap-3">
            <CostTotalsCard project={project} totals={summary} />
            {project.costCap !== null && <BudgetLinks project={project} />}
          </View>
          <CostBreakdownCard
            summary={summary}
            currency={project.currency}
            onSelect={(filter) => onFilterChange({ ...CLEARED_COST_FILTER, ...filter })}
          />
        </View>
      )}
    </QueryView>
  );

  if (!isWide) return <CostLedger {...props} vendorOptions={vendorOptions} header={summaryCards} />;

  const table = <CostLedger {...props} vendorOptions={vendorOptions} />;
  if (!hasRoomForColumns) {
    return (
      <ScrollView contentContainerClassName="gap-4">
        {summaryCards}
        {/* The fixed height keeps the rows virtualised inside the scroll view. */}
        <View className="h-[560px]">{table}</View>
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 flex-row gap-4">
      <View className="grow-[2] basis-4">{table}</View>
      <View className="flex-1">
        <ScrollView contentContainerClassName="gap-3">{summaryCards}</ScrollView>
      </View>
    </View>
  );
}
