import { View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Project } from '@/domain/api/projects';
import { useOutboxStatus } from '@/services/outbox/hooks';

const BANNER_CLASS_NAME = 'flex-row items-center gap-3 rounded-card bg-card px-4 py-2.5';

const STATUS_MESSAGES = { draft: 'No visits or costs yet.', closed: 'Read-only.' };

/** Explains an unsent change, or a draft or closed project. `action` makes that project active. */
export function ProjectStatusBanner({ project, action }: { project: Project; action?: Action }) {
  const hasUnsentChange = useOutboxStatus(project.id) !== null;
  if (hasUnsentChange) {
    return (
      <View className={BANNER_CLASS_NAME}>
        <QueuedBadge targetId={project.id} />
        <Text color="muted" className="flex-1">
          A change to this project is in your outbox.
        </Text>
      </View>
    );
  }
  if (project.status === 'active') return null;
  return (
    <View className={BANNER_CLASS_NAME}>
      <StatusBadge status={project.status} />
      <Text color="muted" className="flex-1">
        {STATUS_MESSAGES[project.status]}
      </Text>
      {action && <TextLink label={action.label} onPress={action.onPress} />}
    </View>
  );
}
