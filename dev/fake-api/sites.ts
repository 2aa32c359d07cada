import { randomUUID } from 'node:crypto';

import { NO_VALUE_FILTER, type Site, type SiteFilter, type SiteListFilter } from '@/domain/api/sites';
import { assertCanSeeBudget } from '@/domain/cap';
import { requireRecord } from '@/domain/errors';
import { estimateSite } from '@/domain/estimates';
import { assertProjectOpen } from '@/domain/projectStatus';
import { assertRight } from '@/domain/rights';
import { isOwnVendor, isSiteInScope } from '@/domain/scope';
import {
  assertCanAssignNewSite,
  assertSiteInScope,
  buildNewSite,
  buildSearchKey,
  createAssigneeScopeError,
  createDuplicateStoreIdError,
} from '@/domain/sites';
import { toComparisonKey } from '@/domain/text';

import { getUserName } from './account';
import { type Caller, type Handlers, matchesFilter, paginateItems } from './handler';
import { getProject, getSite, listProjects, listSites } from './lookups';
import { getVendorName } from './organisations';
import type { StoredSite } from './store';
import { saveSite } from './timeline';

function matchesSiteFilter(site: StoredSite, filter: SiteFilter): boolean {
  const { search = '', storeId, region } = filter;
  return (
    buildSearchKey(site).includes(toComparisonKey(search)) &&
    matchesFilter(storeId && toComparisonKey(storeId), toComparisonKey(site.storeId)) &&
    matchesFilter(region && toComparisonKey(region), toComparisonKey(site.region) || NO_VALUE_FILTER) &&
    matchesFilter(filter.recceStatus, site.recceStatus, site.rejection?.kind === 'recce' && 'rejected') &&
    matchesFilter(filter.deployStatus, site.deployStatus, site.rejection?.kind === 'deploy' && 'rejected') &&
    matchesFilter(filter.assigneeId, site.assigneeId ?? NO_VALUE_FILTER) &&
    matchesFilter(filter.vendorId, site.vendorId ?? NO_VALUE_FILTER) &&
    matchesFilter(filter.outcome, site.outcome) &&
    matchesFilter(filter.hasLocation, site.location !== null) &&
    matchesFilter(filter.isRejected, site.rejection !== null) &&
    matchesFilter(filter.isCancelled, site.isCancelled)
  );
}

function selectSites(sites: StoredSite[], { sort = 'storeId', direction, ...filter }: SiteListFilter): StoredSite[] {
  const sortedSites = sites
    .filter((site) => matchesSiteFilter(site, filter))
    .sort((first, second) => (first[sort] ?? '').localeCompare(second[sort] ?? ''));
  return direction === 'desc' ? sortedSites.reverse() : sortedSites;
}

function getAssigneeName({ organisation }: Caller, site: Site): string | null {
  if (site.assigneeId === null) return null;
  const assignee = requireRecord(organisation.members.get(site.assigneeId), 'person');
  if (!isSiteInScope(assignee, site)) throw createAssigneeScopeError(getUserName(assignee.user), 1);
  return getUserName(assignee.user);
}

export const siteHandlers: Handlers = {
  createSite({ id, body, ...caller }) {
    const { organisation, member } = caller;
    assertRight(member, 'site.create');
    const project = getProject(caller, id);
    assertProjectOpen(project);
    const fields = buildNewSite(body.clientRef ?? randomUUID(), id, body);
    assertCanAssignNewSite(member, fields);
    assertSiteInScope(member, fields);
    const sitesWithStoreId = selectSites([...organisation.sites.values()], { storeId: body.storeId });
    if (sitesWithStoreId.some((site) => site.projectId === id)) throw createDuplicateStoreIdError(body.storeId);

    const site: StoredSite = {
      ...fields,
      project,
      assigneeName: getAssigneeName(caller, fields),
      vendorName: getVendorName(organisation, fields.vendorId),
      elements: [],
      designs: [],
      recce: null,
      deployment: null,
      outcomeVisit: null,
    };
    saveSite(caller, site, {}, [{ action: 'site.create', newValues: { storeId: site.storeId, name: site.name } }]);
    return site;
  },

  listSites: ({ id, query, ...caller }) =>
    paginateItems(selectSites(listSites(caller, getProject(caller, id).id), query), query),

  searchSites({ query, ...caller }) {
    const sites = selectSites(listSites(caller), query)
      .filter((site) => query.projectIds?.includes(site.projectId) ?? true)
      .map((site) => ({ ...site, projectName: site.project.name }));
    return paginateItems(sites, query);
  },

  getSite: ({ id, ...caller }) => getSite(caller, id),

  getSiteEstimate({ id, ...caller }) {
    assertCanSeeBudget(caller.member);
    const { recceStatus, elements, project } = getSite(caller, id);
    return estimateSite(recceStatus === 'approved' ? elements : [], [], project.currency);
  },

  listAssignees({ organisation, member }) {
    assertRight(member, 'site.assign');
    const items = [...organisation.members.values()].map((assignee) => ({
      ...assignee,
      name: getUserName(assignee.user),
    }));
    return { items, nextCursor: null };
  },

  getMySitesManifest(caller) {
    const { member } = caller;
    const sites = listSites(caller).filter(
      (site) => site.assigneeId === member.userId || isOwnVendor(member, site.vendorId),
    );
    return { revision: randomUUID(), manifest: { projects: listProjects(caller), sites } };
  },

  downloadSites: ({ query, ...caller }) => ({ sites: listSites(caller).filter(({ id }) => query.ids.includes(id)) }),
};
