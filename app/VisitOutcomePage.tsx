import type { PageProps } from '@/components/layout/navigation';
import { VisitScreen } from '@/components/pages/visits/VisitScreen';
import { type VisitKind, visitKindSchema } from '@/domain/statuses';

type Params = { siteId: string; kind: VisitKind };

export function VisitOutcomePage({ route }: PageProps<Params>) {
  const { siteId, kind } = route.params;
  return <VisitScreen siteId={siteId} kind={visitKindSchema.catch('recce').parse(kind)} isOutcome />;
}
