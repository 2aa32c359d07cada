import { z } from 'zod';

import { importFieldSchema } from '@/domain/importFields';
import { createRequiredTextSchema, createTextSchema, writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

export const MAX_STORE_ID_PREFIX_LENGTH = 40;

const fieldTextsSchema = z.partialRecord(importFieldSchema, z.string());

const importOptionsSchema = z
  .strictObject({
    dryRun: z.boolean(),
    sheetName: createTextSchema('Sheet'),
    headingRowNumber: z.int().min(1),
    columnMapping: fieldTextsSchema,
    onDuplicate: z.enum(['flag', 'update']),
    storeIdPrefix: createRequiredTextSchema('Store ID prefix', MAX_STORE_ID_PREFIX_LENGTH),
  })
  .partial()
  .refine(
    ({ storeIdPrefix, onDuplicate }) => !storeIdPrefix || onDuplicate !== 'update',
    'Generated store IDs cannot be used to update existing sites',
  );
export type ImportOptions = z.infer<typeof importOptionsSchema>;

function parseJsonField(value: ImportOptions | string, context: z.RefinementCtx): unknown {
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('options must be a JSON object');
    return z.NEVER;
  }
}

const importInputSchema = writeSchema.extend({
  options: z.preprocess(parseJsonField, importOptionsSchema).default({}),
});

/** `rowNumber` is the row as a spreadsheet shows it. */
const importRowSchema = z.object({ rowNumber: z.number(), values: fieldTextsSchema });
export type ImportRow = z.infer<typeof importRowSchema>;

const importErrorSchema = importRowSchema.extend({ storeId: z.string(), message: z.string() });
export type ImportError = z.infer<typeof importErrorSchema>;

const importResultSchema = z.object({
  createdCount: z.number(),
  /** The rows that matched an existing site, of which `unchangedCount` had no new value. */
  updatedCount: z.number(),
  unchangedCount: z.number(),
  missingLocationCount: z.number(),
  errors: z.array(importErrorSchema),
  /** The first accepted rows. */
  sampleRows: z.array(importRowSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importLayoutSchema = z.object({
  /** Empty for a CSV file, whose `sheetName` is null. */
  sheetNames: z.array(z.string()),
  sheetName: z.string().nullable(),
  headingRowNumber: z.number(),
  /** The candidates for the heading row. */
  topRows: z.array(z.object({ rowNumber: z.number(), text: z.string() })),
  headings: z.array(z.string()),
  columnMapping: fieldTextsSchema,
  rowCount: z.number(),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

/** Has either a `mappingProblem` or a `result`. */
const importPreviewSchema = z.object({
  layout: importLayoutSchema,
  mappingProblem: z.string().nullable(),
  result: importResultSchema.nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const siteImportEndpoints = defineEndpoints({
  importSites: {
    method: 'POST',
    path: '/projects/:id/sites/import',
    summary: 'Import a CSV or XLSX store list',
    isMultipart: true,
    body: importInputSchema,
    response: importResultSchema,
  },
  previewImport: {
    method: 'POST',
    path: '/projects/:id/sites/import-preview',
    summary: "Describe a store list's sheets and columns, with a dry run once they are mapped",
    isMultipart: true,
    body: importInputSchema,
    response: importPreviewSchema,
  },
});
