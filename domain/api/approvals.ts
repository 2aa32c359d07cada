import { z } from 'zod';

import { errorBodySchema } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import {
  booleanTextSchema,
  createCountedPageSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  reasonSchema,
  writeSchema,
} from '@/domain/primitives';
import { approvalStatusSchema, targetTypeSchema } from '@/domain/statuses';

import { costSchema } from './costs';
import { designSchema } from './designs';
import { defineEndpoints } from './endpoint';
import { siteSchema } from './sites';
import { elementSchema, submissionSchema } from './visits';

export const approvalFlagSchema = z.enum([
  'distant_check_in',
  'site_location_missing',
  'low_accuracy',
  'mock_location',
  'gallery_photo',
  'reused_photo',
  'element_not_installed',
]);
export type ApprovalFlag = z.infer<typeof approvalFlagSchema>;

const decisionRestrictionSchema = z.enum(['missing_right', 'own_submission', 'own_vendor']);
export type DecisionRestriction = z.infer<typeof decisionRestrictionSchema>;

const approvalSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  siteId: z.string().nullable(),
  storeId: z.string().nullable(),
  siteName: z.string().nullable(),
  city: z.string().nullable(),
  siteLocation: siteSchema.shape.location,
  targetType: targetTypeSchema,
  targetId: z.string(),
  status: approvalStatusSchema,
  flags: z.array(approvalFlagSchema),
  submittedBy: z.string(),
  submittedByName: z.string(),
  submittedAt: z.string(),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: z.string().nullable(),
  comment: z.string().nullable(),
  amount: z.string().nullable(),
  currency: z.string(),
  distanceM: z.number().nullable(),
  /** The `fileUrl` of the first photo, or of artwork that is an image. */
  coverFileUrl: z.string().nullable(),
  /** Why the caller may not decide this approval, or null when they may. */
  restriction: decisionRestrictionSchema.nullable(),
});
export type Approval = z.infer<typeof approvalSchema>;

const evidenceSchema = z.object({
  /** The recce that was submitted, or the one that a design or deployment is based on. */
  recce: submissionSchema.nullable(),
  /** The elements of `recce`. */
  elements: z.array(elementSchema),
  deployment: submissionSchema.nullable(),
  design: designSchema.nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const reusedPhotoSchema = z.object({
  photoId: z.string(),
  /** The site for which the same image was submitted before. Null when it is outside the caller's scope. */
  sourceSite: siteSchema.pick({ id: true, storeId: true, name: true }).nullable(),
});
export type ReusedPhoto = z.infer<typeof reusedPhotoSchema>;

const earlierRejectionSchema = evidenceSchema.extend({
  approvalId: z.string(),
  decidedByName: z.string(),
  decidedAt: z.string(),
  comment: z.string(),
});
export type EarlierRejection = z.infer<typeof earlierRejectionSchema>;

const approvalDetailSchema = approvalSchema.extend({
  ...evidenceSchema.shape,
  cost: costSchema.nullable(),
  /** The project's figures, for a cost and a caller who may see them. */
  budget: z.object({ costCap: z.string(), committedCost: z.string(), currency: z.string() }).nullable(),
  reusedPhotos: z.array(reusedPhotoSchema),
  /** The rejected submission that this one replaces. */
  earlierRejection: earlierRejectionSchema.nullable(),
  isProjectClosed: z.boolean(),
  /** Members who can decide a pending approval. Empty when the caller can. */
  deciderNames: z.array(z.string()),
});
export type ApprovalDetail = z.infer<typeof approvalDetailSchema>;

const decisionInputSchema = z.discriminatedUnion('status', [
  writeSchema.extend({
    status: z.literal('approved'),
    comment: createTextSchema('Comment').optional(),
    movePin: z.boolean().optional(),
  }),
  writeSchema.extend({ status: z.literal('rejected'), comment: reasonSchema }),
]);
export type DecisionInput = z.infer<typeof decisionInputSchema>;

/** Every value is text, so one filter serves as query string and route params. */
export const approvalFilterSchema = z
  .object({
    projectId: idSchema,
    /** `decided` matches every status but `pending`. */
    status: z.enum([...approvalStatusSchema.options, 'decided']),
    targetType: targetTypeSchema,
    region: createTextSchema('Region', LIMITS.nameLength),
    isFlagged: booleanTextSchema,
    /** Keeps the types for which the caller holds the right to approve. */
    isReviewer: z.literal('true'),
  })
  .partial();
export type ApprovalFilter = z.infer<typeof approvalFilterSchema>;

const selectionResultSchema = z.object({
  approvedCount: z.number(),
  refusals: z.array(errorBodySchema.extend({ approvalId: z.string() })),
});
export type SelectionResult = z.infer<typeof selectionResultSchema>;

export const approvalEndpoints = defineEndpoints({
  listApprovals: {
    method: 'GET',
    path: '/approvals',
    summary: 'List approvals: oldest first, or by latest decision when filtered to decided ones',
    query: approvalFilterSchema.extend(pageQuerySchema.shape),
    response: createCountedPageSchema(approvalSchema),
  },
  listApprovalRegions: {
    method: 'GET',
    path: '/approval-regions',
    summary: 'List the regions in which approvals match a filter',
    query: approvalFilterSchema,
    response: createPageSchema(z.string()),
  },
  getApproval: {
    method: 'GET',
    path: '/approvals/:id',
    summary: 'Read an approval with its evidence',
    response: approvalDetailSchema,
  },
  decideApproval: {
    method: 'POST',
    path: '/approvals/:id/decision',
    summary: 'Approve or reject a submission',
    body: decisionInputSchema,
    response: approvalSchema,
  },
  approveSelected: {
    method: 'POST',
    path: '/approvals/approve',
    summary: 'Approve several unflagged submissions, and report those that could not be approved',
    body: writeSchema.extend({
      approvalIds: z
        .array(idSchema)
        .min(1, 'Select at least one item')
        .max(LIMITS.pageSize, `Select at most ${LIMITS.pageSize} items`),
    }),
    response: selectionResultSchema,
  },
  reopenRecce: {
    method: 'POST',
    path: '/sites/:id/reopen-recce',
    summary: 'Return an approved recce to Draft',
    body: writeSchema.extend({ reason: reasonSchema }),
    response: siteSchema,
  },
});
