import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { z } from 'zod';

import { type AuditFilter, auditFilterSchema } from '@/domain/api/audit';
import { dateSchema } from '@/domain/primitives';

/** The filter as the URL holds it, with `from` and `to` as calendar dates. */
export const auditLogParamsSchema = auditFilterSchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type AuditLogParams = z.infer<typeof auditLogParamsSchema>;

/** Converts the calendar dates to the first and the last instant of those days in the device's time zone. */
export function toAuditFilter({ from, to, ...params }: AuditLogParams): AuditFilter {
  return { ...params, from: from && parseISO(from).toISOString(), to: to && endOfDay(parseISO(to)).toISOString() };
}
