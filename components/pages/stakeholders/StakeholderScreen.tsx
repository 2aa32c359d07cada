import { Card } from '@/components/common/Card';
import { LabelledValue } from '@/components/common/LabelledValue';
import { Notice } from '@/components/common/Notice';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import type { Membership } from '@/domain/api/memberships';
import { holdsAllRights } from '@/domain/grants';
import { describeProjectScope, describeSiteScope } from '@/domain/scopeDescriptions';
import { useMembership } from '@/services/api/memberships';
import { useMember } from '@/services/session/hooks';

import { StakeholderSummary } from './blocks/StakeholderSummary';
import { getStakeholderName } from './membershipText';
import { StakeholderForm } from './StakeholderForm';
import { useAccessOptions } from './useAccessOptions';

export type StakeholderScreenProps = { membershipId: string; outboxRef?: string };

function ReadOnlyStakeholder({ membership }: { membership: Membership }) {
  return (
    <Screen isNarrow title={getStakeholderName(membership)}>
      <StakeholderSummary membership={membership} />
      <Notice message="You cannot change this person’s access, because their role has rights that you do not hold." />
      <Card>
        <LabelledValue label="Role" value={membership.roleName} />
        <LabelledValue label="Projects" value={describeProjectScope(membership)} />
        <LabelledValue label="Sites" value={describeSiteScope(membership)} />
      </Card>
    </Screen>
  );
}

export function StakeholderScreen({ membershipId, outboxRef }: StakeholderScreenProps) {
  const member = useMember();
  const membership = useMembership({ id: membershipId });
  const options = useAccessOptions();

  if (!membership.data) return <LoadingScreen isForm title="Stakeholder" result={membership} />;
  if (!options.data) return <LoadingScreen isForm title="Stakeholder" result={options} />;
  if (!holdsAllRights(member, membership.data.rights)) return <ReadOnlyStakeholder membership={membership.data} />;
  return <StakeholderForm membership={membership.data} options={options.data} outboxRef={outboxRef} />;
}
