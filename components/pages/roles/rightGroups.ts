import type { Right } from '@/domain/rights';

export type RightGroup = { title: string; rights: Right[] };

export const RIGHT_GROUPS: RightGroup[] = [
  { title: 'Projects', rights: ['project.create', 'project.edit', 'budget.edit'] },
  { title: 'Sites', rights: ['site.create', 'site.import', 'site.assign'] },
  { title: 'Submissions', rights: ['recce.submit', 'design.submit', 'deploy.submit', 'cost.add'] },
  { title: 'Approvals', rights: ['approve.recce', 'approve.design', 'approve.deploy', 'approve.cost'] },
  { title: 'Administration', rights: ['user.manage', 'role.manage'] },
];

export const RIGHT_DESCRIPTIONS: Record<Right, string> = {
  'project.create': 'Start a project and set its first cost cap. Shows budget figures.',
  'project.edit': 'Change a project’s details, and activate, close or reopen it. Shows budget figures.',
  'budget.edit': 'Raise or lower a cap, edit the rate card and void costs. Shows budget figures.',
  'site.create': 'Add a site, change its details, and cancel or delete it.',
  'site.import': 'Load a store list from a CSV file or an Excel workbook.',
  'site.assign': 'Give sites to a person or a vendor, and hear when a visit could not be completed.',
  'recce.submit': 'Check in at a site and send its measurements and photos.',
  'design.submit': 'Upload artwork for a site or one of its elements.',
  'deploy.submit': 'Check in at a site and send proof of the installation.',
  'cost.add': 'Submit a cost with its quote, and see the costs submitted by their own vendor.',
  'approve.recce': 'Approve or reject other people’s recces, and reopen an approved one.',
  'approve.design': 'Approve or reject other people’s artwork.',
  'approve.deploy': 'Approve or reject other people’s proof of installation.',
  'approve.cost': 'Approve or reject other people’s costs. Shows budget figures.',
  'user.manage': 'Invite people, change their access, manage vendors and read the audit log.',
  'role.manage': 'Create, edit and delete roles, using only rights that they hold themselves.',
};
