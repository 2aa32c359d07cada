import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { VisitKind } from '@/domain/statuses';

type Params = { siteId: string; kind: VisitKind; clientRef: string };

export function VisitConfirmationPage({ route }: PageProps<Params>) {
  return <Screen title="Submitted" />;
}
