import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { projectId: string };

export function SiteImportPage({ route }: PageProps<Params>) {
  return <Screen title="Import sites" />;
}
