import type { Action } from '@/components/common/Button';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { hasRight } from '@/domain/rights';
import { type ProjectStatus, STATUS_LABELS } from '@/domain/statuses';
import { useProjectList } from '@/services/api/projects';
import { useMember } from '@/services/session/hooks';

import { ProjectList } from './blocks/ProjectList';

const STATUS_TABS = (['active', 'draft', 'closed'] as const).map((value) => ({ value, label: STATUS_LABELS[value] }));

const EMPTY_STATUS_MESSAGES: Record<ProjectStatus, string> = {
  active: 'Your other projects are under Draft and Closed.',
  draft: 'A project saved as a draft waits here until it is activated.',
  closed: 'Finished projects are kept here, read-only.',
};

function buildNoProjectsState(createAction: Action | false): EmptyStateProps {
  const message = createAction
    ? 'Create a project, set its cost cap, then add or import its sites.'
    : 'Projects appear here once you are given access to their sites.';
  return { icon: 'store', title: 'No projects yet', message, action: createAction };
}

export function ProjectsScreen({ status }: { status: ProjectStatus }) {
  const navigation = useAppNavigation();
  const member = useMember();

  const projects = useProjectList({ query: { status } });
  const projectsOfAnyStatus = useProjectList(projects.data?.length === 0 ? { query: { limit: 1 } } : null);
  const hasNoProjects = projectsOfAnyStatus.data?.length === 0;

  const createAction: Action | false = hasRight(member, 'project.create') && {
    label: 'New project',
    icon: 'add',
    onPress: () => navigation.navigate('ProjectCreate'),
  };
  const emptyState: EmptyStateProps = hasNoProjects
    ? buildNoProjectsState(createAction)
    : { icon: 'folder', title: `No ${status} projects`, message: EMPTY_STATUS_MESSAGES[status] };

  return (
    <Screen isFixed title="Projects" subtitle={member.orgName} primaryAction={!hasNoProjects && createAction}>
      {!hasNoProjects && (
        <SegmentedTabs
          accessibilityLabel="Project status"
          tabs={STATUS_TABS}
          value={status}
          onChange={(nextStatus) => navigation.navigate('Tabs', { screen: 'Projects', params: { status: nextStatus } })}
        />
      )}
      <QueuedWritesNotice endpointName="createProject" />
      <ProjectList
        result={projectsOfAnyStatus.isLoading ? { data: undefined } : projects}

        empty={emptyState}
      />
    </Screen>
  );
}
