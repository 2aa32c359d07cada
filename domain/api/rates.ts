import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { amountSchema } from '@/domain/money';
import { createRequiredTextSchema, writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

export const rateUnitSchema = z.enum(['sq_ft', 'sq_m', 'piece']);

export const rateSchema = z.object({ type: z.string(), unit: rateUnitSchema, rate: z.string().nullable() });
export type Rate = z.infer<typeof rateSchema>;

const rateCardSchema = z.object({ rates: z.array(rateSchema) });

export const rateCardInputSchema = writeSchema.extend({
  rates: z
    .array(z.object({ type: createRequiredTextSchema('Type'), unit: rateUnitSchema, rate: amountSchema.nullable() }))
    .max(LIMITS.ratesPerProject, `A rate card holds at most ${LIMITS.ratesPerProject} types`),
});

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
    body: rateCardInputSchema,
    response: rateCardSchema,
  },
});
