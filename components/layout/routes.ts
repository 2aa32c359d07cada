import type { IconName } from '@/components/common/Icon';
import {
  APPROVAL_RIGHTS,
  BUDGET_RIGHTS,
  hasAnyRight,
  type Right,
  type RightHolder,
  VISIT_RIGHTS,
} from '@/domain/rights';

export type SectionName = TabName | 'Stakeholders' | 'Roles' | 'Vendors' | 'AuditLog' | 'OrganisationSettings';

type RouteDefinition = {
  path: string;
  /** The sidebar entry that is highlighted while the route is open. */
  section?: SectionName;
  /** The member needs at least one of these. The server checks again on every call. */
  rights?: readonly Right[];
};

export const TAB_NAMES = ['Projects', 'MySites', 'Approvals', 'Profile'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const TAB_ROUTES: Record<TabName, RouteDefinition> = {
  Projects: { path: 'projects', section: 'Projects' },
  MySites: { path: 'my-sites', section: 'MySites', rights: Object.values(VISIT_RIGHTS) },
  Approvals: { path: 'approvals', section: 'Approvals', rights: Object.values(APPROVAL_RIGHTS) },
  Profile: { path: 'profile', section: 'Profile' },
};

export const STACK_ROUTES = {
  ProjectCreate: { path: 'projects/new', section: 'Projects', rights: ['project.create'] },
  Project: { path: 'projects/:projectId', section: 'Projects' },
  ProjectEdit: { path: 'projects/:projectId/edit', section: 'Projects', rights: ['project.edit', 'budget.edit'] },
  Costs: { path: 'projects/:projectId/costs', section: 'Projects' },
  CostCreate: { path: 'projects/:projectId/costs/new', section: 'Projects', rights: ['cost.add'] },
  RateCard: { path: 'projects/:projectId/rates', section: 'Projects', rights: BUDGET_RIGHTS },
  Reports: { path: 'projects/:projectId/reports', section: 'Projects' },
  SiteImport: { path: 'projects/:projectId/import', section: 'Projects', rights: ['site.import'] },
  SiteCreate: { path: 'projects/:projectId/sites/new', section: 'Projects', rights: ['site.create'] },
  Site: { path: 'sites/:siteId', section: 'Projects' },
  SiteEdit: { path: 'sites/:siteId/edit', section: 'Projects', rights: ['site.create'] },
  Recce: { path: 'sites/:siteId/recce', section: 'MySites', rights: ['recce.submit'] },
  Deployment: { path: 'sites/:siteId/deployment', section: 'MySites', rights: ['deploy.submit'] },
  VisitOutcome: { path: 'sites/:siteId/outcome', section: 'MySites', rights: Object.values(VISIT_RIGHTS) },
  VisitConfirmation: { path: 'sites/:siteId/submitted', section: 'MySites' },
  DesignUpload: { path: 'sites/:siteId/designs/new', section: 'Projects', rights: ['design.submit'] },
  Scan: { path: 'scan' },
  Approval: { path: 'approvals/:approvalId', section: 'Approvals' },
  Stakeholders: { path: 'stakeholders', section: 'Stakeholders', rights: ['user.manage'] },
  Invite: { path: 'stakeholders/invite', section: 'Stakeholders', rights: ['user.manage'] },
  Stakeholder: { path: 'stakeholders/:membershipId', section: 'Stakeholders', rights: ['user.manage'] },
  Roles: { path: 'roles', section: 'Roles', rights: ['role.manage'] },
  RoleCreate: { path: 'roles/new', section: 'Roles', rights: ['role.manage'] },
  RoleEdit: { path: 'roles/:roleId', section: 'Roles', rights: ['role.manage'] },
  Vendors: { path: 'vendors', section: 'Vendors', rights: ['user.manage'] },
  AuditLog: { path: 'audit-log', section: 'AuditLog', rights: ['user.manage'] },
  OrganisationSettings: { path: 'organisation', section: 'OrganisationSettings', rights: ['user.manage'] },
  Notifications: { path: 'notifications' },
  Outbox: { path: 'outbox', section: 'Profile' },
  NotFound: { path: '*' },
} satisfies Record<string, RouteDefinition>;

export type StackRouteName = keyof typeof STACK_ROUTES;
export type RouteName = TabName | StackRouteName;

export const STACK_ROUTE_NAMES = Object.keys(STACK_ROUTES) as StackRouteName[];

const ROUTES: Partial<Record<string, RouteDefinition>> = { ...TAB_ROUTES, ...STACK_ROUTES };

export const SECTIONS: Record<SectionName, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Projects: { label: 'Projects', icon: 'folder', selectedIcon: 'folderFilled' },
  MySites: { label: 'My sites', icon: 'location', selectedIcon: 'locationFilled' },
  Approvals: { label: 'Approvals', icon: 'checkCircle', selectedIcon: 'checkCircleFilled' },
  Profile: { label: 'Profile', icon: 'person', selectedIcon: 'personFilled' },
  Stakeholders: { label: 'Stakeholders', icon: 'people', selectedIcon: 'peopleFilled' },
  Roles: { label: 'Roles', icon: 'lock', selectedIcon: 'lockFilled' },
  Vendors: { label: 'Vendors', icon: 'vendor', selectedIcon: 'vendorFilled' },
  AuditLog: { label: 'Audit log', icon: 'history', selectedIcon: 'historyFilled' },
  OrganisationSettings: { label: 'Organisation', icon: 'settings', selectedIcon: 'settingsFilled' },
};

export const ADMINISTRATION_SECTIONS = [
  'Stakeholders',
  'Roles',
  'Vendors',
  'AuditLog',
  'OrganisationSettings',
] as const;

export function isTabName(routeName: string): routeName is TabName {
  return routeName in TAB_ROUTES;
}

export function getRouteSection(routeName: string): SectionName | undefined {
  return ROUTES[routeName]?.section;
}

export function canOpenRoute(member: RightHolder, routeName: string): boolean {
  const rights = ROUTES[routeName]?.rights;
  return !rights || hasAnyRight(member, rights);
}
