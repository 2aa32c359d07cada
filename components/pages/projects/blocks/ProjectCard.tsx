import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Dot } from '@/components/common/Dot';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { type BarSegment, SegmentedBar } from '@/components/common/SegmentedBar';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Project } from '@/domain/api/projects';
import { getBudget } from '@/domain/cap';
import { APPROVAL_RIGHTS } from '@/domain/rights';
import { useHasRight } from '@/services/session/hooks';
import { formatCount, formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { SpentBar } from './SpentBar';

function DeploymentSummary({ counts }: { counts: Project['deployCounts'] }) {
  const segments: BarSegment[] = [
    { label: 'done', count: counts.completed, tone: 'green' },
    { label: 'under way', count: counts.in_progress + counts.submitted + counts.rejected, tone: 'navy' },
    { label: 'pending', count: counts.pending, tone: 'blue' },
  ];
  return (
    <View className="gap-2">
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

export function ProjectCard({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const canApprove = useHasRight(...Object.values(APPROVAL_RIGHTS));
  const budget = getBudget(project);
  const approvalLabel = `${formatCount(project.pendingApprovalCount)} ${canApprove ? 'to approve' : 'in review'}`;

  return (
    <Card onPress={() => navigation.navigate('Project', { projectId: project.id })} className="grow">
      <View className="grow flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {project.name}
          </Text>
          <Text color="muted">{joinDetails(project.client, formatQuantity(project.siteCount, 'site'))}</Text>
        </View>
        <View className="items-end gap-1">
          {project.pendingApprovalCount > 0 && project.status !== 'closed' && (
            <Badge tone="amber" label={approvalLabel} />
          )}
          <QueuedBadge targetId={project.id} />
        </View>
      </View>
      <DeploymentSummary counts={project.deployCounts} />
      {budget && (
        <>
          <Divider />
          <SpentBar budget={budget} />
        </>
      )}
    </Card>
  );
}
