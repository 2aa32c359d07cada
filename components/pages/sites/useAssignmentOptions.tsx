import { Avatar } from '@/components/common/Avatar';
import type { SelectOption } from '@/components/common/OptionSheet';
import { LIMITS } from '@/domain/limits';
import { useAssignees } from '@/services/api/sites';
import { useVendors } from '@/services/api/vendors';

/** The option value that stands for no assignee or no vendor. */
export const NO_ASSIGNMENT = 'none';

export function toAssignedId(optionValue: string): string | null {
  return optionValue === NO_ASSIGNMENT ? null : optionValue;
}

/** Lists who a project's sites can be given to. The member must hold site.assign. */
export function useAssignmentOptions(projectId: string) {
  const assignees = useAssignees({ id: projectId });
  const vendors = useVendors({ query: { limit: LIMITS.pageSize } });

  const assigneeOptions = (assignees.data ?? []).map(({ userId, name, roleName }): SelectOption => ({
    value: userId,
    label: name,
    description: roleName,
    leading: <Avatar name={name} size={32} />,
  }));
  const vendorOptions = (vendors.data ?? []).map(({ id, name, region }): SelectOption => ({
    value: id,
    label: name,
    description: region,
  }));

  return {
    assigneeOptions: [{ value: NO_ASSIGNMENT, label: 'Unassigned' }, ...assigneeOptions],
    vendorOptions: [{ value: NO_ASSIGNMENT, label: 'No vendor' }, ...vendorOptions],
    fetchMoreVendors: vendors.fetchNextPage,
    error: assignees.error ?? vendors.error,
  };
}
