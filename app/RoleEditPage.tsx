import type { PageProps } from '@/components/layout/navigation';
import { RoleEditScreen, type RoleEditScreenProps } from '@/components/pages/roles/RoleEditScreen';

export function RoleEditPage({ route }: PageProps<RoleEditScreenProps>) {
  return <RoleEditScreen {...route.params} />;
}
