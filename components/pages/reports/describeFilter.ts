import { listActiveConditions, OUTCOME_OPTIONS } from '@/components/pages/sites/list/siteFilterOptions';
import type { ProgressGroup, ProjectProgress } from '@/domain/api/projects';
import { NO_VALUE_FILTER, type SiteFilter } from '@/domain/api/sites';
import { STATUS_LABELS } from '@/domain/statuses';
import { joinDetails } from '@/utils/formatText';

function findGroupLabel(filterValue: string, groups: ProgressGroup[] = []): string | undefined {
  return groups.find((group) => group.filterValue === filterValue)?.label;
}

/** For example "Recce: Approved · North". `progress` supplies the names of assignees and vendors. */
export function describeFilter(filter: SiteFilter, progress: ProjectProgress | undefined): string {
  const { search, storeId, recceStatus, deployStatus, assigneeId, vendorId, region, outcome } = filter;
  return joinDetails(
    search && `“${search}”`,
    storeId,
    recceStatus && `Recce: ${STATUS_LABELS[recceStatus]}`,
    deployStatus && `Deployment: ${STATUS_LABELS[deployStatus]}`,
    assigneeId && (findGroupLabel(assigneeId, progress?.assignees) ?? 'By assignee'),
    region === NO_VALUE_FILTER ? 'No region' : region,
    vendorId && (findGroupLabel(vendorId, progress?.vendors) ?? 'By vendor'),
    OUTCOME_OPTIONS.find(({ value }) => value === outcome)?.label,
    ...listActiveConditions(filter).map(({ label }) => label),
  );
}
