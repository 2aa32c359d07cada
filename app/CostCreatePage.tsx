import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { projectId: string; siteId?: string };

export function CostCreatePage({ route }: PageProps<Params>) {
  return <Screen title="Add cost" />;
}
