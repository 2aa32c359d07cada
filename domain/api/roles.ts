import { z } from 'zod';

import { createPageSchema, createRequiredTextSchema, pageQuerySchema, writeSchema } from '@/domain/primitives';
import { rightSchema } from '@/domain/rights';

import { defineEndpoints } from './endpoint';

const roleSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  rights: z.array(rightSchema),
  memberCount: z.number(),
});
export type Role = z.infer<typeof roleSchema>;

export const roleInputSchema = writeSchema.extend({
  name: createRequiredTextSchema('Name'),
  rights: z.array(rightSchema),
});
export type RoleInput = z.infer<typeof roleInputSchema>;

export const roleEndpoints = defineEndpoints({
  listRoles: {
    method: 'GET',
    path: '/roles',
    summary: 'List roles',
    query: pageQuerySchema,
    response: createPageSchema(roleSchema),
  },
  createRole: { method: 'POST', path: '/roles', summary: 'Create a role', body: roleInputSchema, response: roleSchema },
  updateRole: {
    method: 'PATCH',
    path: '/roles/:id',
    summary: 'Rename a role or change its rights',
    body: roleInputSchema.partial(),
    response: roleSchema,
  },
  deleteRole: { method: 'DELETE', path: '/roles/:id', summary: 'Delete an unused role', body: writeSchema },
});
