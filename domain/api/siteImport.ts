import { z } from 'zod';

import { writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

export const importResultSchema = z.object({
  createdCount: z.number(),
  updatedCount: z.number(),
  errors: z.array(z.object({ rowNumber: z.number(), storeId: z.string(), message: z.string() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const siteImportEndpoints = defineEndpoints({
  importSites: {
    method: 'POST',
    path: '/projects/:id/sites/import',
    summary: 'Import or preview a CSV or XLSX store list',
    isMultipart: true,
    body: writeSchema.extend({ options: z.string().optional() }),
    response: importResultSchema,
  },
});
