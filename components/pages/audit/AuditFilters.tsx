import { ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { getStakeholderName } from '@/components/pages/stakeholders/membershipText';
import { AUDIT_ACTION_LABELS, auditActionSchema } from '@/domain/auditActions';
import { LIMITS } from '@/domain/limits';
import { useMemberships, useScopeOptions } from '@/services/api/memberships';

import type { AuditLogParams } from './auditFilter';
import { DateRangeChip } from './DateRangeChip';

const ACTION_OPTIONS = auditActionSchema.options.map((value) => ({ value, label: AUDIT_ACTION_LABELS[value] }));

type AuditFiltersProps = { filter: AuditLogParams; onChange: (changes: AuditLogParams) => void };

export function AuditFilters({ filter, onChange }: AuditFiltersProps) {
  const projects = useScopeOptions({}).data?.projects ?? [];
  const memberships = useMemberships({ query: { limit: LIMITS.pageSize } });
  const personOptions = (memberships.data ?? []).map((membership) => ({
    value: membership.userId,
    label: getStakeholderName(membership),
    description: membership.roleName,
  }));

  return (
    <ChipRow>
      <FilterChip
        label="Project"
        options={projects.map(({ id, name, client }) => ({ value: id, label: name, description: client }))}
        value={filter.projectId}
        onChange={(projectId) => onChange({ projectId })}
      />
      <FilterChip
        label="Person"
        options={personOptions}
        onEndReached={memberships.fetchNextPage}
        value={filter.userId}
        onChange={(userId) => onChange({ userId })}
      />
      <FilterChip
        label="Action"
        options={ACTION_OPTIONS}
        value={filter.action}
        onChange={(action) => onChange({ action })}
      />
      <DateRangeChip range={filter} onChange={onChange} />
    </ChipRow>
  );
}
