import type { PageProps } from '@/components/layout/navigation';
import { ProjectEditScreen } from '@/components/pages/projects/ProjectEditScreen';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';

type Params = { projectId: string; outboxRef?: string };

export function ProjectEditPage({ route }: PageProps<Params>) {
  return (
    <ProjectLoader isForm projectId={route.params.projectId} title="Edit project">
      {(project) => <ProjectEditScreen project={project} outboxRef={route.params.outboxRef} />}
    </ProjectLoader>
  );
}
