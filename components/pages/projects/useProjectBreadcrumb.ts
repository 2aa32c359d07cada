import { useAppNavigation } from '@/components/layout/navigation';
import type { Breadcrumb } from '@/components/layout/WideHeader';
import type { Project } from '@/domain/api/projects';

export function useProjectBreadcrumb(project: Pick<Project, 'id' | 'name'>): Breadcrumb {
  const navigation = useAppNavigation();
  return {
    label: project.name,
    onPress: () => navigation.popTo('Project', { projectId: project.id }, { merge: true }),
  };
}
