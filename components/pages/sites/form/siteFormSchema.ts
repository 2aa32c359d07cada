import { z } from 'zod';

import { NO_ASSIGNMENT, toAssignedId } from '@/components/pages/sites/useAssignmentOptions';
import { siteInputSchema, type Site } from '@/domain/api/sites';
import { pointSchema } from '@/domain/geo';

/** Accepts a decimal comma, which some keypads offer instead of a point. Degrees are never grouped. */
function createDegreesSchema(degreesSchema: z.ZodNumber, example: string) {
  return z
    .string()
    .trim()
    .regex(/^(-?\d+([.,]\d+)?)?$/, `Enter degrees, for example ${example}`)
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(degreesSchema.nullable());
}

export const siteFormSchema = siteInputSchema
  .omit({ clientRef: true, location: true })
  .extend({
    latitude: createDegreesSchema(pointSchema.shape.latitude, '19.0552'),
    longitude: createDegreesSchema(pointSchema.shape.longitude, '72.8296'),
    assigneeId: z.string().transform(toAssignedId),
    vendorId: z.string().transform(toAssignedId),
  })
  .refine((site) => site.latitude !== null || site.longitude === null, {
    path: ['latitude'],
    error: 'Enter the latitude too',
  })
  .refine((site) => site.longitude !== null || site.latitude === null, {
    path: ['longitude'],
    error: 'Enter the longitude too',
  })
  .transform(({ latitude, longitude, ...fields }) => ({
    ...fields,
    location: latitude === null || longitude === null ? null : { latitude, longitude },
  }));

export type SiteFormValues = z.input<typeof siteFormSchema>;
export type SiteFormOutput = z.output<typeof siteFormSchema>;

export function toSiteFormValues(site: Partial<Site>): SiteFormValues {
  return {
    storeId: site.storeId ?? '',
    name: site.name ?? '',
    address: site.address ?? '',
    city: site.city ?? '',
    region: site.region ?? '',
    latitude: String(site.location?.latitude ?? ''),
    longitude: String(site.location?.longitude ?? ''),
    contactRole: site.contactRole ?? '',
    contactPhone: site.contactPhone ?? '',
    assigneeId: site.assigneeId ?? NO_ASSIGNMENT,
    vendorId: site.vendorId ?? NO_ASSIGNMENT,
  };
}
