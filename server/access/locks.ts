import type { Site } from '@/domain/api/sites';
import { requireRecord } from '@/domain/errors';
import { assertProjectOpen } from '@/domain/projectStatus';
import type { ProjectStatus, VisitKind } from '@/domain/statuses';
import { selectPoint } from '@/server/database/fragments';
import { queryOptionalRow, type Database } from '@/server/database/query';
import { EMPTY_SQL, preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

import type { Member } from './member';
import { buildProjectScope, buildSiteScope } from './scope';

// Every transaction takes its locks in one order: the project, its sites by ID, the approval.

/** A `projects` row. Its budget figures are not yet filtered by the member's rights. */
export type ProjectRow = {
  id: string;
  name: string;
  client: string;
  startDate: string;
  endDate: string;
  currency: string;
  costCap: string;
  committedCost: string;
  status: ProjectStatus;
  requiresDesignApproval: boolean;
};

export type SiteRow = Omit<Site, 'assigneeName' | 'vendorName' | 'rejection' | 'updatedAt'> & {
  rejectionKind: VisitKind | null;
};

type LockedSite = { project: ProjectRow; site: SiteRow };

/** A transaction that changes the project row must start with `update`: upgrading from `share` can deadlock. */
export type ProjectLockMode = 'share' | 'update';

// FOR UPDATE would deadlock with the foreign-key checks of concurrent inserts.
export const PROJECT_LOCK_CLAUSES = { share: sql`FOR SHARE OF projects`, update: sql`FOR NO KEY UPDATE OF projects` };

const PROJECT_JSON = sql`json_build_object(
  'id', projects.id, 'name', projects.name, 'client', projects.client, 'startDate', projects.start_date,
  'endDate', projects.end_date, 'currency', projects.currency, 'costCap', projects.cost_cap::text,
  'committedCost', projects.committed_cost::text, 'status', projects.status,
  'requiresDesignApproval', projects.requires_design_approval)`;

async function queryProject(
  database: Database,
  member: Member,
  projectId: string,
  lockClause: Sql,
): Promise<ProjectRow> {
  const row = await queryOptionalRow<{ project: ProjectRow }>(
    database,
    preparedSql`
      SELECT ${PROJECT_JSON} AS project FROM projects
      WHERE projects.id = ${projectId} AND ${buildProjectScope(member)}
      ${lockClause}`,
  );
  return requireRecord(row, 'project').project;
}

/** Reads the project without a lock. Refuses with `not_found` outside the member's scope, as the locks below do. */
export function getVisibleProject(database: Database, member: Member, projectId: string): Promise<ProjectRow> {
  return queryProject(database, member, projectId, EMPTY_SQL);
}

export function lockProject(
  transaction: Transaction,
  member: Member,
  projectId: string,
  mode: ProjectLockMode = 'share',
): Promise<ProjectRow> {
  return queryProject(transaction, member, projectId, PROJECT_LOCK_CLAUSES[mode]);
}

/** Locks a draft or active project. */
export async function lockOpenProject(
  transaction: Transaction,
  member: Member,
  projectId: string,
  mode?: ProjectLockMode,
): Promise<ProjectRow> {
  const project = await lockProject(transaction, member, projectId, mode);
  assertProjectOpen(project);
  return project;
}

/** Locks a site of the member's organisation after its project, and leaves the scope and status checks to the caller. */
export async function lockOrganisationSite(
  transaction: Transaction,
  member: Member,
  siteId: string,
  projectMode: ProjectLockMode = 'share',
): Promise<LockedSite & { isInScope: boolean }> {
  const row = await queryOptionalRow<SiteRow & { project: ProjectRow; isInScope: boolean }>(
    transaction,
    preparedSql`
      WITH locked_project AS MATERIALIZED (
        SELECT projects.id, ${PROJECT_JSON} AS project FROM projects
        WHERE projects.id = (SELECT project_id FROM sites WHERE id = ${siteId}) AND projects.org_id = ${member.orgId}
        ${PROJECT_LOCK_CLAUSES[projectMode]}
      )
      SELECT sites.id, sites.project_id, sites.store_id, sites.name, sites.address, sites.city, sites.region,
        ${selectPoint('sites')} AS location, sites.contact_role, sites.contact_phone, sites.assignee_id,
        sites.vendor_id, sites.recce_status, sites.deploy_status, sites.rejection_kind, sites.outcome,
        sites.is_cancelled, locked_project.project, ${buildSiteScope(member)} IS TRUE AS is_in_scope
      FROM locked_project JOIN sites ON sites.id = ${siteId}
      FOR NO KEY UPDATE OF sites`,
  );
  const { project, isInScope, ...site } = requireRecord(row, 'site');
  return { project, site, isInScope };
}

/** Locks a visible site after its project, which must be a draft or active. */
export async function lockSite(
  transaction: Transaction,
  member: Member,
  siteId: string,
  projectMode?: ProjectLockMode,
): Promise<LockedSite> {
  const lockedSite = await lockOrganisationSite(transaction, member, siteId, projectMode);
  const { project, site } = requireRecord(lockedSite.isInScope ? lockedSite : null, 'site');
  assertProjectOpen(project);
  return { project, site };
}
