import { Dot } from '@/components/common/Dot';
import type { SelectOption } from '@/components/common/OptionSheet';
import { STATUS_TONES } from '@/components/common/StatusBadge';
import type { ProgressGroup } from '@/domain/api/projects';
import { NO_VALUE_FILTER, type SiteFilter } from '@/domain/api/sites';
import {
  deployStatusSchema,
  OUTCOME_LABELS,
  outcomeTypeSchema,
  recceStatusSchema,
  STATUS_LABELS,
  type Status,
} from '@/domain/statuses';

function buildStatusOptions(statuses: Status[]): SelectOption[] {
  return statuses.map((value) => ({ value, label: STATUS_LABELS[value], leading: <Dot tone={STATUS_TONES[value]} /> }));
}

export const RECCE_OPTIONS = buildStatusOptions(recceStatusSchema.options);
export const DEPLOY_OPTIONS = buildStatusOptions(deployStatusSchema.options);
export const OUTCOME_OPTIONS = [
  { value: 'any', label: 'Could not be visited' },
  ...outcomeTypeSchema.options.map((value) => ({ value, label: OUTCOME_LABELS[value] })),
];

/** Each option's `value` is the filter field that it sets to `fieldValue`. */
export const CONDITION_OPTIONS = [
  { value: 'hasLocation', fieldValue: 'false', label: 'Missing coordinates' },
  { value: 'isRejected', fieldValue: 'true', label: 'Rejected work' },
  { value: 'isCancelled', fieldValue: 'true', label: 'Cancelled sites' },
] as const;

export function listActiveConditions(filter: SiteFilter) {
  return CONDITION_OPTIONS.filter(({ value, fieldValue }) => filter[value] === fieldValue);
}

export function buildGroupOptions(noValueLabel: string, groups: ProgressGroup[] = []): SelectOption[] {
  const options = groups
    .filter((group) => group.filterValue !== NO_VALUE_FILTER)
    .map((group) => ({ value: group.filterValue, label: group.label }))
    .sort((left, right) => (left.label.toLowerCase() < right.label.toLowerCase() ? -1 : 1));
  return [{ value: NO_VALUE_FILTER, label: noValueLabel }, ...options];
}
