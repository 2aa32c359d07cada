import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { hasRight } from '@/domain/rights';
import { useRoles } from '@/services/api/roles';
import { useMember } from '@/services/session/hooks';

import { RoleForm } from './RoleForm';

/** `sourceRoleId` is the role to duplicate. */
export type RoleCreateScreenProps = { sourceRoleId?: string; outboxRef?: string };

export function RoleCreateScreen({ sourceRoleId, outboxRef }: RoleCreateScreenProps) {
  const member = useMember();
  const roles = useRoles();
  if (sourceRoleId && !roles.data) return <LoadingScreen isForm title="New role" result={roles} />;

  const sourceRole = roles.data?.find((role) => role.id === sourceRoleId);
  const initialValues = {
    name: sourceRole ? `${sourceRole.name} (copy)` : '',
    rights: sourceRole?.rights.filter((right) => hasRight(member, right)) ?? [],
  };
  return <RoleForm initialValues={initialValues} outboxRef={outboxRef} />;
}
