import { z } from 'zod';

import { createTextSchema, idSchema, writeSchema } from '@/domain/primitives';
import { approvalStatusSchema } from '@/domain/statuses';

import { defineEndpoints } from './endpoint';

export const designSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  elementId: z.string().nullable(),
  version: z.number(),
  fileUrl: z.string(),
  fileName: z.string(),
  contentType: z.string(),
  notes: z.string(),
  createdByName: z.string(),
  createdAt: z.string(),
  approvalId: z.string(),
  status: approvalStatusSchema,
  comment: z.string().nullable(),
});
export type Design = z.infer<typeof designSchema>;

export const designInputSchema = writeSchema.extend({
  documentRef: idSchema,
  elementId: idSchema.nullish(),
  notes: createTextSchema('Notes').default(''),
});
export type DesignInput = z.infer<typeof designInputSchema>;

export const designEndpoints = defineEndpoints({
  submitDesign: {
    method: 'POST',
    path: '/sites/:id/designs',
    summary: 'Submit artwork for a site or one of its elements',
    body: designInputSchema,
    response: designSchema,
  },
});
