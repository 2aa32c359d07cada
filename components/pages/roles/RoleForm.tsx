import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import type { ActionList } from '@/components/common/ActionSheet';
import { FormTextField } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { type Role, type RoleInput, roleInputSchema } from '@/domain/api/roles';
import { holdsAllRights } from '@/domain/grants';
import { RIGHTS } from '@/domain/rights';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { useMember } from '@/services/session/hooks';
import { getChangedFields } from '@/utils/changedFields';
import { formatQuantity } from '@/utils/formatNumber';

import { describeBudgetAccess } from './formatRights';
import { RightGroupCard } from './RightGroupCard';
import { RIGHT_GROUPS } from './rightGroups';

type RoleFormProps = {
  initialValues: RoleInput;
  /** The role to edit. Without it, the form creates one. */
  role?: Role;
  actions?: ActionList;
  outboxRef?: string;
};

export function RoleForm({ initialValues, role, actions, outboxRef }: RoleFormProps) {
  const navigation = useAppNavigation();
  const member = useMember();
  const creation = useOutboxWrite('createRole', outboxRef);
  const update = useOutboxWrite('updateRole', outboxRef);
  const form = useForm({
    resolver: zodResolver(roleInputSchema),
    values: useReopenedFormValues<RoleInput>(outboxRef) ?? initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  useReopenedRefusal(form, outboxRef);
  const { value: rights, onChange: setRights } = useController({ control: form.control, name: 'rights' }).field;
  const isEditable = holdsAllRights(member, initialValues.rights);

  function submitRole(values: RoleInput) {
    const details = { subtitle: values.name, formValues: values };
    if (!role) {
      return creation.submit({ body: values }, { ...details, title: 'New role', formRoute: { name: 'RoleCreate' } });
    }
    const formRoute = { name: 'RoleEdit', params: { roleId: role.id } };
    return update.submit(
      { id: role.id, body: getChangedFields(initialValues, values) },
      { ...details, title: 'Edit role', targetIds: [role.id], formRoute },
    );
  }

  const saveRole = form.handleSubmit(async (values) => {
    const result = await submitRole(values);
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    navigation.popTo('Roles');
    showWriteToast(result, role ? 'Role saved' : 'Role created');
  });

  return (
    <FormScreen
      form={form}
      title={role?.name ?? 'New role'}
      subtitle={role && formatQuantity(role.memberCount, 'person', 'people')}
      breadcrumbs={[]}
      actions={actions}
      note={describeBudgetAccess({ rights })}
      submitButton={isEditable && { label: role ? 'Save role' : 'Create role', onPress: saveRole }}
    >
      {!holdsAllRights(member, RIGHTS) && (
        <Notice
          message={
            isEditable
              ? 'You can give a role only the rights that you hold yourself.'
              : 'You cannot edit this role, because it has rights that you do not hold.'
          }
        />
      )}
      <FormTextField form={form} name="name" label="Role name" isDisabled={!isEditable} />
      {RIGHT_GROUPS.map((group) => (
        <RightGroupCard key={group.title} group={group} rights={rights} onChange={setRights} isDisabled={!isEditable} />
      ))}
    </FormScreen>
  );
}
