import { requireRecord } from '@/domain/errors';
import { isSiteInScope } from '@/domain/scope';
import { isCostVisible, isProjectVisible } from '@/domain/visibility';

import { type Caller, matchesFilter } from './handler';
import type { StoredApproval, StoredCost, StoredMember, StoredProject, StoredSite } from './store';

// Handlers read records only through these functions, which return what the caller sees.

export function listSites({ organisation, member }: Caller, projectId?: string): StoredSite[] {
  return [...organisation.sites.values()].filter(
    (site) => matchesFilter(projectId, site.projectId) && isSiteInScope(member, site),
  );
}

export function findSite(caller: Caller, siteId: string): StoredSite | undefined {
  return listSites(caller).find((site) => site.id === siteId);
}

export function getSite(caller: Caller, siteId: string): StoredSite {
  return requireRecord(findSite(caller, siteId), 'site');
}

export function listProjects(caller: Caller): StoredProject[] {
  const projects = [...caller.organisation.projects.values()].reverse();
  return projects.filter(({ id }) => isProjectVisible(caller.member, id, listSites(caller, id).length));
}

export function getProject(caller: Caller, projectId: string): StoredProject {
  const project = listProjects(caller).find(({ id }) => id === projectId);
  return requireRecord(project, 'project');
}

export function listCosts({ organisation, member }: Caller, projectId: string): StoredCost[] {
  return [...organisation.costs.values()].filter((cost) => cost.projectId === projectId && isCostVisible(member, cost));
}

export function isApprovalVisible(member: StoredMember, { cost, site }: StoredApproval): boolean {
  return cost ? isCostVisible(member, cost) : site !== null && isSiteInScope(member, site);
}

export function listApprovals({ organisation, member }: Caller): StoredApproval[] {
  return [...organisation.approvals.values()].filter((approval) => isApprovalVisible(member, approval));
}

export function getApproval(caller: Caller, approvalId: string): StoredApproval {
  const approval = listApprovals(caller).find(({ id }) => id === approvalId);
  return requireRecord(approval, 'approval');
}
