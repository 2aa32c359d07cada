import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ChipRow } from '@/components/common/Chip';
import { DataTable, type TableColumn } from '@/components/common/DataTable';
import { FilterChip } from '@/components/common/FilterChip';
import { ItemList, type ItemSource } from '@/components/common/ItemList';
import type { SelectOption } from '@/components/common/OptionSheet';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { CLEARED_COST_FILTER, type CostFilterParams } from '@/components/pages/costs/costFilterParams';
import { CATEGORY_OPTIONS, COST_STATUS_OPTIONS } from '@/components/pages/costs/costOptions';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { COST_CATEGORY_LABELS, type CostFilter, type CostItem } from '@/domain/api/costs';
import type { Project } from '@/domain/api/projects';
import { useCostList } from '@/services/api/costs';
import { useFullRefresh } from '@/services/api/useFullRefresh';
import { formatDay } from '@/utils/formatDate';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { CostAmount, CostRow } from './CostRow';
import { CostSheet } from './CostSheet';

function renderTwoLines(text: string, caption: string) {
  return (
    <View className="py-1">
      <Text numberOfLines={1}>{text}</Text>
      <Text variant="caption" numberOfLines={1}>
        {caption}
      </Text>
    </View>
  );
}

const COLUMNS: TableColumn<CostItem>[] = [
  {
    title: 'Cost',
    flex: 2,
    renderCell: (cost) =>
      renderTwoLines(cost.description, joinDetails(COST_CATEGORY_LABELS[cost.category], cost.storeId, cost.siteName)),
  },
  {
    title: 'Added by',
    renderCell: (cost) => renderTwoLines(cost.vendorName ?? cost.createdByName, formatDay(cost.createdAt)),
  },
  { title: 'Status', width: 100, renderCell: (cost) => <StatusBadge status={cost.status} /> },
  { title: 'Amount', width: 140, isRightAligned: true, renderCell: (cost) => <CostAmount cost={cost} /> },
];

type CostLedgerProps = {
  project: Project;
  filter: CostFilter;
  onFilterChange: (changes: CostFilterParams) => void;
  vendorOptions: SelectOption[];
  variant: 'table' | 'cards';
  /** Scrolls with the `cards` variant. */
  header?: ReactNode;
  addButton?: ReactNode;
};

export function CostLedger(props: CostLedgerProps) {
  const { project, filter, onFilterChange, vendorOptions, variant, header, addButton } = props;
  const result = useFullRefresh(useCostList({ id: project.id, query: filter }, { keepsPreviousData: true }));
  const [openCost, setOpenCost] = useState<CostItem>();
  const totalCount = result.firstPage?.totalCount ?? 0;
  const isFiltered = Object.values(filter).some(Boolean);

  const source: ItemSource<CostItem> = {
    result,
    getKey: (cost) => cost.id,
    empty: {
      icon: 'receipt',
      title: 'No costs yet',
      message: 'Open a site to add a cost for it.',
    },
    onClearFilters: isFiltered ? () => onFilterChange(CLEARED_COST_FILTER) : undefined,
  };
  const filterChips = (
    <ChipRow>
      <FilterChip
        label="Status"
        options={COST_STATUS_OPTIONS}
        value={filter.status}
        onChange={(costStatus) => onFilterChange({ costStatus })}
      />
      <FilterChip
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(costCategory) => onFilterChange({ costCategory })}
      />
      {(vendorOptions.length > 1 || filter.vendorId !== undefined) && (
        <FilterChip
          label="Vendor"
          options={vendorOptions}
          value={filter.vendorId}
          onChange={(costVendorId) => onFilterChange({ costVendorId })}
        />
      )}
    </ChipRow>
  );
  const countRow = (
    <View
      className={variant === 'table' ? 'ml-auto flex-row items-center gap-3' : 'flex-row items-center justify-between'}
    >
      <Text color="muted">{totalCount > 0 && formatQuantity(totalCount, 'cost')}</Text>
      {addButton}
    </View>
  );
  const toolbar = (
    <>
      {(isFiltered || result.data?.length !== 0) && filterChips}
      {countRow}
    </>
  );

  return (
    <>
      {variant === 'table' ? (
        <DataTable
          {...source}
          accessibilityLabel="Costs"
          columns={COLUMNS}
          toolbar={toolbar}
          onRowPress={setOpenCost}
        />
      ) : (
        <ItemList
          {...source}
          header={
            <>
              {header}
              {toolbar}
            </>
          }
          renderItem={(cost) => (
            <Card isFlush>
              <CostRow cost={cost} onPress={() => setOpenCost(cost)} />
            </Card>
          )}
        />
      )}
      {openCost && (
        <CostSheet cost={openCost} closedReason={getClosedReason(project)} onClose={() => setOpenCost(undefined)} />
      )}
    </>
  );
}
