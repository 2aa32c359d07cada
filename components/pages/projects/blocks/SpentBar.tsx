import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/theme';
import { type Budget, getSpentPercent, isNearCap } from '@/domain/cap';
import { formatMoney } from '@/utils/formatMoney';

export function getBudgetTone(budget: Budget): Tone {
  return isNearCap(budget) ? 'amber' : 'navy';
}

export function CapProgressBar({ budget }: { budget: Budget }) {
  return (
    <ProgressBar
      progress={getSpentPercent(budget) / 100}
      tone={getBudgetTone(budget)}
      accessibilityLabel="Share of the cap spent"
    />
  );
}

export function SpentBar({ budget }: { budget: Budget }) {
  const { committedCost, costCap, currency } = budget;
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text color="muted" className="shrink">
          Spent <Text variant="label">{formatMoney(committedCost, currency)}</Text> / {formatMoney(costCap, currency)}
        </Text>
        <Text variant="label" tone={getBudgetTone(budget)}>
          {getSpentPercent(budget)}%
        </Text>
      </View>
      <CapProgressBar budget={budget} />
    </View>
  );
}
