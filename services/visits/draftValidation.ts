// Converts the text of a draft to the request's values, and checks those with the rules of domain/api/visits.ts.
// Keys are in the order of the form, so the first issue is that of the topmost field.
import Big from 'big.js';
import { z } from 'zod';

import type { Site } from '@/domain/api/sites';
import {
  imperialElementSchema,
  installedElementSchema,
  metricElementSchema,
  outcomeInputSchema,
  uninstalledElementSchema,
  type VisitInput,
  visitInputSchema,
} from '@/domain/api/visits';
import { type ElementSize, INCHES_PER_FOOT, toElementSize, type TypedSize } from '@/domain/elements';
import { isDistantCheckIn } from '@/domain/geo';
import type { VisitKind } from '@/domain/statuses';
import { parseTypedNumber } from '@/domain/typedNumbers';
import { DISTANCE_REASON_MESSAGE, getCheckInDistanceM } from '@/domain/visits';

import {
  draftCheckInSchema,
  type DraftElement,
  type DraftInstallation,
  type ImperialLength,
  imperialLengthSchema,
  type VisitDraft,
} from './visitDraft';

const typedNumberSchema = z.string().transform((text) => Number(parseTypedNumber(text) ?? NaN));

/** Either part may be blank. Returns NaN when both are, or when one is not a number. */
function parseTotalInches(length: ImperialLength): number {
  if (!length.feet.trim() && !length.inches.trim()) return NaN;
  const feet = parseTypedNumber(length.feet.trim() || '0');
  const inches = parseTypedNumber(length.inches.trim() || '0');
  return feet === null || inches === null ? NaN : Big(feet).times(INCHES_PER_FOOT).plus(inches).toNumber();
}

function createImperialLengthSchema(inchesSchema: z.ZodNumber) {
  return imperialLengthSchema.transform((length, context) => {
    const result = inchesSchema.safeParse(parseTotalInches(length));
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', path: ['feet'], message: result.error.issues[0]?.message });
    return z.NEVER;
  });
}

const sizeSchema = z
  .discriminatedUnion('unit', [
    z.object({
      unit: z.literal('metric'),
      widthCm: typedNumberSchema.pipe(metricElementSchema.shape.widthCm),
      heightCm: typedNumberSchema.pipe(metricElementSchema.shape.heightCm),
    }),
    z.object({
      unit: z.literal('imperial'),
      imperialWidth: createImperialLengthSchema(imperialElementSchema.shape.widthInches),
      imperialHeight: createImperialLengthSchema(imperialElementSchema.shape.heightInches),
    }),
  ])
  .transform((size): TypedSize =>
    size.unit === 'metric'
      ? { widthCm: size.widthCm, heightCm: size.heightCm }
      : { widthInches: size.imperialWidth, heightInches: size.imperialHeight },
  );

const quantitySchema = typedNumberSchema.pipe(metricElementSchema.shape.qty);

const elementSchema = metricElementSchema
  .pick({ type: true })
  .and(sizeSchema)
  .and(z.object({ qty: quantitySchema }))
  .and(metricElementSchema.pick({ photos: true, notes: true }));

const installationSchema = z
  .discriminatedUnion('status', [
    installedElementSchema.extend({ status: z.literal('installed') }),
    uninstalledElementSchema.extend({ status: z.literal('not_installed') }),
  ])
  .transform(({ status, ...installation }) => installation);

export type VisitBody = Omit<VisitInput, 'clientRef'>;

/** Returns the schema that turns a draft with `checkIn` into the body of `submitVisit`. */
export function createVisitBodySchema(
  site: Pick<Site, 'id' | 'location'>,
  kind: VisitKind,
  { checkIn }: VisitDraft,
): z.ZodType<VisitBody, VisitDraft> {
  const needsReason = checkIn !== null && isDistantCheckIn(getCheckInDistanceM(site, checkIn.checkInPoint));
  const reasonSchema = visitInputSchema.shape.distanceReason.unwrap().min(1, DISTANCE_REASON_MESSAGE);

  const schema: z.ZodType<VisitBody> = z
    .object({
      checkIn: z.object(draftCheckInSchema.shape, 'Check in before you submit'),
      distanceReason: needsReason ? reasonSchema : z.string(),
      elements: z.array(elementSchema),
      installations: z.array(installationSchema),
      outcome: outcomeInputSchema.nullable(),
    })
    .transform((draft) => ({
      siteId: site.id,
      kind,
      ...draft.checkIn,
      distanceReason: needsReason ? draft.distanceReason : undefined,
      ...(draft.outcome
        ? { outcome: draft.outcome }
        : { elements: kind === 'recce' ? draft.elements : draft.installations }),
    }));
  // zod infers the input type of a valid draft, but the schema also receives incomplete ones.
  return schema as z.ZodType<VisitBody, VisitDraft>;
}

/** Returns null until the size and the quantity are valid. */
export function parseMeasurements(element: DraftElement): (ElementSize & { qty: number }) | null {
  const size = sizeSchema.safeParse(element).data;
  const qty = quantitySchema.safeParse(element.qty).data;
  return size && qty ? { ...toElementSize(size), qty } : null;
}

export function isElementComplete(element: DraftElement): boolean {
  return elementSchema.safeParse(element).success;
}

export function isInstallationComplete(installation: DraftInstallation): boolean {
  return installationSchema.safeParse(installation).success;
}

/** Returns the index of the first incomplete element, or -1. */
export function findIncompleteIndex({ elements, installations }: VisitDraft): number {
  return [...elements.map(isElementComplete), ...installations.map(isInstallationComplete)].indexOf(false);
}
