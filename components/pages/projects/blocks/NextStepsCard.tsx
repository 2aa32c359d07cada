import { View } from 'react-native';

import { type ActionList, compactActions } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { useSiteCreationActions } from '@/components/pages/projects/useSiteCreationActions';
import type { Project } from '@/domain/api/projects';
import { NO_VALUE_FILTER, type SiteFilter } from '@/domain/api/sites';
import { hasRight } from '@/domain/rights';
import { useAssignees } from '@/services/api/sites';
import { useMember } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';

type Step = { title: string; description: string; isDone: boolean; actions: ActionList };

function StepRow({ step, stepNumber }: { step: Step; stepNumber: number }) {
  return (
    <View className="flex-row gap-3 border-t border-divider pt-3 wide:items-center">
      {step.isDone ? (
        <View
          accessible
          role="img"
          aria-label="Done"
          className="h-8 w-8 items-center justify-center rounded-full bg-green-background"
        >
          <Icon name="check" size={16} tone="green" />
        </View>
      ) : (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-tile">
          <Text variant="label" color="primary">
            {stepNumber}
          </Text>
        </View>
      )}
      <View className="flex-1 gap-2 wide:flex-row wide:items-center">
        <View className="wide:flex-1">
          <Text variant="label">{step.title}</Text>
          <Text color="muted">{step.description}</Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {compactActions(step.actions).map(({ label, onPress }) => (
            <Button key={label} label={label} onPress={onPress} variant="secondary" size="small" />
          ))}
        </View>
      </View>
    </View>
  );
}

type NextStepsCardProps = { project: Project; onOpenList: (filter: SiteFilter) => void };

export function NextStepsCard({ project, onOpenList }: NextStepsCardProps) {
  const navigation = useAppNavigation();
  const member = useMember();
  const { importAction, addAction } = useSiteCreationActions(project);
  const canAssign = hasRight(member, 'site.assign');
  const canInvite = hasRight(member, 'user.manage');
  const assignees = useAssignees(canAssign ? { id: project.id } : null).data ?? [];
  const hasSites = project.siteCount > 0;
  const siteAdvice = importAction
    ? 'Import the client’s store list, or add stores one at a time.'
    : 'Add stores one at a time. A whole store list is imported in the web app.';

  const steps: Step[] = [
    {
      title: 'Add the sites',
      description: hasSites ? `${formatQuantity(project.siteCount, 'site')} added so far.` : siteAdvice,
      isDone: hasSites,
      actions: [importAction, addAction],
    },
    {
      title: 'Invite your team',
      description: canInvite
        ? 'Field executives, vendors and the client’s approver.'
        : 'Ask your administrator to invite field executives, vendors and the client’s approver.',
      isDone: assignees.some((assignee) => assignee.userId !== member.userId),
      actions: [canInvite && { label: 'Invite people', onPress: () => navigation.navigate('Invite') }],
    },
    {
      title: 'Assign the work',
      description: 'Each person finds their stores under My sites.',
      isDone: false,
      actions: [
        canAssign && hasSites && { label: 'Assign sites', onPress: () => onOpenList({ assigneeId: NO_VALUE_FILTER }) },
      ],
    },
  ];

  return (
    <Card title="Next steps">
      {steps.map((step, index) => (
        <StepRow key={step.title} step={step} stepNumber={index + 1} />
      ))}
    </Card>
  );
}
