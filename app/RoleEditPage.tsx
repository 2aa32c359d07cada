import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { roleId: string; outboxRef?: string };

export function RoleEditPage({ route }: PageProps<Params>) {
  return <Screen title="Edit role" />;
}
