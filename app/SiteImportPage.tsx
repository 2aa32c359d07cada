import type { PageProps } from '@/components/layout/navigation';
import { SiteImportScreen } from '@/components/pages/site-import/SiteImportScreen';

type Params = { projectId: string };

export function SiteImportPage({ route }: PageProps<Params>) {
  return <SiteImportScreen projectId={route.params.projectId} />;
}
