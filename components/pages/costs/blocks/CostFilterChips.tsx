import { ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import type { SelectOption } from '@/components/common/OptionSheet';
import type { CostFilterParams } from '@/components/pages/costs/costFilterParams';
import { CATEGORY_OPTIONS, COST_STATUS_OPTIONS } from '@/components/pages/costs/costOptions';
import type { CostFilter } from '@/domain/api/costs';

export type CostFilterChipsProps = {
  filter: CostFilter;
  onFilterChange: (changes: CostFilterParams) => void;
  vendorOptions: SelectOption[];
};

export function CostFilterChips({ filter, onFilterChange, vendorOptions }: CostFilterChipsProps) {
  return (
    <ChipRow>
      <FilterChip
        label="Status"
        options={COST_STATUS_OPTIONS}
        value={filter.status}
        onChange={(costStatus) => onFilterChange({ costStatus })}
      />
      <FilterChip
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(costCategory) => onFilterChange({ costCategory })}
      />
      {(vendorOptions.length > 1 || filter.vendorId !== undefined) && (
        <FilterChip
          label="Vendor"
          options={vendorOptions}
          value={filter.vendorId}
          onChange={(costVendorId) => onFilterChange({ costVendorId })}
        />
      )}
    </ChipRow>
  );
}
