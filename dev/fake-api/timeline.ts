import { randomUUID } from 'node:crypto';

import type { AuditEntry } from '@/domain/api/audit';
import type { AuditChange } from '@/domain/auditValues';

import { getUserName } from './account';
import { type Caller, type Handlers, paginateItems } from './handler';
import { getSite } from './lookups';
import type { StoredSite } from './store';

type SiteEvent = Pick<AuditEntry, 'action'> & Partial<AuditChange>;

/** Applies `changes` to `site`, and adds `events` to its timeline. */
export function saveSite(
  { organisation, member }: Caller,
  site: StoredSite,
  changes: Partial<StoredSite>,
  events: SiteEvent[],
): void {
  const at = new Date().toISOString();
  organisation.sites.set(site.id, Object.assign(site, changes, { updatedAt: at }));
  for (const { action, oldValues = null, newValues = null } of events) {
    const id = randomUUID();
    organisation.auditEntries.set(id, {
      id,
      at,
      action,
      oldValues,
      newValues,
      orgId: organisation.id,
      userId: member.userId,
      userName: getUserName(member.user),
      targetId: site.id,
      siteId: site.id,
      storeId: site.storeId,
      projectId: site.projectId,
      projectName: site.project.name,
      currency: site.project.currency,
      stakeholderName: null,
    });
  }
}

export const timelineHandlers: Handlers = {
  listSiteTimeline({ id, query, ...caller }) {
    const site = getSite(caller, id);
    const entries = [...caller.organisation.auditEntries.values()].filter((entry) => entry.siteId === site.id);
    return paginateItems(entries.reverse(), query);
  },

  listComments: ({ query }) => paginateItems([], query),
};
