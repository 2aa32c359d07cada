import { type PageProps, useAppNavigation } from '@/components/layout/navigation';
import { type CostFilterParams, parseCostFilter } from '@/components/pages/costs/costFilterParams';
import { CostsScreen } from '@/components/pages/costs/CostsScreen';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';

type Params = { projectId: string } & CostFilterParams;

export function CostsPage({ route }: PageProps<Params>) {
  const navigation = useAppNavigation();
  return (
    <ProjectLoader projectId={route.params.projectId} title="Costs">
      {(project) => (
        <CostsScreen project={project} filter={parseCostFilter(route.params)} onFilterChange={navigation.setParams} />
      )}
    </ProjectLoader>
  );
}
