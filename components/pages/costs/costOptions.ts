import type { SelectOption } from '@/components/common/OptionSheet';
import { COST_CATEGORY_LABELS, costCategorySchema, type CostItem } from '@/domain/api/costs';
import { NO_VALUE_FILTER } from '@/domain/api/sites';
import { costStatusSchema, STATUS_LABELS } from '@/domain/statuses';

export const CATEGORY_OPTIONS = costCategorySchema.options.map((value) => ({
  value,
  label: COST_CATEGORY_LABELS[value],
}));

export const COST_STATUS_OPTIONS = costStatusSchema.options.map((value) => ({ value, label: STATUS_LABELS[value] }));

export function toVendorOption({ vendorId, vendorName }: Pick<CostItem, 'vendorId' | 'vendorName'>): SelectOption {
  return { value: vendorId ?? NO_VALUE_FILTER, label: vendorName ?? 'No vendor' };
}
