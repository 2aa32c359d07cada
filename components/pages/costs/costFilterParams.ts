import { z } from 'zod';

import { type CostFilter, costFilterSchema } from '@/domain/api/costs';

/** The ledger's filter as route params. The prefix keeps it apart from the site filter in the dashboard's URL. */
const costFilterParamsSchema = z.object({
  costStatus: costFilterSchema.shape.status,
  costCategory: costFilterSchema.shape.category,
  costVendorId: costFilterSchema.shape.vendorId,
});
export type CostFilterParams = z.infer<typeof costFilterParamsSchema>;

export const CLEARED_COST_FILTER: CostFilterParams = {
  costStatus: undefined,
  costCategory: undefined,
  costVendorId: undefined,
};

/** Ignores params that are not a valid filter, as a URL can be edited. */
export function parseCostFilter(params: CostFilterParams): CostFilter {
  const { costStatus, costCategory, costVendorId } = costFilterParamsSchema.safeParse(params).data ?? {};
  return { status: costStatus, category: costCategory, vendorId: costVendorId };
}
