import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { outboxRef?: string } | undefined;

export function InvitePage({ route }: PageProps<Params>) {
  return <Screen title="Invite" />;
}
