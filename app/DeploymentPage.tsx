import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { siteId: string; outboxRef?: string };

export function DeploymentPage({ route }: PageProps<Params>) {
  return <Screen title="Deployment" />;
}
