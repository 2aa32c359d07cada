import type { PageProps } from '@/components/layout/navigation';
import { ProjectLoader } from '@/components/pages/projects/ProjectLoader';
import { RateCardScreen } from '@/components/pages/rates/RateCardScreen';

type Params = { projectId: string; outboxRef?: string };

export function RateCardPage({ route }: PageProps<Params>) {
  return (
    <ProjectLoader isForm projectId={route.params.projectId} title="Rate card">
      {(project) => <RateCardScreen project={project} outboxRef={route.params.outboxRef} />}
    </ProjectLoader>
  );
}
