import { z } from 'zod';

import { checkInInputSchema, photoInputSchema } from '@/domain/api/visits';
import { outcomeTypeSchema, visitKindSchema } from '@/domain/statuses';
import type { LocalFile } from '@/services/device/types';

/** Identifies one of a site's forms. The outcome form records a visit of `kind` that could not be completed. */
export const visitFormIdSchema = z.object({ siteId: z.string(), kind: visitKindSchema, isOutcome: z.boolean() });
export type VisitFormId = z.infer<typeof visitFormIdSchema>;

/** A photo with a `fileUrl` is carried over from a rejected submission, and is not uploaded again. */
const draftPhotoSchema = z.union([
  photoInputSchema.extend({ file: z.custom<LocalFile>((file) => file !== undefined) }),
  photoInputSchema.extend({ fileUrl: z.string() }),
]);
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const draftCheckInSchema = checkInInputSchema.omit({ clientRef: true, siteId: true, kind: true });
export type DraftCheckIn = z.infer<typeof draftCheckInSchema>;

export const imperialLengthSchema = z.object({ feet: z.string(), inches: z.string() });
export type ImperialLength = z.infer<typeof imperialLengthSchema>;

export const sizeUnitSchema = z.enum(['metric', 'imperial']);
export type SizeUnit = z.infer<typeof sizeUnitSchema>;

const draftElementSchema = z.object({
  type: z.string(),
  unit: sizeUnitSchema,
  widthCm: z.string(),
  heightCm: z.string(),
  imperialWidth: imperialLengthSchema,
  imperialHeight: imperialLengthSchema,
  qty: z.string(),
  notes: z.string(),
  photos: z.array(draftPhotoSchema),
});
export type DraftElement = z.infer<typeof draftElementSchema>;

const draftInstallationSchema = z.object({
  elementId: z.string(),
  status: z.enum(['installed', 'not_installed']),
  installDate: z.string(),
  notInstalledReason: z.string(),
  remarks: z.string(),
  photos: z.array(draftPhotoSchema),
});
export type DraftInstallation = z.infer<typeof draftInstallationSchema>;

/** A visit form's values as typed. A form fills one of `elements`, `installations` and `outcome`. */
export const visitDraftSchema = z.object({
  checkIn: draftCheckInSchema.nullable(),
  distanceReason: z.string(),
  elements: z.array(draftElementSchema),
  installations: z.array(draftInstallationSchema),
  outcome: z
    .object({ type: outcomeTypeSchema.nullable(), note: z.string(), photos: z.array(draftPhotoSchema) })
    .nullable(),
});
export type VisitDraft = z.infer<typeof visitDraftSchema>;

export type PhotoFieldName = `${'elements' | 'installations'}.${number}.photos` | 'outcome.photos';

export function getDraftKey({ siteId, kind, isOutcome }: VisitFormId): string {
  return isOutcome ? `${kind}-outcome-${siteId}` : `${kind}-${siteId}`;
}

export function getFormRoute({ siteId, kind, isOutcome }: VisitFormId) {
  if (isOutcome) return { name: 'VisitOutcome', params: { siteId, kind } };
  return { name: kind === 'recce' ? 'Recce' : 'Deployment', params: { siteId } };
}

export function listLocalFiles(photos: readonly DraftPhoto[]): LocalFile[] {
  return photos.flatMap((photo) => ('file' in photo ? [photo.file] : []));
}

export function listDraftFiles({ elements, installations, outcome }: VisitDraft): LocalFile[] {
  return listLocalFiles([...elements, ...installations, outcome].flatMap((part) => part?.photos ?? []));
}
