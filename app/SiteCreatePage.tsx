import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { projectId: string; storeId?: string; outboxRef?: string };

export function SiteCreatePage({ route }: PageProps<Params>) {
  return <Screen title="Add site" />;
}
