import type { PageProps } from '@/components/layout/navigation';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';
import { SiteImportScreen } from '@/components/pages/site-import/SiteImportScreen';

type Params = { projectId: string };

export function SiteImportPage({ route }: PageProps<Params>) {
  return (
    <ProjectLoader projectId={route.params.projectId} title="Import sites">
      {(project) => <SiteImportScreen project={project} />}
    </ProjectLoader>
  );
}
