import type { PageProps } from '@/components/layout/navigation';
import { VisitScreen } from '@/components/pages/visits/VisitScreen';

type Params = { siteId: string };

export function ReccePage({ route }: PageProps<Params>) {
  return <VisitScreen siteId={route.params.siteId} kind="recce" isOutcome={false} />;
}
