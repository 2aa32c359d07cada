import type { ImportOptions } from '@/domain/api/siteImport';
import type { Site } from '@/domain/api/sites';
import { hasRight } from '@/domain/rights';
import { isSiteInScope } from '@/domain/scope';
import { buildNewSite } from '@/domain/sites';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { createOrderedUuid } from '@/server/orderedUuid';

import type { Directory, ImportTarget } from './queries';
import type { ValidRow } from './rows';

export type PlanningContext = Directory & ImportTarget;

/** The site that a row creates or updates, or the reason why it cannot. */
type RowPlan = { site: Site } | { problem: string };

function describeDuplicate({ storeIdPrefix }: ImportOptions, row: ValidRow): string {
  const hint =
    storeIdPrefix && row.storeId.startsWith(storeIdPrefix) ? '. For a different list, use another prefix' : '';
  return `Duplicate store ID: ${row.storeId} already exists in this project${hint}`;
}

/** A member who works for a vendor can see a new site only if it belongs to that vendor. */
function buildBlankSite({ member, projectId }: PlanningContext, storeId: string): Site {
  return buildNewSite(createOrderedUuid(), projectId, { storeId, name: '', vendorId: member.vendorId });
}

/** An empty cell leaves the pin, the assignee and the vendor as they are, because those are also set in the app. */
function applyRow(directory: Directory, base: Site, { values, location }: ValidRow): RowPlan {
  const assignee = values.assigneeEmail ? directory.assigneesByEmail.get(values.assigneeEmail.toLowerCase()) : null;
  if (assignee === undefined) return { problem: `${values.assigneeEmail} is not someone you can assign sites to` };
  const vendor = values.vendor ? directory.vendorsByKey.get(toComparisonKey(values.vendor)) : null;
  if (vendor === undefined) return { problem: `There is no vendor named “${values.vendor}”` };

  const site: Site = {
    ...base,
    name: values.name ?? base.name,
    address: values.address ?? base.address,
    city: values.city ?? base.city,
    region: values.region ?? base.region,
    contactRole: values.contactRole ?? base.contactRole,
    contactPhone: values.contactPhone ?? base.contactPhone,
    location: location ?? base.location,
    ...(assignee && { assigneeId: assignee.userId, assigneeName: assignee.userName }),
    ...(vendor && { vendorId: vendor.id, vendorName: vendor.name }),
  };
  if (assignee && site.assigneeId !== base.assigneeId && !isSiteInScope(assignee, site)) {
    return { problem: `${assignee.userName} would not be able to see this site` };
  }
  return { site };
}

function findSiteProblem(member: Member, base: Site, site: Site): string | null {
  if (!site.name) return 'Name is required for a new site';
  if (!isSiteInScope(member, site)) return 'This site is outside the regions, sites or vendors that you can see';
  const isReassigned = site.assigneeId !== base.assigneeId || site.vendorId !== base.vendorId;
  return isReassigned && !hasRight(member, 'site.assign') ? 'Your role does not allow you to assign sites' : null;
}

/** `existingSite` is null when the project has the row's store ID but the import may not update that site. */
export function planRow(context: PlanningContext, row: ValidRow, existingSite: Site | null | undefined): RowPlan {
  if (existingSite === null) return { problem: describeDuplicate(context.options, row) };

  const base = existingSite ?? buildBlankSite(context, row.storeId);
  const plan = applyRow(context, base, row);
  const problem = 'site' in plan && findSiteProblem(context.member, base, plan.site);
  return problem ? { problem } : plan;
}
