import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { COST_CATEGORY_LABELS, type CostItem } from '@/domain/api/costs';
import { formatDay } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

/** An amount that no longer counts towards the cap is struck through. A paper clip marks a cost with a quote. */
export function CostAmount({ cost }: { cost: CostItem }) {
  const isCommitted = cost.status === 'pending' || cost.status === 'approved';
  return (
    <View className="flex-row items-center gap-1.5">
      {cost.documentUrl !== null && <Icon name="attach" size={14} color="muted" />}
      <Text variant="label" color={isCommitted ? 'ink' : 'muted'} className={isCommitted ? undefined : 'line-through'}>
        {formatMoney(cost.amount, cost.currency)}
      </Text>
    </View>
  );
}

export function CostRow({ cost, onPress }: { cost: CostItem; onPress: () => void }) {
  const source = joinDetails(cost.vendorName ?? cost.createdByName, formatDay(cost.createdAt));
  return (
    <ListRow
      title={cost.description}
      subtitle={`${joinDetails(COST_CATEGORY_LABELS[cost.category], cost.storeId)}\n${source}`}
      trailing={
        <View className="items-end gap-1">
          <CostAmount cost={cost} />
          <StatusBadge status={cost.status} />
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
