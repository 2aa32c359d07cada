import type { PageProps } from '@/components/layout/navigation';
import { OrganisationSettingsScreen } from '@/components/pages/organisations/OrganisationSettingsScreen';

export function OrganisationSettingsPage({ route }: PageProps<{ outboxRef?: string } | undefined>) {
  return <OrganisationSettingsScreen {...route.params} />;
}
