import { Screen } from '@/components/layout/Screen';

export function RolesPage() {
  return <Screen title="Roles" />;
}
