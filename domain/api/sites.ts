import { z } from 'zod';

import { pointSchema } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import {
  booleanTextSchema,
  createCountedPageSchema,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  pageQuerySchema,
  writeSchema,
} from '@/domain/primitives';
import {
  deployStatusSchema,
  outcomeTypeSchema,
  projectStatusSchema,
  recceStatusSchema,
  visitKindSchema,
} from '@/domain/statuses';

import { designSchema } from './designs';
import { defineEndpoints } from './endpoint';
import { elementSchema, photoSchema, submissionSchema } from './visits';

export const siteSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  storeId: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  region: z.string(),
  location: pointSchema.nullable(),
  contactRole: z.string(),
  contactPhone: z.string(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  vendorId: z.string().nullable(),
  vendorName: z.string().nullable(),
  recceStatus: recceStatusSchema,
  deployStatus: deployStatusSchema,
  rejection: z.object({ kind: visitKindSchema, comment: z.string() }).nullable(),
  /** Why the last visit could not be completed. */
  outcome: outcomeTypeSchema.nullable(),
  isCancelled: z.boolean(),
  updatedAt: z.string(),
});
export type Site = z.infer<typeof siteSchema>;

export const siteProjectSchema = z.object({
  name: z.string(),
  client: z.string(),
  status: projectStatusSchema,
  currency: z.string(),
  requiresDesignApproval: z.boolean(),
  elementTypes: z.array(z.string()),
});

/** A site with everything that the visit forms need offline. */
export const siteDetailSchema = siteSchema.extend({
  project: siteProjectSchema,
  /** The elements of `recce`. */
  elements: z.array(elementSchema),
  /** The latest submission of each kind. */
  recce: submissionSchema.nullable(),
  deployment: submissionSchema.nullable(),
  /** Every version submitted for `recce`, newest first. */
  designs: z.array(designSchema),
  outcomeVisit: z
    .object({ note: z.string(), userName: z.string(), checkInAt: z.string(), photos: z.array(photoSchema) })
    .nullable(),
});
export type SiteDetail = z.infer<typeof siteDetailSchema>;

export const siteInputSchema = writeSchema.extend({
  storeId: createRequiredTextSchema('Store ID', LIMITS.storeIdLength),
  name: createRequiredTextSchema('Name'),
  address: createTextSchema('Address').optional(),
  city: createTextSchema('City', LIMITS.nameLength).optional(),
  region: createTextSchema('Region', LIMITS.nameLength).optional(),
  location: pointSchema.nullish(),
  contactRole: createTextSchema('Contact role', LIMITS.nameLength).optional(),
  contactPhone: createTextSchema('Contact phone', LIMITS.nameLength).optional(),
  assigneeId: idSchema.nullish(),
  vendorId: idSchema.nullish(),
});
export type SiteInput = z.infer<typeof siteInputSchema>;

/** The value of the `assigneeId`, `vendorId` and `region` filters that matches sites without one. */
export const NO_VALUE_FILTER = 'none';

/** Every value is text, so one filter serves as query string, JSON body and route params. */
export const siteFilterSchema = z
  .object({
    search: createTextSchema('Search', LIMITS.nameLength),
    storeId: createTextSchema('Store ID'),
    recceStatus: recceStatusSchema,
    deployStatus: deployStatusSchema,
    assigneeId: idSchema.or(z.literal(NO_VALUE_FILTER)),
    vendorId: idSchema.or(z.literal(NO_VALUE_FILTER)),
    region: createTextSchema('Region', LIMITS.nameLength),
    outcome: z.enum([...outcomeTypeSchema.options, 'any']),
    hasLocation: booleanTextSchema,
    isRejected: booleanTextSchema,
    /** When omitted, cancelled sites match only a `storeId` or a `search`. */
    isCancelled: booleanTextSchema,
  })
  .partial();
export type SiteFilter = z.infer<typeof siteFilterSchema>;

export const siteListFilterSchema = siteFilterSchema.extend({
  sort: z
    .enum(['storeId', 'name', 'city', 'region', 'recceStatus', 'deployStatus', 'assigneeName', 'vendorName'])
    .optional(),
  direction: z.enum(['asc', 'desc']).optional(),
});
export type SiteListFilter = z.infer<typeof siteListFilterSchema>;
export type SiteSortField = NonNullable<SiteListFilter['sort']>;

/** Carries exactly one of `siteIds` and `filter`. An unknown filter key is refused, as it would select too much. */
const siteSelectionSchema = writeSchema.extend({
  siteIds: idListSchema.optional(),
  filter: siteFilterSchema.strict().optional(),
});
export type SiteSelection = z.infer<typeof siteSelectionSchema>;

/** Null clears a field, and an omitted field stays as it is. */
const assignmentSchema = siteInputSchema.pick({ assigneeId: true, vendorId: true });
export type Assignment = z.infer<typeof assignmentSchema>;

const updatedCountSchema = z.object({ updatedCount: z.number() });

/** A comma-separated list of IDs in a query string. */
export function createIdListTextSchema(maxIdCount: number) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(maxIdCount, `List at most ${maxIdCount} IDs`));
}

export const siteEndpoints = defineEndpoints({
  listSites: {
    method: 'GET',
    path: '/projects/:id/sites',
    summary: "List, search and filter a project's sites",
    query: siteListFilterSchema.extend(pageQuerySchema.shape),
    response: createCountedPageSchema(siteSchema),
  },
  searchSites: {
    method: 'GET',
    path: '/sites',
    summary: 'Find sites across projects',
    query: siteFilterSchema
      .pick({ search: true, storeId: true })
      .extend({ ...pageQuerySchema.shape, projectIds: createIdListTextSchema(LIMITS.pageSize).optional() }),
    response: createPageSchema(siteSchema.extend({ projectName: z.string() })),
  },
  getSite: {
    method: 'GET',
    path: '/sites/:id',
    summary: 'Read a site with its elements and latest submissions',
    response: siteDetailSchema,
  },
  createSite: {
    method: 'POST',
    path: '/projects/:id/sites',
    summary: 'Add a site',
    body: siteInputSchema,
    response: siteSchema,
  },
  updateSite: {
    method: 'PATCH',
    path: '/sites/:id',
    summary: 'Edit a site',
    body: siteInputSchema.partial(),
    response: siteSchema,
  },
  deleteSite: {
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Delete a site that has no visits or costs',
    body: writeSchema,
  },
  assignSites: {
    method: 'POST',
    path: '/projects/:id/sites/assign',
    summary: 'Set or clear the assignee or vendor of sites',
    body: siteSelectionSchema.extend(assignmentSchema.shape),
    response: updatedCountSchema,
  },
  cancelSites: {
    method: 'POST',
    path: '/projects/:id/sites/cancel',
    summary: 'Cancel sites',
    body: siteSelectionSchema,
    response: updatedCountSchema,
  },
  restoreSites: {
    method: 'POST',
    path: '/projects/:id/sites/restore',
    summary: 'Restore cancelled sites',
    body: siteSelectionSchema,
    response: updatedCountSchema,
  },
  listAssignees: {
    method: 'GET',
    path: '/projects/:id/assignees',
    summary: "List the members to whom a project's sites can be assigned",
    response: createPageSchema(z.object({ userId: z.string(), name: z.string(), roleName: z.string() })),
  },
});
