import { z } from 'zod';

import type { Right, RightHolder } from './rights';
import { toComparisonKey } from './text';

export const scopeSchema = z.object({
  scopeType: z.enum(['all', 'region', 'sites', 'vendor']),
  /** Region names, site IDs or vendor IDs, according to `scopeType`. */
  scopeIds: z.array(z.string()),
  /** An empty list allows every project. */
  projectIds: z.array(z.string()),
  /** The vendor that the member works for. */
  vendorId: z.string().nullable(),
});
export type Scope = z.infer<typeof scopeSchema>;

/** What a rule needs to know about a member. */
export type MemberAccess = Scope & RightHolder & { userId: string };

/** Holders of these rights see a project before it has a site within their scope. */
export const PROJECT_SETUP_RIGHTS: readonly Right[] = ['project.create', 'site.create', 'site.import'];

type ScopedSite = { id: string; projectId: string; region: string; vendorId: string | null };

export function hasSiteRestriction(scope: Scope): boolean {
  return scope.scopeType !== 'all' || scope.vendorId !== null;
}

export function isProjectAllowed(scope: Scope, projectId: string): boolean {
  return scope.projectIds.length === 0 || scope.projectIds.includes(projectId);
}

function matchesScopeType({ scopeType, scopeIds }: Scope, site: ScopedSite): boolean {
  switch (scopeType) {
    case 'all':
      return true;
    case 'region':
      return scopeIds.map(toComparisonKey).includes(toComparisonKey(site.region));
    case 'sites':
      return scopeIds.includes(site.id);
    case 'vendor':
      return site.vendorId !== null && scopeIds.includes(site.vendorId);
  }
}

/** Checks a site that is not stored yet. Stored sites are filtered by the server's SQL scope predicate. */
export function isSiteInScope(scope: Scope, site: ScopedSite): boolean {
  const matchesVendor = scope.vendorId === null || scope.vendorId === site.vendorId;
  return isProjectAllowed(scope, site.projectId) && matchesVendor && matchesScopeType(scope, site);
}

/** Whether the member acts for `vendorId`, through the membership's vendor or through a vendor scope. */
export function isOwnVendor(scope: Scope, vendorId: string | null): boolean {
  if (vendorId === null) return false;
  return scope.vendorId === vendorId || (scope.scopeType === 'vendor' && scope.scopeIds.includes(vendorId));
}
