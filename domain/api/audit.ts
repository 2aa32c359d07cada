import { z } from 'zod';

import { auditActionSchema } from '@/domain/auditActions';
import { auditValuesSchema } from '@/domain/auditValues';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const auditEntrySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  userName: z.string(),
  action: auditActionSchema,
  targetId: z.string(),
  /** The person that a `membership.*` entry is about. */
  stakeholderName: z.string().nullable(),
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  /** The currency of the amounts in `oldValues` and `newValues`. */
  currency: z.string().nullable(),
  siteId: z.string().nullable(),
  /** Null when the entry has no site, or its site has been deleted. */
  storeId: z.string().nullable(),
  oldValues: auditValuesSchema.nullable(),
  newValues: auditValuesSchema.nullable(),
  at: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditFilterSchema = z
  .object({ projectId: idSchema, userId: idSchema, action: auditActionSchema, from: instantSchema, to: instantSchema })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditEndpoints = defineEndpoints({
  listAuditEntries: {
    method: 'GET',
    path: '/audit-entries',
    summary: 'List audit entries, newest first',
    query: auditFilterSchema.extend(pageQuerySchema.shape),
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
