import { z } from 'zod';

import { currencySchema } from '@/domain/money';
import { createRequiredTextSchema, writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  createdAt: z.string(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationInputSchema = writeSchema.extend({
  name: createRequiredTextSchema('Name'),
  currency: currencySchema,
});
export type OrganisationInput = z.infer<typeof organisationInputSchema>;

export const organisationEndpoints = defineEndpoints({
  createOrganisation: {
    method: 'POST',
    path: '/organisations',
    summary: 'Create an organisation with the five role templates',
    access: 'user',
    body: organisationInputSchema,
    response: organisationSchema,
  },
  updateOrganisation: {
    method: 'PATCH',
    path: '/organisation',
    summary: "Change the selected organisation's name or currency",
    body: organisationInputSchema.partial(),
    response: organisationSchema,
  },
});
