import type { PageProps } from '@/components/layout/navigation';
import { ProjectCreateScreen } from '@/components/pages/projects/ProjectCreateScreen';

type Params = { outboxRef?: string } | undefined;

export function ProjectCreatePage({ route }: PageProps<Params>) {
  return <ProjectCreateScreen outboxRef={route.params?.outboxRef} />;
}
