import { DomainError } from '@/domain/errors';
import { assertCanGrantScope, isScopeWithin, isUnrestricted } from '@/domain/grants';
import type { Scope } from '@/domain/scope';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';

import {
  countUnknownScopeIds,
  selectHiddenSiteIds,
  selectMembershipScopes,
  type MembershipScope,
} from './scopeQueries';

export async function isWithinOwnScope(database: Database, member: Member, scope: Scope): Promise<boolean> {
  return isScopeWithin(scope, member, await selectHiddenSiteIds(database, member, [scope]));
}

/** Lists the memberships that `member` can neither see nor change. */
export async function listMembershipsOutsideScope(database: Database, member: Member): Promise<MembershipScope[]> {
  if (isUnrestricted(member)) return [];
  const memberships = await selectMembershipScopes(database, member.orgId);
  const hiddenSiteIds = await selectHiddenSiteIds(database, member, memberships);
  return memberships.filter((membership) => !isScopeWithin(membership, member, hiddenSiteIds));
}

/** `currentVendorId` is the vendor that the grantee already works for. */
export async function assertScopeGrantable(
  database: Database,
  member: Member,
  scope: Scope,
  currentVendorId: string | null,
): Promise<void> {
  assertCanGrantScope(member, scope, await selectHiddenSiteIds(database, member, [scope]), currentVendorId);
  if ((await countUnknownScopeIds(database, member.orgId, scope)) > 0) {
    throw new DomainError('not_found', 'One of the chosen projects, sites or vendors does not exist.');
  }
}
