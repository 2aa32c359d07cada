import Big from 'big.js';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import type { Forecast } from '@/domain/api/rates';
import type { Budget } from '@/domain/cap';
import { hasSiteRestriction } from '@/domain/scope';
import { useForecast } from '@/services/api/rates';
import { useMember } from '@/services/session/hooks';
import { formatMoney } from '@/utils/formatMoney';
import { formatQuantity } from '@/utils/formatNumber';

import { RateCardLink } from './blocks/RateCardLink';

type ForecastAmounts = NonNullable<Forecast['amounts']>;

function describeBasis(forecast: Forecast, amounts: ForecastAmounts, currency: string): string {
  const { estimatedSiteCount, unsurveyedSiteCount, missingRateSiteCount } = forecast;
  const estimates = `${formatMoney(amounts.estimated, currency)} estimated for ${formatQuantity(estimatedSiteCount, 'surveyed site')}`;
  const remainingSiteCount = unsurveyedSiteCount + missingRateSiteCount;
  if (remainingSiteCount === 0) return `${estimates}, with none left to survey.`;

  const average = formatMoney(amounts.averagePerSite, currency);
  const remainingWork = missingRateSiteCount > 0 ? 'survey or price' : 'survey';
  return `${estimates}, plus their average of ${average} a site for ${formatQuantity(remainingSiteCount, 'site')} still to ${remainingWork}.`;
}

function ForecastFigures({ forecast, budget }: { forecast: Forecast; budget: Budget }) {
  const isPartial = hasSiteRestriction(useMember());
  const { amounts } = forecast;
  if (!amounts) {
    return <Text color="muted">The forecast appears once a recce is approved and its element types have rates.</Text>;
  }

  const excess = Big(amounts.forecast).minus(budget.costCap);
  const difference = formatMoney(excess.abs(), budget.currency);
  const isOverCap = excess.gt(0);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="headline">{formatMoney(amounts.forecast, budget.currency)}</Text>
        {isOverCap && <Badge tone="red" icon="warning" label={`${difference} over cap`} />}
        {!isOverCap && !isPartial && <Badge tone="green" icon="check" label={`${difference} under cap`} />}
        {isPartial && <Badge label="Your sites only" />}
      </View>
      <ProgressBar
        progress={Big(amounts.forecast).div(budget.costCap).toNumber()}
        tone={isOverCap ? 'red' : 'green'}
        accessibilityLabel="Forecast as a share of the cap"
      />
      <Text color="muted">{describeBasis(forecast, amounts, budget.currency)}</Text>
    </>
  );
}

export function ForecastCard({ projectId, budget }: { projectId: string; budget: Budget }) {
  const result = useForecast({ id: projectId });
  return (
    <Card title="Forecast" accessory={<RateCardLink projectId={projectId} />}>
      <QueryView isCompact result={result} skeleton={<Skeleton className="h-24" />}>
        {(forecast) => (
          <>
            <ForecastFigures forecast={forecast} budget={budget} />
            {forecast.missingRateSiteCount > 0 && (
              <Notice
                tone="amber"
                title={`Rate missing for ${formatQuantity(forecast.missingRateSiteCount, 'surveyed site')}`}
                message={forecast.missingRateTypes.join(', ')}
              />
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}
