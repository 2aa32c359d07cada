import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { siteId: string; section?: string };

export function SitePage({ route }: PageProps<Params>) {
  return <Screen title="Site" />;
}
