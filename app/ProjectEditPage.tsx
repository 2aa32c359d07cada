import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { projectId: string; outboxRef?: string };

export function ProjectEditPage({ route }: PageProps<Params>) {
  return <Screen title="Edit project" />;
}
