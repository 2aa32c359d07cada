import { useState } from 'react';

import { FilterChip } from '@/components/common/FilterChip';
import type { SelectOption } from '@/components/common/OptionSheet';
import { useIsWide } from '@/components/common/useIsWide';
import type { SiteFilter } from '@/domain/api/sites';
import { useProjectProgress } from '@/services/api/projects';

import {
  buildGroupOptions,
  CONDITION_OPTIONS,
  DEPLOY_OPTIONS,
  listActiveConditions,
  OUTCOME_OPTIONS,
  RECCE_OPTIONS,
} from './siteFilterOptions';

type SiteFilterChipsProps = {
  projectId: string;
  filter: SiteFilter;
  /** Receives only the fields that change. */
  onChange: (changes: SiteFilter) => void;
};

function buildConditionFilter(chosenField: string | undefined): SiteFilter {
  return Object.fromEntries(
    CONDITION_OPTIONS.map(({ value, fieldValue }) => [value, value === chosenField ? fieldValue : undefined]),
  );
}

export function SiteFilterChips({ projectId, filter, onChange }: SiteFilterChipsProps) {
  const isWide = useIsWide();
  const { data: progress } = useProjectProgress({ id: projectId });

  function buildChip(label: string, field: keyof SiteFilter, options: SelectOption[]) {
    return { label, options, value: filter[field], onChange: (value?: string) => onChange({ [field]: value }) };
  }

  const chips = [
    buildChip('Recce', 'recceStatus', RECCE_OPTIONS),
    buildChip('Deployment', 'deployStatus', DEPLOY_OPTIONS),
    buildChip('Assignee', 'assigneeId', buildGroupOptions('Unassigned', progress?.assignees)),
    buildChip('Region', 'region', buildGroupOptions('No region', progress?.regions)),
    buildChip('Vendor', 'vendorId', buildGroupOptions('No vendor', progress?.vendors)),
    buildChip('Outcome', 'outcome', OUTCOME_OPTIONS),
    {
      label: 'Show',
      options: CONDITION_OPTIONS,
      value: listActiveConditions(filter)[0]?.value,
      onChange: (field?: string) => onChange(buildConditionFilter(field)),
    },
  ];

  // A phone shows about three chips, so the filters that the screen was opened with come first.
  const [leadingLabels] = useState(() => chips.filter((chip) => chip.value).map((chip) => chip.label));
  const leadingChips = isWide ? [] : chips.filter((chip) => leadingLabels.includes(chip.label));
  const otherChips = chips.filter((chip) => !leadingChips.includes(chip));
  return [...leadingChips, ...otherChips].map((chip) => <FilterChip<string> key={chip.label} {...chip} />);
}
