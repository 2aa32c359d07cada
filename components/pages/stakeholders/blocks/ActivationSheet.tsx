import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useSheetResult } from '@/components/common/useSheetResult';
import { getStakeholderName } from '@/components/pages/stakeholders/membershipText';
import type { Membership } from '@/domain/api/memberships';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useMember } from '@/services/session/hooks';

function describeEffect(membership: Membership, isOwn: boolean): string {
  if (!membership.active) return 'They get back the role, projects and sites that they had.';
  if (isOwn) return 'You lose access to this organisation at once. Only another administrator can give it back.';
  return 'They lose access at once. Their submissions stay, and their sites stay assigned to them until you reassign them.';
}

/** Deactivates an active membership, and reactivates a deactivated one. */
export function ActivationSheet({ membership, onClose }: { membership: Membership; onClose: () => void }) {
  const isOwn = useMember().id === membership.id;
  const { submit } = useOutboxWrite('updateMembership');
  const { errorMessage, showResult } = useSheetResult(onClose);
  const name = getStakeholderName(membership);
  const verb = membership.active ? 'Deactivate' : 'Reactivate';

  async function toggleActive() {
    const result = await submit(
      { id: membership.id, body: { active: !membership.active } },
      { title: `${verb} stakeholder`, subtitle: name, targetIds: [membership.id] },
    );
    showResult(result, `${name} ${membership.active ? 'deactivated' : 'reactivated'}`);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`${verb} ${isOwn ? 'yourself' : name}?`}
      message={describeEffect(membership, isOwn)}
      confirmLabel={verb}
      isDestructive={membership.active}
      errorMessage={errorMessage}
      onConfirm={toggleActive}
    />
  );
}
