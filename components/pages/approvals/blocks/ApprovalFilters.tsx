import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import type { ApprovalFilter } from '@/domain/api/approvals';
import { getReviewableTypes } from '@/domain/approvals';
import { LIMITS } from '@/domain/limits';
import { TARGET_TYPE_LABELS, targetTypeSchema } from '@/domain/statuses';
import { useApprovalRegions } from '@/services/api/approvals';
import { useProjectList } from '@/services/api/projects';
import { useMember } from '@/services/session/hooks';

/** `onChange` receives only the fields that changed. */
type FilterProps = { filter: ApprovalFilter; onChange: (changes: ApprovalFilter) => void };

function ProjectFilter({ filter, onChange }: FilterProps) {
  const { data: projects = [] } = useProjectList({ query: { limit: LIMITS.pageSize } });
  const options = projects.map(({ id, name, client }) => ({ value: id, label: name, description: client }));
  return (
    <FilterChip
      label="Project"
      options={options}
      value={filter.projectId}
      onChange={(projectId) => onChange({ projectId })}
    />
  );
}

function RegionFilter({ filter, onChange }: FilterProps) {
  const { status, projectId, isReviewer, region } = filter;
  const { data: regions = [] } = useApprovalRegions({ query: { status, projectId, isReviewer } });
  // The chosen region stays an option after its last approval has been decided.
  const options = [...new Set(region ? [...regions, region] : regions)].map((name) => ({ value: name, label: name }));
  return (
    <FilterChip label="Region" options={options} value={region} onChange={(value) => onChange({ region: value })} />
  );
}

/** Inside a project, whose dashboard already has tabs, a chip replaces the inbox's Decided tab. */
export function ApprovalFilters({ filter, onChange, isProjectFixed }: FilterProps & { isProjectFixed: boolean }) {
  const member = useMember();
  const isFlagged = filter.isFlagged === 'true';
  const isPending = filter.status === 'pending';
  const targetTypes = filter.isReviewer ? getReviewableTypes(member) : targetTypeSchema.options;

  return (
    <ChipRow>
      <FilterChip
        label="Type"
        options={targetTypes.map((value) => ({ value, label: TARGET_TYPE_LABELS[value] }))}
        value={filter.targetType}
        onChange={(targetType) => onChange({ targetType })}
      />
      {!isProjectFixed && <ProjectFilter filter={filter} onChange={onChange} />}
      <RegionFilter filter={filter} onChange={onChange} />
      <Chip
        role="checkbox"
        label="Flagged"
        isSelected={isFlagged}
        onPress={() => onChange({ isFlagged: isFlagged ? undefined : 'true' })}
      />
      {isProjectFixed && (
        <Chip
          role="checkbox"
          label="Decided"
          isSelected={!isPending}
          onPress={() => onChange({ status: isPending ? 'decided' : 'pending' })}
        />
      )}
    </ChipRow>
  );
}
