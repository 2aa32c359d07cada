import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/layout/Screen';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { Project } from '@/domain/api/projects';
import type { Rate } from '@/domain/api/rates';
import { useRateCard } from '@/services/api/rates';
import { useHasRight } from '@/services/session/hooks';

import { formatRate } from './formatRate';
import { RateCardEditor } from './RateCardEditor';

function RateList({ rates, currency }: { rates: Rate[]; currency: string }) {
  if (rates.length === 0) {
    return <EmptyState icon="calculator" title="No element types" message="This project’s rate card is empty." />;
  }
  return (
    <Card isFlush>
      {rates.map(({ type, rate, unit }) => (
        <ListRow
          key={type}
          icon="tag"
          title={type}
          trailing={rate ? formatRate(rate, unit, currency) : 'Rate missing'}
        />
      ))}
    </Card>
  );
}

export function RateCardScreen({ project, outboxRef }: { project: Project; outboxRef?: string }) {
  const result = useRateCard({ id: project.id });
  const breadcrumb = useProjectBreadcrumb(project);
  const closedReason = getClosedReason(project);
  const canEdit = useHasRight('budget.edit') && !closedReason;

  if (canEdit && result.data) {
    const { rates } = result.data;
    // Saving replaces the whole card, so the key restarts the form when a cached card turns out to be stale.
    return <RateCardEditor key={JSON.stringify(rates)} project={project} rates={rates} outboxRef={outboxRef} />;
  }
  return (
    <Screen isNarrow title="Rate card" subtitle={project.name} breadcrumbs={[breadcrumb]} refresh={result}>
      {closedReason && <Notice tone="grey" icon="lock" message={closedReason} />}
      <QueryView result={result}>{({ rates }) => <RateList rates={rates} currency={project.currency} />}</QueryView>
    </Screen>
  );
}
