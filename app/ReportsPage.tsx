import { type PageProps, useAppNavigation } from '@/components/layout/navigation';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';
import { ReportsScreen } from '@/components/pages/reports/ReportsScreen';
import { type SiteFilter, siteFilterSchema } from '@/domain/api/sites';

type Params = { projectId: string; reportId?: string } & SiteFilter;

export function ReportsPage({ route }: PageProps<Params>) {
  const navigation = useAppNavigation();
  const { projectId, reportId } = route.params;
  return (
    <ProjectLoader projectId={projectId} title="Reports">
      {(project) => (
        <ReportsScreen
          project={project}
          reportId={reportId}
          filter={siteFilterSchema.safeParse(route.params).data ?? {}}
          onFilterChange={(filter) => navigation.replaceParams({ projectId, ...filter })}
        />
      )}
    </ProjectLoader>
  );
}
