import type { PageProps } from '@/components/layout/navigation';
import { StakeholderScreen, type StakeholderScreenProps } from '@/components/pages/stakeholders/StakeholderScreen';

export function StakeholderPage({ route }: PageProps<StakeholderScreenProps>) {
  return <StakeholderScreen {...route.params} />;
}
