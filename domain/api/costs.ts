import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { amountSchema } from '@/domain/money';
import {
  createCountedPageSchema,
  createRequiredTextSchema,
  idSchema,
  pageQuerySchema,
  reasonSchema,
  writeSchema,
} from '@/domain/primitives';
import { costStatusSchema } from '@/domain/statuses';

import { defineEndpoints } from './endpoint';

export const costCategorySchema = z.enum(['material', 'printing', 'labour', 'transport', 'other'], 'Choose a category');
export type CostCategory = z.infer<typeof costCategorySchema>;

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
    query: pageQuerySchema.extend({
      siteId: idSchema.optional(),
      status: costStatusSchema.optional(),
      category: costCategorySchema.optional(),
      vendorId: idSchema.optional(),
    }),
    response: createCountedPageSchema(costSchema),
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
