import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import {
  createCountedPageSchema,
  createIdListSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idListSchema,
  idSchema,
  pageQuerySchema,
  writeSchema,
} from '@/domain/primitives';
import { rightSchema } from '@/domain/rights';
import { scopeSchema } from '@/domain/scope';

import { defineEndpoints } from './endpoint';

const MAX_INVITE_COUNT = 200;

/** A member is `invited` until they first open the organisation. */
export const membershipStatusSchema = z.enum(['invited', 'active', 'deactivated']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

const membershipSchema = scopeSchema.extend({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  roleId: z.string(),
  roleName: z.string(),
  rights: z.array(rightSchema),
  /** The region names, store IDs or vendor names that `scopeIds` refers to. */
  scopeNames: z.array(z.string()),
  projectNames: z.array(z.string()),
  vendorName: z.string().nullable(),
  active: z.boolean(),
  status: membershipStatusSchema,
  invitedAt: z.string(),
  lastSeenAt: z.string().nullable(),
  /** The latest check-in at a site that the caller can see. */
  lastCheckIn: z.object({ at: z.string(), siteId: z.string(), storeId: z.string(), city: z.string() }).nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

const sitePlacementSchema = z.object({ projectId: z.string(), region: z.string(), vendorId: z.string().nullable() });

export const scopeSiteSchema = sitePlacementSchema.extend({ id: z.string(), storeId: z.string(), name: z.string() });
export type ScopeSite = z.infer<typeof scopeSiteSchema>;

const membershipDetailSchema = membershipSchema.extend({ scopeSites: z.array(scopeSiteSchema) });
export type MembershipDetail = z.infer<typeof membershipDetailSchema>;

const scopeOptionsSchema = z.object({
  projects: z.array(z.object({ id: z.string(), name: z.string(), client: z.string() })),
  vendors: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Omits cancelled sites. The app derives the regions and the number of sites in a scope from these counts. */
  siteGroups: z.array(sitePlacementSchema.extend({ siteCount: z.number() })),
});
export type ScopeOptions = z.infer<typeof scopeOptionsSchema>;

const accessInputSchema = writeSchema.extend({
  roleId: idSchema,
  scopeType: scopeSchema.shape.scopeType,
  scopeIds: createIdListSchema(createRequiredTextSchema('Scope')).optional(),
  projectIds: idListSchema.optional(),
  vendorId: idSchema.nullish(),
});

const inviteFieldsSchema = accessInputSchema.extend({
  /** Names one new user. It never renames a user who already exists. */
  displayName: createTextSchema('Name', LIMITS.nameLength).optional(),
});

const inviteInputSchema = inviteFieldsSchema.extend({ email: emailSchema });
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const inviteBatchInputSchema = inviteFieldsSchema.extend({
  emails: z
    .array(emailSchema)
    .min(1, 'Enter an e-mail address')
    .max(MAX_INVITE_COUNT, `Invite at most ${MAX_INVITE_COUNT} people at a time`),
});
export type InviteBatchInput = z.infer<typeof inviteBatchInputSchema>;

const membershipChangesSchema = accessInputSchema.extend({ active: z.boolean() }).partial();
export type MembershipChanges = z.infer<typeof membershipChangesSchema>;

const membershipFilterSchema = z
  .object({ search: createTextSchema('Search', LIMITS.nameLength), roleId: idSchema, status: membershipStatusSchema })
  .partial();
export type MembershipFilter = z.infer<typeof membershipFilterSchema>;

export const membershipEndpoints = defineEndpoints({
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Create a membership and e-mail its invitation',
    body: inviteInputSchema,
    response: membershipSchema,
  },
  createInviteBatch: {
    method: 'POST',
    path: '/invites/batch',
    summary: 'Invite several addresses with the same access, skipping existing members',
    body: inviteBatchInputSchema,
    response: z.object({ invitedCount: z.number(), skippedEmails: z.array(z.string()) }),
  },
  getScopeOptions: {
    method: 'GET',
    path: '/scope-options',
    summary: 'List the projects, vendors and site counts from which the caller can build a scope',
    response: scopeOptionsSchema,
  },
  listMemberships: {
    method: 'GET',
    path: '/memberships',
    summary: "List the stakeholders whose scope lies within the caller's",
    query: membershipFilterSchema.extend(pageQuerySchema.shape),
    response: createCountedPageSchema(membershipSchema),
  },
  getMembership: {
    method: 'GET',
    path: '/memberships/:id',
    summary: 'Read a stakeholder',
    response: membershipDetailSchema,
  },
  updateMembership: {
    method: 'PATCH',
    path: '/memberships/:id',
    summary: 'Change, deactivate or reactivate access',
    body: membershipChangesSchema,
    response: membershipSchema,
  },
  resendInvite: {
    method: 'POST',
    path: '/memberships/:id/resend',
    summary: 'E-mail the invitation again',
    body: writeSchema,
    response: membershipSchema,
  },
});
