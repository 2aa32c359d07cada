import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { type EstimateLine, RATE_UNIT_LABELS } from '@/domain/api/rates';
import type { SiteDetail } from '@/domain/api/sites';
import { useSiteEstimate } from '@/services/api/rates';
import { formatMoney } from '@/utils/formatMoney';
import { formatDecimal, formatQuantity } from '@/utils/formatNumber';

import { RateCardLink } from './blocks/RateCardLink';
import { formatRate } from './formatRate';

function describeLine({ quantity, unit, rate }: EstimateLine, currency: string): string {
  const measure =
    unit === 'piece'
      ? formatQuantity(Number(quantity), 'piece')
      : `${formatDecimal(Number(quantity), 2)} ${RATE_UNIT_LABELS[unit]}`;
  return rate ? `${measure} at ${formatRate(rate, unit, currency)}` : measure;
}

export function SiteEstimateCard({ site }: { site: SiteDetail }) {
  const result = useSiteEstimate({ id: site.id });
  const { currency } = site.project;

  return (
    <Card title="Estimate" accessory={<RateCardLink projectId={site.projectId} />}>
      <QueryView isCompact result={result} skeleton={<Skeleton className="h-20" />}>
        {({ lines, totalAmount }) => (
          <>
            <View className="gap-1">
              {lines.map((line) => (
                <ListRow
                  key={line.elementId}
                  isFlush
                  title={line.type}
                  subtitle={describeLine(line, currency)}
                  trailing={
                    line.amount ? (
                      <Text>{formatMoney(line.amount, currency)}</Text>
                    ) : (
                      <Badge tone="amber" label="Rate missing" />
                    )
                  }
                />
              ))}
            </View>
            <Divider />
            {totalAmount ? (
              <View className="flex-row items-center justify-between gap-3">
                <Text color="muted">Estimated total</Text>
                <Text variant="title">{formatMoney(totalAmount, currency)}</Text>
              </View>
            ) : (
              <Text color="muted">The total appears once every element type has a rate.</Text>
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}
