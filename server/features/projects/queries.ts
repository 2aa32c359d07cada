import type { Project } from '@/domain/api/projects';
import type { Page, PageQuery } from '@/domain/primitives';
import { sumStatusGroups, type ProjectFields, type StatusGroup } from '@/domain/projects';
import { canSeeBudget } from '@/domain/rights';
import type { ProjectStatus } from '@/domain/statuses';
import type { Member } from '@/server/access/member';
import { buildApprovalScope, buildProjectScope, buildSiteRestriction } from '@/server/access/scope';
import { queryPage, sortNewestFirst } from '@/server/database/pagination';
import { executeSql, queryOptionalRow, queryValue, type Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type CountedProjectRow = Omit<Project, 'siteCount' | 'recceCounts' | 'deployCounts'> & { statusGroups: StatusGroup[] };

const BUDGET_COLUMNS = sql`projects.cost_cap, projects.committed_cost,
  EXISTS (SELECT FROM costs WHERE costs.project_id = projects.id) AS has_costs`;
const HIDDEN_BUDGET_COLUMNS = sql`NULL AS cost_cap, NULL AS committed_cost, FALSE AS has_costs`;

function selectStatusGroups(member: Member): Sql {
  return sql`(
    SELECT coalesce(json_agg(status_groups), '[]') FROM (
      SELECT recce_status AS "recceStatus", deploy_status AS "deployStatus", rejection_kind AS "rejectionKind",
        count(*) AS "siteCount"
      FROM sites
      WHERE sites.project_id = projects.id AND NOT sites.is_cancelled AND ${buildSiteRestriction(member)}
      GROUP BY recce_status, deploy_status, rejection_kind
    ) AS status_groups)`;
}

function selectPendingApprovalCount(member: Member): Sql {
  return sql`(
    SELECT count(*) FROM approvals
    WHERE approvals.org_id = projects.org_id AND approvals.project_id = projects.id AND approvals.status = 'pending'
      AND projects.status <> 'closed' AND ${buildApprovalScope(member)})`;
}

function buildProjectColumns(member: Member): Sql {
  return sql`
    projects.id, projects.org_id, projects.name, projects.client, projects.start_date, projects.end_date,
    projects.currency, projects.status, projects.requires_design_approval,
    ${canSeeBudget(member) ? BUDGET_COLUMNS : HIDDEN_BUDGET_COLUMNS},
    ${selectStatusGroups(member)} AS status_groups,
    ${selectPendingApprovalCount(member)} AS pending_approval_count`;
}

function toProject({ statusGroups, ...project }: CountedProjectRow): Project {
  return { ...project, ...sumStatusGroups(statusGroups) };
}

export async function findProject(database: Database, member: Member, projectId: string): Promise<Project | null> {
  const row = await queryOptionalRow<CountedProjectRow>(
    database,
    sql`SELECT ${buildProjectColumns(member)} FROM projects WHERE id = ${projectId} AND ${buildProjectScope(member)}`,
  );
  return row && toProject(row);
}

export async function listProjects(
  database: Database,
  member: Member,
  { status, ...pageQuery }: PageQuery & { status?: ProjectStatus },
): Promise<Page<Project>> {
  const select = {
    columns: buildProjectColumns(member),
    tables: sql`projects`,
    condition: joinConditions([buildProjectScope(member), status && sql`projects.status = ${status}`]),
    order: sortNewestFirst('projects'),
  };
  const page = await queryPage<CountedProjectRow>(database, select, pageQuery);
  return { ...page, items: page.items.map(toProject) };
}

/** Returns false when `project.id` is already in use. */
export async function insertProject(
  transaction: Transaction,
  orgId: string,
  project: ProjectFields & { id: string },
): Promise<boolean> {
  const rowCount = await executeSql(
    transaction,
    sql`
      INSERT INTO projects
        (id, org_id, name, client, start_date, end_date, currency, cost_cap, status, requires_design_approval)
      VALUES (${project.id}, ${orgId}, ${project.name}, ${project.client}, ${project.startDate}, ${project.endDate},
        ${project.currency}, ${project.costCap}, ${project.status}, ${project.requiresDesignApproval})
      ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

export async function saveProject(transaction: Transaction, project: ProjectFields & { id: string }): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE projects SET name = ${project.name}, client = ${project.client}, start_date = ${project.startDate},
        end_date = ${project.endDate}, currency = ${project.currency}, cost_cap = ${project.costCap},
        status = ${project.status}, requires_design_approval = ${project.requiresDesignApproval}
      WHERE id = ${project.id}`,
  );
}

/** Lets a member who is restricted to chosen projects see the project that they have created. */
export async function grantProjectAccess(transaction: Transaction, member: Member, projectId: string): Promise<Member> {
  if (member.projectIds.length === 0) return member;
  await executeSql(
    transaction,
    sql`
      UPDATE memberships SET project_ids = array_append(project_ids, ${projectId})
      WHERE id = ${member.membershipId} AND project_ids <> '{}'`,
  );
  return { ...member, projectIds: [...member.projectIds, projectId] };
}

export function getOrganisationCurrency(database: Database, orgId: string): Promise<string> {
  return queryValue(database, sql`SELECT currency FROM organisations WHERE id = ${orgId}`);
}
