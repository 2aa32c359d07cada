import type { PageProps } from '@/components/layout/navigation';
import { RoleCreateScreen, type RoleCreateScreenProps } from '@/components/pages/roles/RoleCreateScreen';

export function RoleCreatePage({ route }: PageProps<RoleCreateScreenProps | undefined>) {
  return <RoleCreateScreen {...route.params} />;
}
