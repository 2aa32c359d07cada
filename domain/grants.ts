import { DomainError, createFieldError } from './errors';
import { idSchema } from './primitives';
import { canSeeBudget, hasRight, RIGHT_LABELS, RIGHTS, type Right, type RightHolder } from './rights';
import { hasSiteRestriction, type Scope } from './scope';
import { toComparisonKey } from './text';

/** An organisation always keeps one active, unrestricted member who holds both of these rights. */
export const ADMINISTRATOR_RIGHTS: readonly Right[] = ['user.manage', 'role.manage'];

export const UNRESTRICTED_SCOPE: Scope = { scopeType: 'all', scopeIds: [], projectIds: [], vendorId: null };

export const EMPTY_SCOPE_MESSAGES = {
  region: 'Choose at least one region',
  sites: 'Choose at least one site',
  vendor: 'Choose at least one vendor',
};

export function isUnrestricted(scope: Scope): boolean {
  return scope.projectIds.length === 0 && !hasSiteRestriction(scope);
}

/** Returns `rights` in the order of `RIGHTS`, without duplicates. */
export function normaliseRights(rights: readonly Right[]): Right[] {
  return RIGHTS.filter((right) => rights.includes(right));
}

function normaliseScopeIds({ scopeType, scopeIds }: Scope): string[] {
  if (scopeType === 'all') {
    if (scopeIds.length > 0) throw createFieldError('scopeIds', 'Access to all sites cannot also list some of them');
    return [];
  }
  if (scopeIds.length === 0) throw createFieldError('scopeIds', EMPTY_SCOPE_MESSAGES[scopeType]);
  if (scopeType === 'region') return [...new Map(scopeIds.map((name) => [toComparisonKey(name), name])).values()];

  const { data: ids } = idSchema.array().safeParse(scopeIds);
  if (!ids) throw createFieldError('scopeIds', EMPTY_SCOPE_MESSAGES[scopeType]);
  return [...new Set(ids)];
}

/** Removes duplicates from the lists of `scope`, and refuses `scopeIds` that do not fit its `scopeType`. */
export function normaliseScope(scope: Scope): Scope {
  const { scopeType, projectIds, vendorId } = scope;
  return { scopeType, scopeIds: normaliseScopeIds(scope), projectIds: [...new Set(projectIds)], vendorId };
}

function isSubset(values: string[], superset: string[]): boolean {
  const keys = new Set(superset.map(toComparisonKey));
  return values.every((value) => keys.has(toComparisonKey(value)));
}

function isSiteChoiceWithin(scope: Scope, outerScope: Scope, hiddenSiteIds: ReadonlySet<string>): boolean {
  if (outerScope.scopeType === 'all') return true;
  if (scope.scopeType === 'sites') return !scope.scopeIds.some((siteId) => hiddenSiteIds.has(siteId));
  if (outerScope.scopeType === 'vendor' && scope.vendorId !== null) return outerScope.scopeIds.includes(scope.vendorId);
  return scope.scopeType === outerScope.scopeType && isSubset(scope.scopeIds, outerScope.scopeIds);
}

/**
 * Whether `scope` shows nothing that `outerScope` does not, including projects and sites that are added later.
 * `hiddenSiteIds` holds the sites that `scope` lists and `outerScope` does not show.
 */
export function isScopeWithin(scope: Scope, outerScope: Scope, hiddenSiteIds: ReadonlySet<string>): boolean {
  const areProjectsWithin =
    outerScope.projectIds.length === 0 ||
    (scope.projectIds.length > 0 && isSubset(scope.projectIds, outerScope.projectIds));
  const isVendorWithin = outerScope.vendorId === null || outerScope.vendorId === scope.vendorId;
  return areProjectsWithin && isVendorWithin && isSiteChoiceWithin(scope, outerScope, hiddenSiteIds);
}

export function holdsAllRights(holder: RightHolder, rights: readonly Right[]): boolean {
  return rights.every((right) => hasRight(holder, right));
}

export function assertHoldsAllRights(holder: RightHolder, rights: readonly Right[]): void {
  const missingLabels = rights.filter((right) => !hasRight(holder, right)).map((right) => RIGHT_LABELS[right]);
  if (missingLabels.length > 0) {
    throw new DomainError('forbidden', `This role has rights that you do not hold: ${missingLabels.join(', ')}.`);
  }
}

/** A vendor's members see its costs, so only someone who sees them too may add a member to it. */
function canGrantVendor(grantor: Scope & RightHolder, vendorId: string): boolean {
  return canSeeBudget(grantor) || grantor.vendorId === vendorId;
}

/** `hiddenSiteIds` is as for `isScopeWithin`. `currentVendorId` is the vendor that the grantee already works for. */
export function assertCanGrantScope(
  grantor: Scope & RightHolder,
  scope: Scope,
  hiddenSiteIds: ReadonlySet<string>,
  currentVendorId: string | null,
): void {
  if (!isScopeWithin(scope, grantor, hiddenSiteIds)) {
    throw new DomainError('forbidden', 'You can only give access to projects and sites that you see yourself.');
  }
  if (scope.vendorId !== null && scope.vendorId !== currentVendorId && !canGrantVendor(grantor, scope.vendorId)) {
    throw new DomainError(
      'forbidden',
      'A vendor’s people see its costs, so only someone who sees budget figures can add them.',
    );
  }
}

/** The only vendors that a member who acts for vendors may know of. Null for every other member. */
export function getOwnVendorIds(scope: Scope): string[] | null {
  if (scope.vendorId !== null) return [scope.vendorId];
  return scope.scopeType === 'vendor' ? scope.scopeIds : null;
}
