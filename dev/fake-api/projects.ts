import { randomUUID } from 'node:crypto';

import type { ProgressGroup, Project } from '@/domain/api/projects';
import { NO_VALUE_FILTER } from '@/domain/api/sites';
import { assertCanSeeBudget } from '@/domain/cap';
import { USUAL_ELEMENT_TYPES } from '@/domain/elements';
import { assertValidProject, sumStatusGroups } from '@/domain/projects';
import { assertRight, canSeeBudget } from '@/domain/rights';

import { type Caller, type Handlers, matchesFilter, paginateItems } from './handler';
import { getProject, listApprovals, listCosts, listProjects, listSites } from './lookups';
import type { StoredProject, StoredSite } from './store';

function countStatuses(sites: StoredSite[]) {
  return sumStatusGroups(sites.map((site) => ({ ...site, rejectionKind: site.rejection?.kind ?? null, siteCount: 1 })));
}

function presentProject(caller: Caller, project: StoredProject): Project {
  const pendingApprovals = listApprovals(caller).filter(
    ({ projectId, status }) => projectId === project.id && status === 'pending',
  );
  return {
    ...project,
    orgId: caller.organisation.id,
    ...countStatuses(listSites(caller, project.id)),
    pendingApprovalCount: pendingApprovals.length,
    hasCosts: listCosts(caller, project.id).length > 0,
    ...(!canSeeBudget(caller.member) && { costCap: null, committedCost: null, hasCosts: false }),
  };
}

function groupProgress(
  sites: StoredSite[],
  field: 'region' | 'vendorId' | 'assigneeId',
  getLabel: (site: StoredSite) => string,
): ProgressGroup[] {
  const labelsByValue = new Map(sites.map((site) => [site[field], getLabel(site)]));
  return [...labelsByValue].map(([value, label]) => {
    const { siteCount, recceCounts, deployCounts } = countStatuses(sites.filter((site) => site[field] === value));
    return {
      filterValue: value || NO_VALUE_FILTER,
      label,
      siteCount,
      recceApprovedCount: recceCounts.approved,
      completedCount: deployCounts.completed,
    };
  });
}

export const projectHandlers: Handlers = {
  createProject({ body, ...caller }) {
    assertRight(caller.member, 'project.create');
    const project: StoredProject = {
      id: body.clientRef ?? randomUUID(),
      currency: caller.organisation.currency,
      status: 'active',
      requiresDesignApproval: false,
      committedCost: '0',
      elementTypes: USUAL_ELEMENT_TYPES,
      ...body,
    };
    assertValidProject(project);
    caller.organisation.projects.set(project.id, project);
    return presentProject(caller, project);
  },

  listProjects({ query, ...caller }) {
    const projects = listProjects(caller)
      .filter((project) => matchesFilter(query.status, project.status))
      .map((project) => presentProject(caller, project));
    return paginateItems(projects, query);
  },

  getProject: ({ id, ...caller }) => presentProject(caller, getProject(caller, id)),

  getProjectProgress({ id, ...caller }) {
    const sites = listSites(caller, getProject(caller, id).id);
    return {
      regions: groupProgress(sites, 'region', (site) => site.region || 'No region'),
      vendors: groupProgress(sites, 'vendorId', (site) => site.vendorName ?? 'No vendor'),
      assignees: groupProgress(sites, 'assigneeId', (site) => site.assigneeName ?? 'Unassigned'),
      unassignedCount: sites.filter((site) => !site.assigneeId).length,
      rejectedCount: sites.filter((site) => site.rejection).length,
      outcomeCount: 0,
      cancelledCount: 0,
    };
  },

  // The fake has no rate cards, so no site has an estimate.
  getForecast({ id, ...caller }) {
    assertCanSeeBudget(caller.member);
    const sites = listSites(caller, getProject(caller, id).id);
    const surveyedSites = sites.filter((site) => site.recceStatus === 'approved');
    return {
      estimatedSiteCount: 0,
      missingRateSiteCount: surveyedSites.length,
      unsurveyedSiteCount: sites.length - surveyedSites.length,
      missingRateTypes: [...new Set(surveyedSites.flatMap((site) => site.elements).map((element) => element.type))],
      amounts: null,
    };
  },
};
