import { z } from 'zod';

import { writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';
import { siteFilterSchema } from './sites';

export const reportKindSchema = z.enum(['recce_deck', 'completion_deck', 'tracker']);

export const reportSchema = z.object({
  id: z.string(),
  kind: reportKindSchema,
  status: z.enum(['queued', 'running', 'completed', 'failed']),
  files: z.array(z.object({ fileName: z.string(), fileUrl: z.string() })),
});
export type Report = z.infer<typeof reportSchema>;

export const reportEndpoints = defineEndpoints({
  createReport: {
    method: 'POST',
    path: '/projects/:id/reports',
    summary: 'Queue a deck or a tracker',
    body: writeSchema.extend({ kind: reportKindSchema, filter: siteFilterSchema.strict().optional() }),
    response: reportSchema,
  },
  getReport: {
    method: 'GET',
    path: '/reports/:id',
    summary: "Read one of the caller's reports",
    response: reportSchema,
  },
});
