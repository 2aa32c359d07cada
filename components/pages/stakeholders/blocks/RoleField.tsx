import { useFormContext, useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/common/FormFields';
import { describeBudgetAccess, formatRights } from '@/components/pages/roles/formatRights';
import type { AccessFormValues } from '@/components/pages/stakeholders/accessForm';
import type { Role } from '@/domain/api/roles';
import { holdsAllRights } from '@/domain/grants';
import { useMember } from '@/services/session/hooks';

const MAX_LISTED_RIGHT_COUNT = 4;

export function RoleField({ roles }: { roles: Role[] }) {
  const member = useMember();
  const form = useFormContext<AccessFormValues>();
  const roleId = useWatch({ control: form.control, name: 'roleId' });
  const selectedRole = roles.find((role) => role.id === roleId);
  const options = roles.map((role) => {
    const isGrantable = holdsAllRights(member, role.rights);
    const description = isGrantable ? formatRights(role, MAX_LISTED_RIGHT_COUNT) : 'Has rights that you do not hold';
    return { value: role.id, label: role.name, description, isDisabled: !isGrantable };
  });
  const hint = selectedRole && `${formatRights(selectedRole)}. ${describeBudgetAccess(selectedRole)}.`;

  return <FormSelectField form={form} name="roleId" label="Role" options={options} hint={hint} />;
}
