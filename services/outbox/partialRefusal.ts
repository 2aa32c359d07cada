import { z } from 'zod';

import { endpoints } from '@/domain/api';
import type { ApiError } from '@/services/api/apiError';

import type { OutboxItem } from './item';

/** The `formValues` of an `approveSelected` item: the name to show for each approval ID. */
const referencesSchema = z.record(z.string(), z.string());

/** Converts the refusals in a 2xx `response` to one error. Returns null when the whole write was accepted. */
export function getPartialRefusal(item: OutboxItem, response: unknown): ApiError | null {
  if (item.endpointName !== 'approveSelected') return null;
  const { approvedCount, refusals } = endpoints.approveSelected.response.parse(response);
  if (!refusals[0]) return null;

  const references = referencesSchema.parse(item.formValues);
  const lines = refusals.map(({ approvalId, message }) => `${references[approvalId]}: ${message}`);
  const summary = `${approvedCount} of ${approvedCount + refusals.length} approved.`;
  return { status: 409, code: refusals[0].code, message: [summary, ...lines].join('\n') };
}
