import { z } from 'zod';

import { amountSchema, currencySchema } from '@/domain/money';
import {
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  writeSchema,
} from '@/domain/primitives';
import { deployStatusSchema, projectStatusSchema, recceStatusSchema } from '@/domain/statuses';

import { defineEndpoints } from './endpoint';

const projectSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  client: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  currency: z.string(),
  /** Null, like `committedCost`, for a caller who may not see budget figures. */
  costCap: z.string().nullable(),
  committedCost: z.string().nullable(),
  /** A cost fixes the currency. False for a caller who may not see budget figures. */
  hasCosts: z.boolean(),
  status: projectStatusSchema,
  requiresDesignApproval: z.boolean(),
  /** The counts cover the caller's scope, omit cancelled sites, and count a rejected site only under `rejected`. */
  siteCount: z.number(),
  recceCounts: z.record(recceStatusSchema, z.number()),
  deployCounts: z.record(deployStatusSchema, z.number()),
  pendingApprovalCount: z.number(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectInputSchema = writeSchema.extend({
  name: createRequiredTextSchema('Name'),
  client: createRequiredTextSchema('Client'),
  startDate: dateSchema,
  endDate: dateSchema,
  costCap: amountSchema,
  currency: currencySchema.optional(),
  status: projectStatusSchema.exclude(['closed']).optional(),
  requiresDesignApproval: z.boolean().optional(),
});

const projectChangesSchema = projectInputSchema.extend({ status: projectStatusSchema }).partial();
export type ProjectChanges = z.infer<typeof projectChangesSchema>;

const progressGroupSchema = z.object({
  /** The site filter value that lists the group: a region name, a vendor ID, a user ID or `none`. */
  filterValue: z.string(),
  label: z.string(),
  siteCount: z.number(),
  recceApprovedCount: z.number(),
  completedCount: z.number(),
});
export type ProgressGroup = z.infer<typeof progressGroupSchema>;

const projectProgressSchema = z.object({
  regions: z.array(progressGroupSchema),
  vendors: z.array(progressGroupSchema),
  assignees: z.array(progressGroupSchema),
  unassignedCount: z.number(),
  rejectedCount: z.number(),
  outcomeCount: z.number(),
  cancelledCount: z.number(),
});
export type ProjectProgress = z.infer<typeof projectProgressSchema>;

export const projectEndpoints = defineEndpoints({
  listProjects: {
    method: 'GET',
    path: '/projects',
    summary: 'List projects, newest first',
    query: pageQuerySchema.extend({ status: projectStatusSchema.optional() }),
    response: createPageSchema(projectSchema),
  },
  getProject: { method: 'GET', path: '/projects/:id', summary: 'Read a project', response: projectSchema },
  getProjectProgress: {
    method: 'GET',
    path: '/projects/:id/progress',
    summary: 'Count sites by region, vendor and assignee, and those that need attention',
    response: projectProgressSchema,
  },
  createProject: {
    method: 'POST',
    path: '/projects',
    summary: 'Create a project',
    body: projectInputSchema.extend({ rateCardSourceProjectId: idSchema.optional() }),
    response: projectSchema,
  },
  updateProject: {
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Edit, activate, close or reopen a project',
    body: projectChangesSchema,
    response: projectSchema,
  },
});
