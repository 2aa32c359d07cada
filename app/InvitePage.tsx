import type { PageProps } from '@/components/layout/navigation';
import { InviteScreen } from '@/components/pages/stakeholders/InviteScreen';

export function InvitePage({ route }: PageProps<{ outboxRef?: string } | undefined>) {
  return <InviteScreen {...route.params} />;
}
