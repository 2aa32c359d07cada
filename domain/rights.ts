import { z } from 'zod';

import { DomainError } from './errors';

export const RIGHTS = [
  'project.create',
  'project.edit',
  'budget.edit',
  'site.create',
  'site.import',
  'site.assign',
  'recce.submit',
  'design.submit',
  'deploy.submit',
  'cost.add',
  'approve.recce',
  'approve.design',
  'approve.deploy',
  'approve.cost',
  'user.manage',
  'role.manage',
] as const;

export const rightSchema = z.enum(RIGHTS);
export type Right = z.infer<typeof rightSchema>;
export type RightHolder = { rights: readonly Right[] };

export const RIGHT_LABELS: Record<Right, string> = {
  'project.create': 'Create projects',
  'project.edit': 'Edit projects',
  'budget.edit': 'Change caps and rates',
  'site.create': 'Add and edit sites',
  'site.import': 'Import sites',
  'site.assign': 'Assign sites',
  'recce.submit': 'Submit recces',
  'design.submit': 'Submit designs',
  'deploy.submit': 'Submit deployments',
  'cost.add': 'Add costs',
  'approve.recce': 'Approve recces',
  'approve.design': 'Approve designs',
  'approve.deploy': 'Approve deployments',
  'approve.cost': 'Approve costs',
  'user.manage': 'Manage stakeholders',
  'role.manage': 'Manage roles',
};

export const BUDGET_RIGHTS: readonly Right[] = ['project.create', 'project.edit', 'budget.edit', 'approve.cost'];
export const VISIT_RIGHTS = { recce: 'recce.submit', deploy: 'deploy.submit' } as const satisfies Record<string, Right>;
export const APPROVAL_RIGHTS = {
  recce: 'approve.recce',
  design: 'approve.design',
  deploy: 'approve.deploy',
  cost: 'approve.cost',
} as const satisfies Record<string, Right>;

export const ROLE_TEMPLATES = {
  Administrator: RIGHTS,
  'Project manager': [
    'project.create',
    'project.edit',
    'budget.edit',
    'site.create',
    'site.import',
    'site.assign',
    'cost.add',
    'approve.cost',
    'design.submit',
  ],
  Approver: ['approve.recce', 'approve.design', 'approve.deploy'],
  'Field executive': ['recce.submit', 'deploy.submit'],
  Vendor: ['deploy.submit', 'cost.add'],
} as const satisfies Record<string, readonly Right[]>;
export type RoleTemplateName = keyof typeof ROLE_TEMPLATES;

export function hasRight(holder: RightHolder, right: Right): boolean {
  return holder.rights.includes(right);
}

export function hasAnyRight(holder: RightHolder, rights: readonly Right[]): boolean {
  return rights.some((right) => hasRight(holder, right));
}

export function canSeeBudget(holder: RightHolder): boolean {
  return hasAnyRight(holder, BUDGET_RIGHTS);
}

export function assertRight(holder: RightHolder, right: Right): void {
  if (!hasRight(holder, right)) {
    throw new DomainError('forbidden', `Your role does not allow you to ${RIGHT_LABELS[right].toLowerCase()}.`);
  }
}
