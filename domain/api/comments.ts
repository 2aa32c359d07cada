import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createCountedPageSchema, createRequiredTextSchema, pageQuerySchema, writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const commentSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  userId: z.string(),
  userName: z.string(),
  text: z.string(),
  createdAt: z.string(),
});
export type SiteComment = z.infer<typeof commentSchema>;

export const commentInputSchema = writeSchema.extend({ text: createRequiredTextSchema('Comment', LIMITS.textLength) });

export const commentEndpoints = defineEndpoints({
  listComments: {
    method: 'GET',
    path: '/sites/:id/comments',
    summary: "List a site's comments, newest first",
    query: pageQuerySchema,
    response: createCountedPageSchema(commentSchema),
  },
  createComment: {
    method: 'POST',
    path: '/sites/:id/comments',
    summary: 'Comment on a site',
    body: commentInputSchema,
    response: commentSchema,
  },
});
