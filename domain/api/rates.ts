import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { amountSchema } from '@/domain/money';
import { createRequiredTextSchema, writeSchema } from '@/domain/primitives';
import { toComparisonKey } from '@/domain/text';

import { defineEndpoints } from './endpoint';

export const rateUnitSchema = z.enum(['sq_ft', 'sq_m', 'piece']);
export type RateUnit = z.infer<typeof rateUnitSchema>;

export const RATE_UNIT_LABELS: Record<RateUnit, string> = { sq_ft: 'sq ft', sq_m: 'sq m', piece: 'piece' };

export const rateSchema = z.object({ type: z.string(), unit: rateUnitSchema, rate: z.string().nullable() });
export type Rate = z.infer<typeof rateSchema>;

const rateCardSchema = z.object({ rates: z.array(rateSchema) });

/** The rules of a rate card. `rateAmountSchema` reads one rate: a decimal string on the wire, typed text in the form. */
export function createRateListSchema<Input>(rateAmountSchema: z.ZodType<string | null, Input>) {
  return z
    .array(z.object({ type: createRequiredTextSchema('Element type'), unit: rateUnitSchema, rate: rateAmountSchema }))
    .max(LIMITS.ratesPerProject, { error: `A rate card holds at most ${LIMITS.ratesPerProject} types`, abort: true })
    .superRefine((rates, context) => {
      const typeKeys = rates.map((rate) => toComparisonKey(rate.type));
      const duplicateIndex = typeKeys.findIndex((typeKey, index) => typeKeys.indexOf(typeKey) < index);
      if (duplicateIndex === -1) return;
      context.addIssue({ code: 'custom', path: [duplicateIndex, 'type'], message: 'This type is already on the card' });
    });
}

const estimateLineSchema = z.object({
  elementId: z.string(),
  type: z.string(),
  unit: rateUnitSchema,
  /** The unrounded area in `unit`, or the number of pieces. */
  quantity: z.string(),
  /** Null, like `amount`, when the rate card has no rate for `type`. */
  rate: z.string().nullable(),
  amount: z.string().nullable(),
});
export type EstimateLine = z.infer<typeof estimateLineSchema>;

const estimateSchema = z.object({
  /** Empty until the site's recce is approved. */
  lines: z.array(estimateLineSchema),
  /** Null without lines, and while a line has no rate. */
  totalAmount: z.string().nullable(),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** Covers the sites that the caller may see, without the cancelled ones. */
const forecastSchema = z.object({
  /** Sites with an approved recce and a rate for every element. */
  estimatedSiteCount: z.number(),
  /** Sites with an approved recce and an element of one of `missingRateTypes`. */
  missingRateSiteCount: z.number(),
  /** Sites without an approved recce. */
  unsurveyedSiteCount: z.number(),
  missingRateTypes: z.array(z.string()),
  /** In whole currency units. Null while `estimatedSiteCount` is 0. */
  amounts: z.object({ estimated: z.string(), averagePerSite: z.string(), forecast: z.string() }).nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const rateEndpoints = defineEndpoints({
  getRateCard: {
    method: 'GET',
    path: '/projects/:id/rates',
    summary: "Read a project's rate card",
    response: rateCardSchema,
  },
  replaceRateCard: {
    method: 'PUT',
    path: '/projects/:id/rates',
    summary: "Replace a project's rate card",
    body: writeSchema.extend({ rates: createRateListSchema(amountSchema.nullable()) }),
    response: rateCardSchema,
  },
  getSiteEstimate: {
    method: 'GET',
    path: '/sites/:id/estimate',
    summary: "Price a site's approved recce with the rate card",
    response: estimateSchema,
  },
  getForecast: {
    method: 'GET',
    path: '/projects/:id/forecast',
    summary: "Forecast a project's cost from the estimates so far",
    response: forecastSchema,
  },
});
