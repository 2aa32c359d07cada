import { RolesScreen } from '@/components/pages/roles/RolesScreen';

export function RolesPage() {
  return <RolesScreen />;
}
