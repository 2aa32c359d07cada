import { z } from 'zod';

import { CM_PER_INCH } from '@/domain/elements';
import { pointSchema } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import { createRequiredTextSchema, createTextSchema, dateSchema, idSchema, instantSchema } from '@/domain/primitives';
import { outcomeTypeSchema, visitKindSchema } from '@/domain/statuses';

import { defineEndpoints } from './endpoint';

const EARTH_CIRCUMFERENCE_M = 40_075_000;

const photoSourceSchema = z.enum(['camera', 'gallery']);

export const photoSchema = z.object({
  id: z.string(),
  visitId: z.string(),
  elementId: z.string().nullable(),
  /** The `clientRef` of the upload, with which a resubmission carries the photo over. */
  photoRef: z.string(),
  fileUrl: z.string(),
  takenAt: z.string(),
  point: pointSchema.nullable(),
  source: photoSourceSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const elementSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  type: z.string(),
  widthCm: z.number(),
  heightCm: z.number(),
  widthInches: z.number().nullable(),
  heightInches: z.number().nullable(),
  qty: z.number(),
  notes: z.string(),
  /** The recce photos. */
  photos: z.array(photoSchema),
});
export type SiteElement = z.infer<typeof elementSchema>;

const installationSchema = z.object({
  elementId: z.string(),
  installDate: z.string().nullable(),
  notInstalledReason: z.string().nullable(),
  remarks: z.string(),
  photos: z.array(photoSchema),
});
export type Installation = z.infer<typeof installationSchema>;

const visitSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  kind: visitKindSchema,
  userId: z.string(),
  clientRef: z.string(),
  checkInPoint: pointSchema,
  checkInAt: z.string(),
  accuracyM: z.number().nullable(),
  isMocked: z.boolean(),
  /** Null when the site had no coordinates. */
  distanceM: z.number().nullable(),
  distanceReason: z.string().nullable(),
  submittedAt: z.string().nullable(),
  approvalId: z.string().nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

/** A submitted visit. `installations` is empty for a recce. */
export const submissionSchema = visitSchema.extend({
  userName: z.string(),
  installations: z.array(installationSchema),
});
export type Submission = z.infer<typeof submissionSchema>;

export const photoInputSchema = z.object({
  photoRef: idSchema,
  takenAt: instantSchema,
  point: pointSchema.nullish(),
  source: photoSourceSchema.default('camera'),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

export const MISSING_PHOTO_MESSAGE = 'Add at least one photo';

const photoListSchema = z
  .array(photoInputSchema)
  .max(LIMITS.photosPerElement, `Add at most ${LIMITS.photosPerElement} photos`);
const requiredPhotosSchema = photoListSchema.min(1, MISSING_PHOTO_MESSAGE);

const MAX_SIDE_MESSAGE = `can be at most ${LIMITS.elementSideCm / 100} m`;

function createCentimetresSchema(side: 'width' | 'height') {
  return z
    .int(`Enter the ${side} in whole centimetres`)
    .min(1, `The ${side} must be at least 1 cm`)
    .max(LIMITS.elementSideCm, `The ${side} ${MAX_SIDE_MESSAGE}`);
}

function createInchesSchema(side: 'width' | 'height') {
  return z
    .number(`Enter the ${side} in feet and inches`)
    .min(1, `The ${side} must be at least 1 inch`)
    .max(LIMITS.elementSideCm / CM_PER_INCH, `The ${side} ${MAX_SIDE_MESSAGE}`);
}

const recceElementFieldsSchema = z.object({
  type: createRequiredTextSchema('Type'),
  qty: z
    .int('Enter the quantity as a whole number')
    .min(1, 'The quantity must be at least 1')
    .max(LIMITS.elementQuantity, `The quantity can be at most ${LIMITS.elementQuantity}`),
  notes: createTextSchema('Notes').default(''),
  photos: requiredPhotosSchema,
});
export const imperialElementSchema = recceElementFieldsSchema.extend({
  widthInches: createInchesSchema('width'),
  heightInches: createInchesSchema('height'),
});
export const metricElementSchema = recceElementFieldsSchema.extend({
  widthCm: createCentimetresSchema('width'),
  heightCm: createCentimetresSchema('height'),
});
export type RecceElementInput = z.infer<typeof imperialElementSchema | typeof metricElementSchema>;

const deployElementFieldsSchema = z.object({
  elementId: idSchema,
  remarks: createTextSchema('Remarks').default(''),
  photos: requiredPhotosSchema,
});
export const uninstalledElementSchema = deployElementFieldsSchema.extend({
  notInstalledReason: createRequiredTextSchema('Reason', LIMITS.textLength),
});
export const installedElementSchema = deployElementFieldsSchema.extend({ installDate: dateSchema });
export type DeployElementInput = z.infer<typeof uninstalledElementSchema | typeof installedElementSchema>;

export const outcomeInputSchema = z.object({
  type: z.enum(outcomeTypeSchema.options, 'Choose what happened'),
  note: createRequiredTextSchema('Note', LIMITS.textLength),
  photos: requiredPhotosSchema,
});
export type OutcomeInput = z.infer<typeof outcomeInputSchema>;

export const checkInInputSchema = z.object({
  clientRef: idSchema,
  siteId: idSchema,
  kind: visitKindSchema,
  checkInPoint: pointSchema,
  checkInAt: instantSchema,
  accuracyM: z.number().min(0).max(EARTH_CIRCUMFERENCE_M).nullish(),
  isMocked: z.boolean().default(false),
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

// Missing elements and photos are refused by buildEvidence, because a refusal of the site's status comes first.
const elementInputSchema = z.union([
  imperialElementSchema.extend({ photos: photoListSchema }),
  metricElementSchema.extend({ photos: photoListSchema }),
  uninstalledElementSchema.extend({ photos: photoListSchema }),
  installedElementSchema.extend({ photos: photoListSchema }),
]);

/** Carries either `elements` of the visit's kind or `outcome`. */
export const visitInputSchema = checkInInputSchema.extend({
  distanceReason: createTextSchema('Reason').optional(),
  elements: z
    .array(elementInputSchema)
    .max(LIMITS.elementsPerRecce, `Add at most ${LIMITS.elementsPerRecce} elements`)
    .optional(),
  outcome: outcomeInputSchema.optional(),
});
export type VisitInput = z.infer<typeof visitInputSchema>;

export const visitEndpoints = defineEndpoints({
  createCheckIn: {
    method: 'POST',
    path: '/check-ins',
    summary: 'Record arrival at a site',
    body: checkInInputSchema,
    response: visitSchema,
  },
  submitVisit: {
    method: 'POST',
    path: '/visits',
    summary: 'Submit a recce, a deployment or a visit outcome',
    body: visitInputSchema,
    response: visitSchema,
  },
});
