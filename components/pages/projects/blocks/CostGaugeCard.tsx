import { View } from 'react-native';
import { ProgressRing } from 'react-native-chart-kit/v2';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { colors, tones } from '@/constants/theme';
import { type Budget, getRemainingAmount, getSpentPercent, isNearCap } from '@/domain/cap';
import { formatMoney } from '@/utils/formatMoney';

import { getBudgetTone } from './SpentBar';

// ProgressRing draws on at least 120 px, so a negative margin removes the space around the smaller ring.
const CHART_SIZE = 120;
const RING_RADIUS = 45;
const RING_WIDTH = 10;
const CHART_STYLE = { margin: RING_RADIUS + RING_WIDTH / 2 - CHART_SIZE / 2 };
const CHART_THEME = { background: colors.transparent };

/** A longer amount takes a smaller variant. */
const MAX_HEADLINE_LENGTH = 12;

function CostRing({ budget }: { budget: Budget }) {
  const percent = getSpentPercent(budget);
  return (
    <View style={CHART_STYLE}>
      <ProgressRing
        value={percent / 100}
        width={CHART_SIZE}
        height={CHART_SIZE}
        radius={RING_RADIUS}
        strokeWidth={RING_WIDTH}
        color={tones[getBudgetTone(budget)].solid}
        backgroundRingColor={colors.track}
        theme={CHART_THEME}
        accessibilityLabel={`${percent}% of cap`}
      />
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        <Text variant="section" weight="bold" maxFontSizeMultiplier={1.3}>
          {percent}%
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          of cap
        </Text>
      </View>
    </View>
  );
}

type CostGaugeCardProps = { budget: Budget; onPress: () => void; className?: string };

export function CostGaugeCard({ budget, onPress, className }: CostGaugeCardProps) {
  const { committedCost, costCap, currency } = budget;
  const spent = formatMoney(committedCost, currency);
  return (
    <Card onPress={onPress} className={className}>
      <View className="grow flex-row items-center gap-4">
        <CostRing budget={budget} />
        <View className="flex-1">
          <Text variant="caption">Spent</Text>
          <Text
            variant={spent.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {spent}
          </Text>
          <Text color="muted">of {formatMoney(costCap, currency)} cap</Text>
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isNearCap(budget) && (
              <Badge tone="amber" icon="warning" label={getSpentPercent(budget) === 100 ? 'At cap' : 'Near cap'} />
            )}
            <Text variant="caption" weight="medium" tone={getBudgetTone(budget)}>
              {formatMoney(getRemainingAmount(budget), currency)} left
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}
