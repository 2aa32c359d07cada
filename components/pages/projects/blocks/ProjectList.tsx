import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { DataTable, type TableColumn } from '@/components/common/DataTable';
import { Divider } from '@/components/common/Divider';
import { Dot } from '@/components/common/Dot';
import { ItemList, type ItemSource } from '@/components/common/ItemList';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { type BarSegment, SegmentedBar } from '@/components/common/SegmentedBar';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';
import type { Project } from '@/domain/api/projects';
import { getBudget } from '@/domain/cap';
import { APPROVAL_RIGHTS, BUDGET_RIGHTS } from '@/domain/rights';
import { useHasRight } from '@/services/session/hooks';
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

function ProjectCard({ project, onPress }: { project: Project; onPress: () => void }) {
  const budget = getBudget(project);
  return (
    <Card onPress={onPress} className="grow">
      <View className="grow flex-row items-start gap-3">
        <ProjectHeading project={project} className="flex-1" />
        <ProjectBadges project={project} />
      </View>
      <DeploymentSummary counts={project.deployCounts} className="gap-2" />
      {budget && (
        <>
          <Divider />
          <SpentBar budget={budget} />
        </>
      )}
    </Card>
  );
}

function renderBudgetCell(project: Project) {
  const budget = getBudget(project);
  return budget && <SpentBar budget={budget} />;
}

function buildColumns(hasBudget: boolean): TableColumn<Project>[] {
  return [
    { title: 'Project', renderCell: (project) => <ProjectHeading project={project} className="py-3" /> },
    { title: 'Ends', width: 110, minTableWidth: 1000, renderCell: (project) => formatDate(project.endDate) },
    {
      title: 'Deployment',
      renderCell: (project) => (
        <DeploymentSummary counts={project.deployCounts} className="flex-col-reverse gap-2 pr-4 pt-0.5" />
      ),
    },
    ...(hasBudget ? [{ title: 'Budget', renderCell: renderBudgetCell }] : []),
    {
      title: 'Approvals',
      width: 140,
      isRightAligned: true,
      renderCell: (project) => <ProjectBadges project={project} />,
    },
  ];
}

export function ProjectList(props: Pick<ItemSource<Project>, 'result' | 'empty'> & { header: ReactNode }) {
  const { header, ...source } = props;
  const navigation = useAppNavigation();
  const hasBudget = useHasRight(...BUDGET_RIGHTS);
  const hasRoomForColumns = useHasRoomForColumns();
  const getKey = (project: Project) => project.id;
  const openProject = (project: Project) => navigation.navigate('Project', { projectId: project.id });

  if (hasRoomForColumns) {
    return (
      <>
        {header}
        <DataTable
          {...source}
          getKey={getKey}
          accessibilityLabel="Projects"
          columns={buildColumns(hasBudget)}
          onRowPress={openProject}
        />
      </>
    );
  }
  return (
    <ItemList
      {...source}
      getKey={getKey}
      header={header}
      renderItem={(project) => <ProjectCard project={project} onPress={() => openProject(project)} />}
    />
  );
}
