import { Badge } from '@/components/common/Badge';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { MEMBERSHIP_STATUS_LABELS } from '@/components/pages/stakeholders/membershipText';
import type { Tone } from '@/constants/theme';
import type { Membership, MembershipStatus } from '@/domain/api/memberships';
import { useOutboxStatus } from '@/services/outbox/hooks';

const STATUS_TONES: Record<MembershipStatus, Tone> = { invited: 'blue', active: 'green', deactivated: 'grey' };

export function MembershipStatusBadge({ membership }: { membership: Membership }) {
  const hasUnsentWrite = useOutboxStatus(membership.id) !== null;
  if (hasUnsentWrite) return <QueuedBadge targetId={membership.id} />;
  return <Badge label={MEMBERSHIP_STATUS_LABELS[membership.status]} tone={STATUS_TONES[membership.status]} />;
}
