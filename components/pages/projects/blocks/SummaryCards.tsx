import { View } from 'react-native';

import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';
import type { Project } from '@/domain/api/projects';
import type { SiteFilter } from '@/domain/api/sites';
import { getBudget } from '@/domain/cap';

import { CostGaugeCard } from './CostGaugeCard';
import { StatusCard } from './StatusCard';

type SummaryCardsProps = { project: Project; onOpenList: (filter: SiteFilter) => void; onOpenCosts: () => void };

export function SummaryCards({ project, onOpenList, onOpenCosts }: SummaryCardsProps) {
  const isRow = useHasRoomForColumns();
  const cardClassName = isRow ? 'flex-1' : 'shrink grow basis-72';
  const budget = getBudget(project);
  const gauge = budget && (
    <CostGaugeCard budget={budget} onPress={onOpenCosts} className={isRow ? 'flex-1' : 'w-full'} />
  );

  return (
    <View className="flex-row flex-wrap gap-3 wide:gap-4">
      {!isRow && gauge}
      <StatusCard
        title="Recce"
        statuses={['approved', 'submitted', 'draft', 'rejected', 'not_started']}
        counts={project.recceCounts}
        siteCount={project.siteCount}
        onSelect={(recceStatus) => onOpenList({ recceStatus })}
        className={cardClassName}
      />
      <StatusCard
        title="Deployment"
        statuses={['completed', 'submitted', 'in_progress', 'rejected', 'pending', 'blocked']}
        counts={project.deployCounts}
        siteCount={project.siteCount}
        onSelect={(deployStatus) => onOpenList({ deployStatus })}
        className={cardClassName}
      />
      {isRow && gauge}
    </View>
  );
}
