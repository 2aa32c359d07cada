import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import {
  booleanTextSchema,
  createCountedPageSchema,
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

export const approvalSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  siteId: z.string().nullable(),
  storeId: z.string().nullable(),
  siteName: z.string().nullable(),
  city: z.string().nullable(),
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
});
export type Approval = z.infer<typeof approvalSchema>;

export const approvalDetailSchema = approvalSchema.extend({
  visit: submissionSchema.nullable(),
  elements: z.array(elementSchema),
  design: designSchema.nullable(),
  cost: costSchema.nullable(),
});
export type ApprovalDetail = z.infer<typeof approvalDetailSchema>;

export const decisionInputSchema = z.discriminatedUnion('status', [
  writeSchema.extend({
    status: z.literal('approved'),
    comment: createTextSchema('Comment').optional(),
    movePin: z.boolean().optional(),
  }),
  writeSchema.extend({ status: z.literal('rejected'), comment: reasonSchema }),
]);

export const approvalEndpoints = defineEndpoints({
  listApprovals: {
    method: 'GET',
    path: '/approvals',
    summary: 'List approvals',
    query: pageQuerySchema.extend({
      projectId: idSchema.optional(),
      status: z.enum([...approvalStatusSchema.options, 'decided']).optional(),
      targetType: targetTypeSchema.optional(),
      region: createTextSchema('Region', LIMITS.nameLength).optional(),
      isFlagged: booleanTextSchema.optional(),
    }),
    response: createCountedPageSchema(approvalSchema),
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
  reopenRecce: {
    method: 'POST',
    path: '/sites/:id/reopen-recce',
    summary: 'Return an approved recce to Draft',
    body: writeSchema.extend({ reason: reasonSchema }),
    response: siteSchema,
  },
});
