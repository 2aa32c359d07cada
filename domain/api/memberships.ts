import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import {
  createCountedPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idListSchema,
  idSchema,
  pageQuerySchema,
  writeSchema,
} from '@/domain/primitives';
import { scopeSchema } from '@/domain/scope';

import { defineEndpoints } from './endpoint';

export const membershipSchema = scopeSchema.extend({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  roleId: z.string(),
  roleName: z.string(),
  active: z.boolean(),
  /** Null until the invited person has signed in. */
  lastSeenAt: z.string().nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

const accessInputSchema = writeSchema.extend({
  roleId: idSchema,
  scopeType: scopeSchema.shape.scopeType,
  scopeIds: z.array(createRequiredTextSchema('Scope')).max(LIMITS.idsPerRequest),
  projectIds: idListSchema.optional(),
  vendorId: idSchema.nullish(),
});

export const inviteInputSchema = accessInputSchema.extend({
  email: emailSchema,
  displayName: createTextSchema('Name', LIMITS.nameLength).optional(),
});

export const membershipEndpoints = defineEndpoints({
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Create a membership and e-mail its invitation',
    body: inviteInputSchema,
    response: membershipSchema,
  },
  listMemberships: {
    method: 'GET',
    path: '/memberships',
    summary: 'List stakeholders',
    query: pageQuerySchema.extend({ search: createTextSchema('Search', LIMITS.nameLength).optional() }),
    response: createCountedPageSchema(membershipSchema),
  },
  getMembership: { method: 'GET', path: '/memberships/:id', summary: 'Read a stakeholder', response: membershipSchema },
  updateMembership: {
    method: 'PATCH',
    path: '/memberships/:id',
    summary: 'Change, deactivate or reactivate access',
    body: accessInputSchema.extend({ active: z.boolean() }).partial(),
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
