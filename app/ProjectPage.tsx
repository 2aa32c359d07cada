import type { PageProps } from '@/components/layout/navigation';
import { DashboardSkeleton } from '@/components/pages/projects/blocks/DashboardSkeleton';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';
import { ProjectScreen } from '@/components/pages/projects/ProjectScreen';
import type { DashboardParams } from '@/components/pages/projects/useDashboard';

export function ProjectPage({ route }: PageProps<DashboardParams>) {
  return (
    <ProjectLoader projectId={route.params.projectId} title="Project" skeleton={<DashboardSkeleton />}>
      {(project) => <ProjectScreen project={project} params={route.params} />}
    </ProjectLoader>
  );
}
