import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { amountSchema } from '@/domain/money';
import {
  createCountedPageSchema,
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  pageQuerySchema,
  reasonSchema,
  writeSchema,
} from '@/domain/primitives';
import { costStatusSchema } from '@/domain/statuses';

import { defineEndpoints } from './endpoint';
import { NO_VALUE_FILTER } from './sites';

export const costCategorySchema = z.enum(['material', 'printing', 'labour', 'transport', 'other'], 'Choose a category');
type CostCategory = z.infer<typeof costCategorySchema>;

export const COST_CATEGORY_LABELS: Record<CostCategory, string> = {
  material: 'Material',
  printing: 'Printing',
  labour: 'Labour',
  transport: 'Transport',
  other: 'Other',
};

export const costSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  siteId: z.string().nullable(),
  storeId: z.string().nullable(),
  siteName: z.string().nullable(),
  category: costCategorySchema,
  amount: z.string(),
  currency: z.string(),
  description: z.string(),
  documentUrl: z.string().nullable(),
  documentName: z.string().nullable(),
  status: costStatusSchema,
  /** The approver's comment, or the reason for voiding. */
  comment: z.string().nullable(),
  createdBy: z.string(),
  createdByName: z.string(),
  vendorId: z.string().nullable(),
  vendorName: z.string().nullable(),
  createdAt: z.string(),
  approvalId: z.string(),
});
export type CostItem = z.infer<typeof costSchema>;

export const costInputSchema = writeSchema.extend({
  projectId: idSchema,
  siteId: idSchema.nullish(),
  category: costCategorySchema,
  amount: amountSchema,
  description: createRequiredTextSchema('Description', LIMITS.textLength),
  documentRef: idSchema.nullish(),
});
export type CostInput = z.infer<typeof costInputSchema>;

export const costFilterSchema = z
  .object({
    siteId: idSchema,
    status: costStatusSchema,
    category: costCategorySchema,
    vendorId: idSchema.or(z.literal(NO_VALUE_FILTER)),
  })
  .partial();
export type CostFilter = z.infer<typeof costFilterSchema>;

const costTotalsSchema = z.object({ approvedAmount: z.string(), pendingAmount: z.string() });
export type CostTotals = z.infer<typeof costTotalsSchema>;

/** Covers the pending and approved costs that the caller may see. The largest group comes first. */
const costSummarySchema = costTotalsSchema.extend({
  categories: z.array(costTotalsSchema.extend({ category: costCategorySchema })),
  vendors: z.array(costTotalsSchema.extend({ vendorId: z.string().nullable(), vendorName: z.string().nullable() })),
});
export type CostSummary = z.infer<typeof costSummarySchema>;

const capChangeSchema = z.object({
  id: z.string(),
  /** Null for the cap that the project was created with. */
  previousCap: z.string().nullable(),
  newCap: z.string(),
  changedByName: z.string(),
  changedAt: z.string(),
});
export type CapChange = z.infer<typeof capChangeSchema>;

export const costEndpoints = defineEndpoints({
  createCost: {
    method: 'POST',
    path: '/costs',
    summary: 'Add a cost within the cap',
    body: costInputSchema,
    response: costSchema,
  },
  listCosts: {
    method: 'GET',
    path: '/projects/:id/costs',
    summary: "List a project's costs, newest first",
    query: costFilterSchema.extend(pageQuerySchema.shape),
    /** `committedAmount` is the sum of the pending and approved costs that match the filter. */
    response: createCountedPageSchema(costSchema).extend({ committedAmount: z.string() }),
  },
  getCostSummary: {
    method: 'GET',
    path: '/projects/:id/cost-summary',
    summary: "Total a project's costs by status, category and vendor",
    response: costSummarySchema,
  },
  listCapChanges: {
    method: 'GET',
    path: '/projects/:id/cap-changes',
    summary: "List the changes to a project's cap, newest first",
    query: pageQuerySchema,
    response: createPageSchema(capChangeSchema),
  },
  withdrawCost: {
    method: 'POST',
    path: '/costs/:id/withdraw',
    summary: "Withdraw the caller's pending cost",
    body: writeSchema,
    response: costSchema,
  },
  voidCost: {
    method: 'POST',
    path: '/costs/:id/void',
    summary: 'Void an approved cost',
    body: writeSchema.extend({ reason: reasonSchema }),
    response: costSchema,
  },
});
