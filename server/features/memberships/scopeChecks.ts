import { DomainError } from '@/domain/errors';
import { assertCanGrantScope, isScopeWithin, isUnrestricted } from '@/domain/grants';
import type { Scope } from '@/domain/scope';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';

import { countUnknownScopeIds, findHiddenSiteIds, findMembershipScopes, type MembershipScope } from './scopeQueries';

export async function isWithinOwnScope(database: Database, member: Member, scope: Scope): Promise<boolean> {
  return isScopeWithin(scope, member, await findHiddenSiteIds(database, member, [scope]));
}

/** Lists the memberships that `member` can neither see nor change. */
export async function listMembershipsOutsideScope(database: Database, member: Member): Promise<MembershipScope[]> {
  if (isUnrestricted(member)) return [];
  const memberships = await findMembershipScopes(database, member.orgId);
  const hiddenSiteIds = await findHiddenSiteIds(database, member, memberships);
  return memberships.filter((membership) => !isScopeWithin(membership, member, hiddenSiteIds));
}

/** `currentScope` is the scope that `scope` replaces. It may list a site that has since been deleted. */
export async function assertScopeGrantable(
  database: Database,
  member: Member,
  scope: Scope,
  currentScope?: Scope,
): Promise<void> {
  const hiddenSiteIds = await findHiddenSiteIds(database, member, [scope]);
  assertCanGrantScope(member, scope, hiddenSiteIds, currentScope?.vendorId ?? null);

  const keptIds = new Set(currentScope?.scopeType === scope.scopeType ? currentScope.scopeIds : []);
  const addedIds = scope.scopeIds.filter((id) => !keptIds.has(id));
  if ((await countUnknownScopeIds(database, member.orgId, { ...scope, scopeIds: addedIds })) > 0) {
    throw new DomainError('not_found', 'One of the chosen projects, sites or vendors does not exist.');
  }
}
