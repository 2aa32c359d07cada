import { ScrollView, View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';
import { useRefreshControl } from '@/components/common/useRefreshControl';
import { ApprovalQueueCard } from '@/components/pages/approvals/ApprovalQueueCard';
import { AttentionCard } from '@/components/pages/projects/blocks/AttentionCard';
import { LinkTile } from '@/components/pages/projects/blocks/LinkTile';
import { NextStepsCard } from '@/components/pages/projects/blocks/NextStepsCard';
import { ProgressCard } from '@/components/pages/projects/blocks/ProgressCard';
import { SummaryCards } from '@/components/pages/projects/blocks/SummaryCards';
import type { Dashboard } from '@/components/pages/projects/useDashboard';
import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';
import { ForecastCard } from '@/components/pages/rates/ForecastCard';
import type { Project, ProjectProgress } from '@/domain/api/projects';
import { canSeeCosts, getBudget } from '@/domain/cap';
import { hasAnyRight } from '@/domain/rights';
import { useProject, useProjectProgress } from '@/services/api/projects';
import { useMember } from '@/services/session/hooks';
import { formatDateRange } from '@/utils/formatDate';

/** True until a site has been assigned or visited. */
function isBeingSetUp(project: Project, progress: ProjectProgress | undefined): boolean {
  const { status, siteCount, recceCounts } = project;
  if (status === 'closed') return false;
  return siteCount === 0 || (recceCounts.not_started === siteCount && progress?.unassignedCount === siteCount);
}

export function OverviewTab({ project, dashboard }: { project: Project; dashboard: Dashboard }) {
  const member = useMember();
  const isWide = useIsWide();
  const hasRoomForColumns = useHasRoomForColumns();
  const refreshControl = useRefreshControl(useProject({ id: project.id }));
  const progressResult = useProjectProgress({ id: project.id });
  const { openList } = dashboard;
  const budget = getBudget(project);
  const hasSites = project.siteCount > 0;
  const canSetUp = hasAnyRight(member, ['site.create', 'site.import', 'site.assign']);

  const approvalsCard = project.status !== 'closed' && (
    <ApprovalQueueCard projectId={project.id} onSeeAll={() => dashboard.selectTab('approvals')} />
  );
  const attentionCard = hasSites && progressResult.data && (
    <AttentionCard project={project} progress={progressResult.data} onOpenList={openList} />
  );
  const forecastCard = budget && <ForecastCard projectId={project.id} budget={budget} />;
  const progressCard = hasSites && (
    <QueryView isCompact result={progressResult} skeleton={<CardsSkeleton count={2} />}>
      {(progress) => <ProgressCard progress={progress} onOpenList={openList} />}
    </QueryView>
  );

  return (
    <View className="-mx-4 flex-1 wide:-mb-6">
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 wide:gap-4" refreshControl={refreshControl}>
        {canSetUp && isBeingSetUp(project, progressResult.data) && (
          <NextStepsCard project={project} onOpenList={openList} />
        )}
        {!dashboard.isSummaryPinned && (
          <SummaryCards project={project} onOpenList={openList} onOpenCosts={dashboard.openCosts} />
        )}
        {!isWide && (
          <View className="flex-row gap-3">
            {canSeeCosts(member) && <LinkTile label="Costs" icon="money" onPress={dashboard.openCosts} />}
            <LinkTile label="Reports" icon="document" onPress={dashboard.openReports} />
          </View>
        )}
        {hasRoomForColumns ? (
          <View className="flex-row gap-4">
            <View className="grow-[2] basis-4 gap-4">
              {progressCard}
              {approvalsCard}
            </View>
            <View className="flex-1 gap-4">
              {forecastCard}
              {attentionCard}
            </View>
          </View>
        ) : (
          <>
            {approvalsCard}
            {attentionCard}
            {forecastCard}
            {progressCard}
          </>
        )}
        {!isWide && (
          <Text variant="caption" className="text-center">
            Project dates: {formatDateRange(project.startDate, project.endDate)}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}
