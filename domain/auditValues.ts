import { z } from 'zod';

import { costCategorySchema } from './api/costs';
import { rateSchema } from './api/rates';
import { pointSchema } from './geo';
import { rightSchema } from './rights';
import {
  costStatusSchema,
  deployStatusSchema,
  outcomeTypeSchema,
  projectStatusSchema,
  recceStatusSchema,
} from './statuses';

const textSchema = z.string().nullable();
const numberSchema = z.number().nullable();

/** The old or new values of an audit entry. They hold names, not IDs, so that they stay readable after a deletion. */
export const auditValuesSchema = z
  .object({
    storeId: textSchema,
    name: textSchema,
    status: z.union([projectStatusSchema, costStatusSchema]),
    recceStatus: recceStatusSchema,
    deployStatus: deployStatusSchema,
    outcome: outcomeTypeSchema.nullable(),
    isCancelled: z.boolean(),
    active: z.boolean(),
    client: textSchema,
    startDate: z.string(),
    endDate: z.string(),
    currency: z.string(),
    requiresDesignApproval: z.boolean(),
    costCap: z.string(),
    rates: z.array(rateSchema),
    amount: z.string(),
    category: costCategorySchema,
    description: textSchema,
    address: textSchema,
    city: textSchema,
    region: textSchema,
    location: pointSchema.nullable(),
    contactRole: textSchema,
    contactPhone: textSchema,
    roleName: textSchema,
    rights: z.array(rightSchema),
    projectScope: textSchema,
    siteScope: textSchema,
    assigneeName: textSchema,
    vendorName: textSchema,
    elementType: textSchema,
    version: numberSchema,
    fileName: textSchema,
    createdCount: numberSchema,
    updatedCount: numberSchema,
    errorCount: numberSchema,
    distanceM: numberSchema,
    comment: textSchema,
  })
  .partial();
export type AuditValues = z.infer<typeof auditValuesSchema>;
export type AuditField = keyof AuditValues;

/** In display order. */
export const AUDIT_FIELDS = auditValuesSchema.keyof().options;

export type AuditChange = { oldValues: AuditValues; newValues: AuditValues };

function isAuditFieldChanged(field: AuditField, previous: AuditValues, current: AuditValues): boolean {
  return previous[field] !== current[field] && JSON.stringify(previous[field]) !== JSON.stringify(current[field]);
}

/** Returns the audited fields that differ between two versions of a record, or null when none does. */
export function diffAuditValues(previous: AuditValues, current: AuditValues): AuditChange | null {
  const changedFields = AUDIT_FIELDS.filter((field) => isAuditFieldChanged(field, previous, current));
  if (changedFields.length === 0) return null;

  const pickChanged = (values: AuditValues) => Object.fromEntries(changedFields.map((field) => [field, values[field]]));
  return { oldValues: pickChanged(previous), newValues: pickChanged(current) };
}
