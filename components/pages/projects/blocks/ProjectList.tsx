import { View } from 'react-native';

import { AdaptiveList } from '@/components/common/AdaptiveList';
import { Badge } from '@/components/common/Badge';
import type { TableColumn } from '@/components/common/DataTable';
import { Divider } from '@/components/common/Divider';
import { Dot } from '@/components/common/Dot';
import type { ItemSource } from '@/components/common/ItemList';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { type BarSegment, SegmentedBar } from '@/components/common/SegmentedBar';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';
import type { Project } from '@/domain/api/projects';
import { getBudget } from '@/domain/cap';
import { APPROVAL_RIGHTS, canSeeBudget } from '@/domain/rights';
import { useHasRight, useMember } from '@/services/session/hooks';
import { formatDate } from '@/utils/formatDate';
import { formatCount, formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { SpentBar } from './SpentBar';

function DeploymentSummary({ counts, className }: { counts: Project['deployCounts']; className: string }) {
  const segments: BarSegment[] = [
    { label: 'done', count: counts.completed, tone: 'green' },
    { label: 'under way', count: counts.in_progress + counts.submitted + counts.rejected, tone: 'navy' },
    { label: 'pending', count: counts.pending, tone: 'blue' },
  ];
  return (
    <View className={className}>
      <SegmentedBar height={6} segments={[...segments, { label: 'blocked', count: counts.blocked, tone: 'grey' }]} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {segments.map(({ label, count, tone }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <Dot tone={tone} />
            <Text variant="caption">
              {formatCount(count)} {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function ProjectHeading({ project, className }: { project: Project; className: string }) {
  return (
    <View className={className}>
      <Text variant="title" numberOfLines={2}>
        {project.name}
      </Text>
      <Text color="muted">{joinDetails(project.client, formatQuantity(project.siteCount, 'site'))}</Text>
    </View>
  );
}

function ProjectBadges({ project }: { project: Project }) {
  const canApprove = useHasRight(...Object.values(APPROVAL_RIGHTS));
  const approvalLabel = `${formatCount(project.pendingApprovalCount)} ${canApprove ? 'to approve' : 'in review'}`;
  return (
    <View className="items-end gap-1">
      {project.pendingApprovalCount > 0 && project.status !== 'closed' && <Badge tone="amber" label={approvalLabel} />}
      <QueuedBadge targetId={project.id} />
    </View>
  );
}

function renderBudget(project: Project) {
  const budget = getBudget(project);
  return budget && <SpentBar budget={budget} />;
}

function renderCardContent(project: Project) {
  const budgetBar = renderBudget(project);
  return (
    <>
      <View className="grow flex-row items-start gap-3">
        <ProjectHeading project={project} className="flex-1" />
        <ProjectBadges project={project} />
      </View>
      <DeploymentSummary counts={project.deployCounts} className="gap-2" />
      {budgetBar && <Divider />}
      {budgetBar}
    </>
  );
}

type Column = TableColumn<Project>;

const NAME_COLUMN: Column = {
  title: 'Project',
  renderCell: (project) => <ProjectHeading project={project} className="py-3" />,
};
const END_DATE_COLUMN: Column = {
  title: 'Ends',
  width: 110,
  minTableWidth: 1000,
  renderCell: (project) => formatDate(project.endDate),
};
const DEPLOYMENT_COLUMN: Column = {
  title: 'Deployment',
  renderCell: (project) => (
    <DeploymentSummary counts={project.deployCounts} className="flex-col-reverse gap-2 pr-4 pt-0.5" />
  ),
};
const BUDGET_COLUMN: Column = { title: 'Budget', renderCell: renderBudget };
/** Stacks the deployment and the budget, for a table that is too narrow for both columns. */
const PROGRESS_COLUMN: Column = {
  title: 'Progress',
  flex: 1.5,
  renderCell: (project) => (
    <View className="gap-2.5 py-3">
      <DeploymentSummary counts={project.deployCounts} className="flex-col-reverse gap-2" />
      {renderBudget(project)}
    </View>
  ),
};
const APPROVALS_COLUMN: Column = {
  title: 'Approvals',
  width: 128,
  isRightAligned: true,
  renderCell: (project) => <ProjectBadges project={project} />,
};

export function ProjectList(source: Pick<ItemSource<Project>, 'result' | 'empty'>) {
  const navigation = useAppNavigation();
  const separateColumns = canSeeBudget(useMember()) ? [DEPLOYMENT_COLUMN, BUDGET_COLUMN] : [DEPLOYMENT_COLUMN];
  const progressColumns = useHasRoomForColumns() ? separateColumns : [PROGRESS_COLUMN];

  return (
    <AdaptiveList
      {...source}
      accessibilityLabel="Projects"
      getKey={(project) => project.id}
      columns={[NAME_COLUMN, END_DATE_COLUMN, ...progressColumns, APPROVALS_COLUMN]}
      renderCardContent={renderCardContent}
      onItemPress={(project) => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}
