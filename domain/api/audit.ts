import { z } from 'zod';

import { auditActionSchema } from '@/domain/auditActions';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const auditValuesSchema = z.record(z.string(), z.unknown());

export const auditEntrySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  userName: z.string(),
  action: auditActionSchema,
  targetId: z.string(),
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  siteId: z.string().nullable(),
  storeId: z.string().nullable(),
  oldValues: auditValuesSchema.nullable(),
  newValues: auditValuesSchema.nullable(),
  at: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditEndpoints = defineEndpoints({
  listAuditEntries: {
    method: 'GET',
    path: '/audit-entries',
    summary: 'List audit entries, newest first',
    query: pageQuerySchema.extend({
      projectId: idSchema.optional(),
      userId: idSchema.optional(),
      action: auditActionSchema.optional(),
      from: instantSchema.optional(),
      to: instantSchema.optional(),
    }),
    response: createPageSchema(auditEntrySchema),
  },
  listSiteTimeline: {
    method: 'GET',
    path: '/sites/:id/timeline',
    summary: "List a site's audit entries, newest first",
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  },
});
