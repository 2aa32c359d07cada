import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  pageQuerySchema,
  writeSchema,
} from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const vendorSchema = z.object({ id: z.string(), orgId: z.string(), name: z.string(), region: z.string() });
export type Vendor = z.infer<typeof vendorSchema>;

export const vendorInputSchema = writeSchema.extend({
  name: createRequiredTextSchema('Name'),
  region: createTextSchema('Region', LIMITS.nameLength).optional(),
});
export type VendorInput = z.infer<typeof vendorInputSchema>;

export const vendorEndpoints = defineEndpoints({
  listVendors: {
    method: 'GET',
    path: '/vendors',
    summary: 'List the vendors that the caller sees',
    query: pageQuerySchema,
    response: createPageSchema(vendorSchema),
  },
  createVendor: {
    method: 'POST',
    path: '/vendors',
    summary: 'Add a vendor',
    body: vendorInputSchema,
    response: vendorSchema,
  },
  updateVendor: {
    method: 'PATCH',
    path: '/vendors/:id',
    summary: 'Edit a vendor',
    body: vendorInputSchema.partial(),
    response: vendorSchema,
  },
  deleteVendor: { method: 'DELETE', path: '/vendors/:id', summary: 'Delete an unused vendor', body: writeSchema },
});
