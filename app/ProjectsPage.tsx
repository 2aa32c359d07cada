import type { PageProps } from '@/components/layout/navigation';
import { ProjectsScreen } from '@/components/pages/projects/ProjectsScreen';
import { type ProjectStatus, projectStatusSchema } from '@/domain/statuses';

type Params = { status?: ProjectStatus } | undefined;

export function ProjectsPage({ route }: PageProps<Params>) {
  return <ProjectsScreen status={projectStatusSchema.catch('active').parse(route.params?.status)} />;
}
