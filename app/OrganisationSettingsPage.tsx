import { Screen } from '@/components/layout/Screen';

export function OrganisationSettingsPage() {
  return <Screen title="Organisation" />;
}
