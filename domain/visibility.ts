import type { Site } from './api/sites';
import { canSeeBudget, hasAnyRight } from './rights';
import { hasSiteRestriction, isProjectAllowed, isSiteInScope, PROJECT_SETUP_RIGHTS, type MemberAccess } from './scope';

// These rules apply to records in memory. server/access/scope.ts holds their SQL form.

/** `site` is null for a cost of the whole project, and `vendorId` is the vendor that the submitter worked for. */
type CostOrigin = { projectId: string; site: Site | null; createdBy: string; vendorId: string | null };

export function isProjectVisible(viewer: MemberAccess, projectId: string, visibleSiteCount: number): boolean {
  const seesEmptyProjects = !hasSiteRestriction(viewer) || hasAnyRight(viewer, PROJECT_SETUP_RIGHTS);
  return isProjectAllowed(viewer, projectId) && (seesEmptyProjects || visibleSiteCount > 0);
}

export function isCostVisible(viewer: MemberAccess, { projectId, site, createdBy, vendorId }: CostOrigin): boolean {
  const isInScope = site
    ? isSiteInScope(viewer, site)
    : isProjectAllowed(viewer, projectId) && !hasSiteRestriction(viewer);
  const isOwn = createdBy === viewer.userId || (vendorId !== null && vendorId === viewer.vendorId);
  return isInScope && (isOwn || canSeeBudget(viewer));
}
