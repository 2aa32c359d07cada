import { Screen } from '@/components/layout/Screen';

export function StakeholdersPage() {
  return <Screen title="Stakeholders" />;
}
