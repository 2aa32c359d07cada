import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DataTable, type TableColumn } from '@/components/common/DataTable';
import { ItemList, type ItemSource } from '@/components/common/ItemList';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { TwoLineCell } from '@/components/common/TwoLineCell';
import { useIsWide } from '@/components/common/useIsWide';
import { CLEARED_COST_FILTER } from '@/components/pages/costs/costFilterParams';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { COST_CATEGORY_LABELS, type CostItem } from '@/domain/api/costs';
import type { Project } from '@/domain/api/projects';
import { useCostList } from '@/services/api/costs';
import { formatDay } from '@/utils/formatDate';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { CostFilterChips, type CostFilterChipsProps } from './CostFilterChips';
import { CostAmount, CostRow } from './CostRow';
import { CostSheet } from './CostSheet';

const COLUMNS: TableColumn<CostItem>[] = [
  {
    title: 'Cost',
    flex: 2,
    renderCell: (cost) => (
      <TwoLineCell
        text={cost.description}
        caption={joinDetails(COST_CATEGORY_LABELS[cost.category], cost.storeId, cost.siteName)}
      />
    ),
  },
  {
    title: 'Added by',
    renderCell: (cost) => (
      <TwoLineCell text={cost.vendorName ?? cost.createdByName} caption={formatDay(cost.createdAt)} />
    ),
  },
  { title: 'Status', width: 100, renderCell: (cost) => <StatusBadge status={cost.status} /> },
  { title: 'Amount', width: 140, isRightAligned: true, renderCell: (cost) => <CostAmount cost={cost} /> },
];

type CostLedgerProps = CostFilterChipsProps & {
  project: Project;
  /** Scrolls with the cards on a phone. The table has none. */
  header?: ReactNode;
  addButton?: ReactNode;
};

export function CostLedger(props: CostLedgerProps) {
  const { project, filter, onFilterChange, vendorOptions, header, addButton } = props;
  const isWide = useIsWide();
  const result = useCostList({ id: project.id, query: filter }, { keepsPreviousData: true });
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
  const toolbar = (
    <>
      {(isFiltered || result.data?.length !== 0) && (
        <CostFilterChips filter={filter} onFilterChange={onFilterChange} vendorOptions={vendorOptions} />
      )}
      <View className="flex-row items-center gap-3 wide:ml-auto">
        <Text color="muted">{totalCount > 0 && formatQuantity(totalCount, 'cost')}</Text>
        {addButton}
      </View>
    </>
  );

  return (
    <>
      {isWide ? (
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
