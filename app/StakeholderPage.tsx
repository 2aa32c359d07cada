import type { PageProps } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';

type Params = { membershipId: string; outboxRef?: string };

export function StakeholderPage({ route }: PageProps<Params>) {
  return <Screen title="Stakeholder" />;
}
