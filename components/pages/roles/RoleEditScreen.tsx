import type { ActionList } from '@/components/common/ActionSheet';
import { DeleteRecordSheet } from '@/components/common/DeleteRecordSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { useDisclosure } from '@/components/common/useDisclosure';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { holdsAllRights } from '@/domain/grants';
import { useRoles } from '@/services/api/roles';
import { useMember } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';

import { RoleForm } from './RoleForm';

export type RoleEditScreenProps = { roleId: string; outboxRef?: string };

export function RoleEditScreen({ roleId, outboxRef }: RoleEditScreenProps) {
  const navigation = useAppNavigation();
  const member = useMember();
  const roles = useRoles();
  const deletionSheet = useDisclosure();
  const role = roles.data?.find(({ id }) => id === roleId);

  function returnToRoles() {
    deletionSheet.close();
    navigation.popTo('Roles');
  }

  if (!roles.data) return <LoadingScreen isForm title="Role" result={roles} />;
  if (!role) {
    const action = { label: 'See all roles', onPress: returnToRoles };
    return (
      <Screen title="Role">
        <EmptyState icon="lock" title="Role not found" message="It may have been deleted." action={action} />
      </Screen>
    );
  }

  const actions: ActionList = [
    { label: 'Duplicate', icon: 'copy', onPress: () => navigation.replace('RoleCreate', { sourceRoleId: roleId }) },
    holdsAllRights(member, role.rights) && {
      label: 'Delete role',
      icon: 'delete',
      isDestructive: true,
      disabledReason: role.memberCount > 0 ? `Used by ${formatQuantity(role.memberCount, 'person', 'people')}` : null,
      onPress: deletionSheet.open,
    },
  ];

  return (
    <>
      <RoleForm
        role={role}
        initialValues={{ name: role.name, rights: role.rights }}
        actions={actions}
        outboxRef={outboxRef}
      />
      {deletionSheet.isOpen && (
        <DeleteRecordSheet
          endpointName="deleteRole"
          record={role}
          message="Nobody has this role. Deleting it cannot be undone."
          onClose={deletionSheet.close}
          onDeleted={returnToRoles}
        />
      )}
    </>
  );
}
