import { useState } from 'react';
import { useIsWide } from '@/components/common/useIsWide';
import { Dot } from '@/components/common/Dot';
import { FilterChip } from '@/components/common/FilterChip';
import type { SelectOption } from '@/components/common/OptionSheet';
import { SearchField } from '@/components/common/SearchField';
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
import { useProjectProgress } from '@/services/api/projects';

function buildStatusOptions<Value extends Status>(statuses: Value[]): SelectOption<Value>[] {
  return statuses.map((value) => ({ value, label: STATUS_LABELS[value], leading: <Dot tone={STATUS_TONES[value]} /> }));
}

const RECCE_OPTIONS = buildStatusOptions(recceStatusSchema.options);
const DEPLOY_OPTIONS = buildStatusOptions(deployStatusSchema.options);
const OUTCOME_OPTIONS = [
  { value: 'any' as const, label: 'Could not be visited' },
  ...outcomeTypeSchema.options.map((value) => ({ value, label: OUTCOME_LABELS[value] })),
];

/** Each option's `value` is the filter field that it sets to `fieldValue`. */
const CONDITION_OPTIONS = [
  { value: 'hasLocation', fieldValue: 'false', label: 'Missing coordinates' },
  { value: 'isRejected', fieldValue: 'true', label: 'Rejected work' },
  { value: 'isCancelled', fieldValue: 'true', label: 'Cancelled sites' },
] as const;

function buildConditionFilter(chosenField: string | undefined): SiteFilter {
  return Object.fromEntries(
    CONDITION_OPTIONS.map(({ value, fieldValue }) => [value, value === chosenField ? fieldValue : undefined]),
  );
}

function buildGroupOptions(noValueLabel: string, groups: ProgressGroup[] = []): SelectOption[] {
  const options = groups
    .filter((group) => group.filterValue !== NO_VALUE_FILTER)
    .map((group) => ({ value: group.filterValue, label: group.label }))
    .sort((left, right) => (left.label.toLowerCase() < right.label.toLowerCase() ? -1 : 1));
  return [{ value: NO_VALUE_FILTER, label: noValueLabel }, ...options];
}

type SiteFiltersProps = {
  projectId: string;
  filter: SiteFilter;
  /** Receives only the fields that change. */
  onChange: (changes: SiteFilter) => void;
};

export function SiteSearchField({ filter, onChange }: Omit<SiteFiltersProps, 'projectId'>) {
  return (
    <SearchField
      value={filter.search ?? ''}
      onChange={(search) => onChange({ search: search || undefined })}
      placeholder="Store ID, name or city"
      accessibilityLabel="Search sites"
      className="wide:w-56"
    />
  );
}

export function SiteFilterChips({ projectId, filter, onChange }: SiteFiltersProps) {
  const isWide = useIsWide();
  const { data: progress } = useProjectProgress({ id: projectId });

  function bindField<Field extends keyof SiteFilter>(field: Field) {
    return { value: filter[field], onChange: (value: SiteFilter[Field]) => onChange({ [field]: value }) };
  }

  const chips = [
    <FilterChip key="recce" label="Recce" options={RECCE_OPTIONS} {...bindField('recceStatus')} />,
    <FilterChip key="deployment" label="Deployment" options={DEPLOY_OPTIONS} {...bindField('deployStatus')} />,
    <FilterChip
      key="assignee"
      label="Assignee"
      options={buildGroupOptions('Unassigned', progress?.assignees)}
      {...bindField('assigneeId')}
    />,
    <FilterChip
      key="region"
      label="Region"
      options={buildGroupOptions('No region', progress?.regions)}
      {...bindField('region')}
    />,
    <FilterChip
      key="vendor"
      label="Vendor"
      options={buildGroupOptions('No vendor', progress?.vendors)}
      {...bindField('vendorId')}
    />,
    <FilterChip key="outcome" label="Outcome" options={OUTCOME_OPTIONS} {...bindField('outcome')} />,
    <FilterChip
      key="condition"
      label="Show"
      options={CONDITION_OPTIONS}
      value={CONDITION_OPTIONS.find(({ value, fieldValue }) => filter[value] === fieldValue)?.value}
      onChange={(field) => onChange(buildConditionFilter(field))}
    />,
  ];

  // A phone shows about three chips, so the filters that the screen was opened with come first.
  const [leadingKeys] = useState(() => chips.filter((chip) => chip.props.value).map((chip) => chip.key));
  const leadingChips = isWide ? [] : chips.filter((chip) => leadingKeys.includes(chip.key));
  return [...leadingChips, ...chips.filter((chip) => !leadingChips.includes(chip))];
}
