import type { PageProps } from '@/components/layout/navigation';
import { VisitConfirmationScreen } from '@/components/pages/visits/VisitConfirmationScreen';
import { type VisitKind, visitKindSchema } from '@/domain/statuses';

type Params = { siteId: string; kind: VisitKind; clientRef: string; isOutcome?: 'true' };

export function VisitConfirmationPage({ route }: PageProps<Params>) {
  const { siteId, kind, clientRef, isOutcome } = route.params;
  return (
    <VisitConfirmationScreen
      siteId={siteId}
      kind={visitKindSchema.catch('recce').parse(kind)}
      isOutcome={isOutcome === 'true'}
      clientRef={clientRef}
    />
  );
}
