import { randomUUID } from 'node:crypto';

import type { ApiClient, ApiRequest } from '@/dev/apiClient';
import type { EndpointName } from '@/domain/api';
import { ADMINISTRATOR_RIGHTS, UNRESTRICTED_SCOPE } from '@/domain/grants';
import { APPROVAL_RIGHTS, BUDGET_RIGHTS, type Right } from '@/domain/rights';
import { createUniqueEmail } from '@/test/support/actors';
import { buildCheckInBody, buildCostBody, buildProjectBody, buildSiteBody } from '@/test/support/builders';
import { createUniqueJpeg } from '@/test/support/sampleFiles';

import type { Records } from './records';

/**
 * What a request names: the caller's own `account`, no record (`none`), a role, vendor or membership
 * (`administration`), a `project`, or a `site` or a record that shows it.
 */
export type RouteSubject = 'account' | 'none' | 'administration' | 'project' | 'site';

/** The caller needs one of `rights`. With no rights, the route is open to every member. */
type RouteRow<Name extends EndpointName> = [
  subject: RouteSubject,
  rights: readonly Right[],
  buildRequest: (records: Records) => ApiRequest<Name>,
];

const REASON_BODY = { reason: 'Entered by mistake' };
const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };
const STORE_LIST = { fileName: 'stores.csv', bytes: Buffer.from('Store ID,Name\nST-1,Corner shop\n') };

const buildEmptyRead = () => ({});
const buildEmptyWrite = () => ({ body: {} });
const buildProjectRead = ({ project }: Records) => ({ id: project.id });
const buildSiteRead = ({ site }: Records) => ({ id: site.id });
const buildSelection = ({ project }: Records) => ({ id: project.id, body: { filter: {} } });
const buildImport = ({ project }: Records) => ({ id: project.id, body: {}, file: STORE_LIST });
const buildUpload = () => ({
  body: { clientRef: randomUUID() },
  file: { fileName: 'a.jpg', bytes: createUniqueJpeg() },
});

