import type { PageProps } from '@/components/layout/navigation';
import { CostCreateScreen } from '@/components/pages/costs/CostCreateScreen';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';

type Params = { projectId: string; siteId?: string };

export function CostCreatePage({ route }: PageProps<Params>) {
  return (
    <ProjectLoader isForm projectId={route.params.projectId} title="Add cost">
      {(project) => <CostCreateScreen project={project} siteId={route.params.siteId} />}
    </ProjectLoader>
  );
}
