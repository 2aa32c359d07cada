import { z } from 'zod';

import { pointSchema } from '@/domain/geo';
import {
  createPageSchema,
  createRequiredTextSchema,
  emailSchema,
  pageQuerySchema,
  writeSchema,
} from '@/domain/primitives';
import { rightSchema } from '@/domain/rights';
import { scopeSchema } from '@/domain/scope';

import { defineEndpoints } from './endpoint';

const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string().nullable() });
export type User = z.infer<typeof userSchema>;

export const profileSchema = userSchema.extend({
  authProviderId: z.string(),
  isEmailEnabled: z.boolean(),
  canCreateOrganisation: z.boolean(),
  lastLocation: pointSchema.nullable(),
  lastCheckInAt: z.string().nullable(),
  lastSeenAt: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const ownMembershipSchema = scopeSchema.extend({
  id: z.string(),
  userId: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  orgCurrency: z.string(),
  roleName: z.string(),
  rights: z.array(rightSchema),
  vendorName: z.string().nullable(),
});
export type OwnMembership = z.infer<typeof ownMembershipSchema>;

export const accountEndpoints = defineEndpoints({
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/, 'Enter the 6-digit code'),
    }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this session',
    access: 'user',
    body: writeSchema,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: 'Revoke every session of the user',
    access: 'user',
    body: writeSchema,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'user',
    response: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name or the e-mail preference',
    access: 'user',
    body: writeSchema.extend({
      displayName: createRequiredTextSchema('Name').optional(),
      isEmailEnabled: z.boolean().optional(),
    }),
    response: profileSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Remove the user's personal details and access",
    access: 'user',
    body: writeSchema,
  },
  listOwnMemberships: {
    method: 'GET',
    path: '/me/memberships',
    summary: "List the user's active memberships",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(ownMembershipSchema),
  },
});
