import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { siteId: string; outboxRef?: string };

export function SiteEditPage({ route }: PageProps<Params>) {
  return <Screen title="Edit site" />;
}
