import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { projectId: string };

export function CostsPage({ route }: PageProps<Params>) {
  return <Screen title="Costs" />;
}