const ROUTE_TABLE: { [Name in EndpointName]?: RouteRow<Name> } = {
  requestCode: ['account', [], () => ({ body: { email: createUniqueEmail() } })],
  verifyCode: ['account', [], () => ({ body: { email: createUniqueEmail(), code: '123456' } })],
  signOut: ['account', [], buildEmptyWrite],
  signOutEverywhere: ['account', [], buildEmptyWrite],
  updateProfile: ['account', [], buildEmptyWrite],
  deleteAccount: ['account', [], buildEmptyWrite],
  createOrganisation: ['account', [], () => ({ body: { name: 'Another agency', currency: 'INR' } })],
  getProfile: ['none', [], buildEmptyRead],
  listOwnMemberships: ['none', [], buildEmptyRead],
  listNotifications: ['none', [], buildEmptyRead],
  markNotificationsRead: ['none', [], buildEmptyWrite],
  getBadges: ['none', [], buildEmptyRead],

  updateOrganisation: ['none', ['user.manage'], buildEmptyWrite],
  listRoles: ['none', ADMINISTRATOR_RIGHTS, buildEmptyRead],
  createRole: ['none', ['role.manage'], () => ({ body: { name: randomUUID(), rights: [] } })],
  updateRole: ['administration', ['role.manage'], ({ roleId }) => ({ id: roleId, body: { name: 'Installer' } })],
  deleteRole: ['administration', ['role.manage'], ({ roleId }) => ({ id: roleId, body: {} })],
  listVendors: ['none', [], buildEmptyRead],
  createVendor: ['none', ['user.manage'], () => ({ body: { name: randomUUID() } })],
  updateVendor: ['administration', ['user.manage'], ({ vendor }) => ({ id: vendor.id, body: { region: 'East' } })],
  deleteVendor: ['administration', ['user.manage'], ({ vendor }) => ({ id: vendor.id, body: {} })],
  createInvite: [
    'administration',
    ['user.manage'],
    ({ roleId }) => ({ body: { ...UNRESTRICTED_SCOPE, roleId, email: createUniqueEmail() } }),
  ],
  createInviteBatch: [
    'administration',
    ['user.manage'],
    ({ roleId }) => ({ body: { ...UNRESTRICTED_SCOPE, roleId, emails: [createUniqueEmail()] } }),
  ],
  resendInvite: ['administration', ['user.manage'], ({ installer }) => ({ id: installer.membershipId, body: {} })],
  getScopeOptions: ['none', ['user.manage'], buildEmptyRead],
  listMemberships: ['none', ['user.manage'], buildEmptyRead],
  getMembership: ['administration', ['user.manage'], ({ installer }) => ({ id: installer.membershipId })],
  updateMembership: ['administration', ['user.manage'], ({ installer }) => ({ id: installer.membershipId, body: {} })],
  listAuditEntries: ['none', ['user.manage'], () => ({ query: { limit: 200 } })],

  listProjects: ['none', [], buildEmptyRead],
  createProject: ['none', ['project.create'], () => ({ body: buildProjectBody() })],
  getProject: ['project', [], buildProjectRead],
  getProjectProgress: ['project', [], buildProjectRead],
  updateProject: ['project', ['project.edit'], ({ project }) => ({ id: project.id, body: { client: 'Helix Mobile' } })],

  listSites: ['project', [], buildProjectRead],
  searchSites: ['none', [], buildEmptyRead],
  getMySitesManifest: ['none', [], buildEmptyRead],
  downloadSites: ['none', [], ({ site }) => ({ query: { ids: site.id } })],
  getSite: ['site', [], buildSiteRead],
  listSiteTimeline: ['site', [], buildSiteRead],
  listComments: ['site', [], buildSiteRead],
  createComment: ['site', [], ({ site }) => ({ id: site.id, body: { text: 'Opens at ten' } })],
  createSite: ['project', ['site.create'], ({ project }) => ({ id: project.id, body: buildSiteBody() })],
  importSites: ['project', ['site.import'], buildImport],
  previewImport: ['project', ['site.import'], buildImport],
  updateSite: ['site', ['site.create'], ({ site }) => ({ id: site.id, body: { address: '1 Rose Road' } })],
  deleteSite: ['site', ['site.create'], ({ site }) => ({ id: site.id, body: {} })],
  listAssignees: ['project', ['site.assign'], buildProjectRead],
  assignSites: [
    'project',
    ['site.assign'],
    ({ project, installer }) => ({ id: project.id, body: { filter: {}, assigneeId: installer.userId } }),
  ],
  cancelSites: ['project', ['site.create'], buildSelection],
  restoreSites: ['project', ['site.create'], buildSelection],

  uploadPhoto: ['none', [], buildUpload],
  uploadDocument: ['none', [], buildUpload],
  downloadFile: ['site', [], ({ photo }) => ({ id: photo.id })],
  createCheckIn: ['site', ['recce.submit'], ({ site }) => ({ body: buildCheckInBody(site, 'recce') })],
  submitVisit: ['site', ['deploy.submit'], ({ site }) => ({ body: buildCheckInBody(site, 'deploy') })],
  submitDesign: ['site', ['design.submit'], ({ site }) => ({ id: site.id, body: { documentRef: randomUUID() } })],

  listApprovals: ['none', [], buildEmptyRead],
  listApprovalRegions: ['none', [], buildEmptyRead],
  getApproval: ['site', [], ({ deployment }) => ({ id: deployment.approvalId })],
  decideApproval: [
    'site',
    ['approve.deploy'],
    ({ deployment }) => ({ id: deployment.approvalId, body: { status: 'approved' } }),
  ],
  approveSelected: [
    'none',
    Object.values(APPROVAL_RIGHTS),
    ({ cost }) => ({ body: { approvalIds: [cost.approvalId] } }),
  ],
  reopenRecce: ['site', ['approve.recce'], ({ site }) => ({ id: site.id, body: REASON_BODY })],

  createCost: ['site', ['cost.add'], ({ project, site }) => ({ body: buildCostBody(project, { siteId: site.id }) })],
  listCosts: ['project', [], buildProjectRead],
  getCostSummary: ['project', [], buildProjectRead],
  withdrawCost: ['site', [], ({ cost }) => ({ id: cost.id, body: {} })],
  voidCost: ['site', ['budget.edit'], ({ cost }) => ({ id: cost.id, body: REASON_BODY })],
  listCapChanges: ['project', BUDGET_RIGHTS, buildProjectRead],
  getRateCard: ['project', BUDGET_RIGHTS, buildProjectRead],
  replaceRateCard: ['project', ['budget.edit'], ({ project }) => ({ id: project.id, body: { rates: [] } })],
  getSiteEstimate: ['site', BUDGET_RIGHTS, buildSiteRead],
  getForecast: ['project', BUDGET_RIGHTS, buildProjectRead],

  getProjectMap: ['project', [], buildProjectRead],
  getMapArea: ['project', [], ({ project }) => ({ id: project.id, query: WORLD_BOUNDS })],

  createReport: ['project', [], ({ project }) => ({ id: project.id, body: { kind: 'tracker' } })],
  listReports: ['project', [], buildProjectRead],
  getReportSiteCounts: ['project', [], buildProjectRead],
  getReport: ['site', [], ({ report }) => ({ id: report.id })],
};

/** The routes that do not answer 404 when their subject is in the caller's organisation but outside their scope. */
const OUT_OF_SCOPE_STATUSES: Partial<Record<EndpointName, number>> = {
  updateRole: 403,
  deleteRole: 409,
  createInvite: 403,
  createInviteBatch: 403,
  resendInvite: 403,
  updateMembership: 403,
  createCheckIn: 409,
  submitVisit: 409,
};

function getRow<Name extends EndpointName>(name: Name): RouteRow<Name> {
  const row = ROUTE_TABLE[name];
  if (!row) throw new Error(`ROUTE_TABLE has no row for the endpoint "${name}"`);
  return row;
}

export const ROUTES = (Object.keys(ROUTE_TABLE) as EndpointName[]).map((name) => {
  const [subject, rights] = getRow(name);
  return { name, subject, rights, outOfScopeStatus: OUT_OF_SCOPE_STATUSES[name] ?? 404 };
});

export async function sendRouteRequest<Name extends EndpointName>(client: ApiClient, name: Name, records: Records) {
  const [, , buildRequest] = getRow(name);
  const { statusCode, bytes } = await client.send(name, buildRequest(records));
  return { statusCode, text: bytes.toString() };
}
