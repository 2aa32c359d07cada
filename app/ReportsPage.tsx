import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { SiteFilter } from '@/domain/api/sites';

type Params = { projectId: string } & SiteFilter;

export function ReportsPage({ route }: PageProps<Params>) {
  return <Screen title="Reports" />;
}
