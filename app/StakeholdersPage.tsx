import type { PageProps } from '@/components/layout/navigation';
import { StakeholdersScreen } from '@/components/pages/stakeholders/StakeholdersScreen';
import type { MembershipFilter } from '@/domain/api/memberships';

export function StakeholdersPage({ route }: PageProps<MembershipFilter | undefined>) {
  return <StakeholdersScreen {...route.params} />;
}
