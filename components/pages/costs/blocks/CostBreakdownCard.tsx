import Big from 'big.js';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import type { CostFilterParams } from '@/components/pages/costs/costFilterParams';
import { toVendorOption } from '@/components/pages/costs/costOptions';
import { COST_CATEGORY_LABELS, type CostSummary, type CostTotals } from '@/domain/api/costs';
import { canSeeBudget } from '@/domain/rights';
import { useMember } from '@/services/session/hooks';
import { formatMoney } from '@/utils/formatMoney';

const GROUPING_TABS = [
  { value: 'category', label: 'By category' },
  { value: 'vendor', label: 'By vendor' },
] as const;

type Grouping = (typeof GROUPING_TABS)[number]['value'];
type CostGroup = { label: string; totals: CostTotals; filter: CostFilterParams };

function getCommittedAmount(totals: CostTotals): Big {
  return Big(totals.approvedAmount).plus(totals.pendingAmount);
}

function listGroups(summary: CostSummary, grouping: Grouping): CostGroup[] {
  if (grouping === 'category') {
    return summary.categories.map((totals) => ({
      label: COST_CATEGORY_LABELS[totals.category],
      totals,
      filter: { costCategory: totals.category },
    }));
  }
  return summary.vendors.map((totals) => {
    const { label, value } = toVendorOption(totals);
    return { label, totals, filter: { costVendorId: value } };
  });
}

type CostBreakdownCardProps = { summary: CostSummary; currency: string; onSelect: (filter: CostFilterParams) => void };

export function CostBreakdownCard({ summary, currency, onSelect }: CostBreakdownCardProps) {
  const [grouping, setGrouping] = useState<Grouping>('category');
  const hasVendorGrouping = canSeeBudget(useMember());
  if (summary.categories.length === 0) return null;

  return (
    <Card title={hasVendorGrouping ? undefined : 'By category'} className="shrink grow basis-64">
      {hasVendorGrouping && (
        <SegmentedTabs
          accessibilityLabel="Group costs"
          tabs={GROUPING_TABS}
          value={grouping}
          onChange={setGrouping}
          isContentWidth={false}
        />
      )}
      <View className="-mx-2 -my-1">
        {listGroups(summary, grouping).map(({ label, totals, filter }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={`${label}: ${formatMoney(getCommittedAmount(totals), currency)}`}
            onPress={() => onSelect(filter)}
            className="gap-1 rounded-badge p-2 hover:bg-subtle active:bg-tint"
          >
            <View className="flex-row justify-between gap-3">
              <Text numberOfLines={1} className="shrink">
                {label}
              </Text>
              <Text variant="label">{formatMoney(getCommittedAmount(totals), currency)}</Text>
            </View>
            <ProgressBar
              tone="blue"
              progress={getCommittedAmount(totals).div(getCommittedAmount(summary)).toNumber()}
              accessibilityLabel="Share of all costs"
            />
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
