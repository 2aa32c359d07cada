import { z } from 'zod';

export const AUDIT_ACTION_LABELS = {
  'organisation.create': 'Organisation created',
  'organisation.update': 'Organisation edited',
  'role.create': 'Role created',
  'role.update': 'Role edited',
  'role.delete': 'Role deleted',
  'vendor.create': 'Vendor added',
  'vendor.update': 'Vendor edited',
  'vendor.delete': 'Vendor deleted',
  'membership.create': 'Stakeholder invited',
  'membership.update': 'Access changed',
  'membership.deactivate': 'Stakeholder deactivated',
  'membership.reactivate': 'Stakeholder reactivated',
  'membership.delete': 'Account deleted',
  'project.create': 'Project created',
  'project.update': 'Project edited',
  'project.activate': 'Project activated',
  'project.deactivate': 'Project returned to draft',
  'project.close': 'Project closed',
  'project.reopen': 'Project reopened',
  'budget.change_cap': 'Cap set',
  'budget.change_rates': 'Rate card changed',
  'site.create': 'Site added',
  'site.import': 'Sites imported',
  'site.update': 'Site edited',
  'site.assign': 'Site assigned',
  'site.move_pin': 'Pin moved',
  'site.cancel': 'Site cancelled',
  'site.restore': 'Site restored',
  'site.delete': 'Site deleted',
  'visit.record_outcome': 'Visit could not be completed',
  'recce.check_in': 'Checked in for recce',
  'recce.submit': 'Recce submitted',
  'recce.approve': 'Recce approved',
  'recce.reject': 'Recce rejected',
  'recce.return': 'Recce returned for changes',
  'recce.reopen': 'Recce reopened',
  'design.submit': 'Design submitted',
  'design.approve': 'Design approved',
  'design.reject': 'Design rejected',
  'design.withdraw': 'Design withdrawn',
  'deploy.unblock': 'Ready for deployment',
  'deploy.block': 'Deployment blocked',
  'deploy.check_in': 'Checked in for deployment',
  'deploy.submit': 'Deployment submitted',
  'deploy.approve': 'Deployment approved',
  'deploy.reject': 'Deployment rejected',
  'deploy.return': 'Deployment returned for changes',
  'cost.create': 'Cost added',
  'cost.approve': 'Cost approved',
  'cost.reject': 'Cost rejected',
  'cost.withdraw': 'Cost withdrawn',
  'cost.void': 'Cost voided',
} as const;

/**
 * Only `budget.*` and `cost.*` entries may hold amounts. A `budget.*` entry is visible with a budget right, and a
 * `cost.*` entry, whose `targetId` is the cost's ID, is visible with that cost.
 */
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;

export const auditActionSchema = z.enum(Object.keys(AUDIT_ACTION_LABELS) as AuditAction[]);
