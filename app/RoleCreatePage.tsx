import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { sourceRoleId?: string; outboxRef?: string } | undefined;

export function RoleCreatePage({ route }: PageProps<Params>) {
  return <Screen title="New role" />;
}
