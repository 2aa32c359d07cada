import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { SiteFilter } from '@/domain/api/sites';

type Params = { projectId: string; tab?: string } & SiteFilter;

export function ProjectPage({ route }: PageProps<Params>) {
  return <Screen title="Project" />;
}
