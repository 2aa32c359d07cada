import type {
  Membership,
  MembershipChanges,
  MembershipDetail,
  MembershipFilter,
  ScopeOptions,
} from '@/domain/api/memberships';
import { diffAuditValues } from '@/domain/auditValues';
import { DomainError, requireRecord } from '@/domain/errors';
import { assertHoldsAllRights, normaliseScope } from '@/domain/grants';
import type { PageQuery } from '@/domain/primitives';
import { assertRight } from '@/domain/rights';
import type { Scope } from '@/domain/scope';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntries, type NewAuditEntry } from '@/server/features/audit/writer';
import { assertAdministratorRemains, lockAdministration } from '@/server/features/organisations/administration';
import { lockOrganisations } from '@/server/features/organisations/queries';
import { getGrantableRole } from '@/server/features/roles/service';

import { getAccessAuditValues } from './auditValues';
import { findMembershipPage, findMemberships, findUserOrganisationIds } from './queries';
import { assertScopeGrantable, isWithinOwnScope, listMembershipsOutsideScope } from './scopeChecks';
import { findScopeOptions, findScopeSites } from './scopeQueries';
import { deleteUserMemberships, saveMembership } from './writeQueries';

export async function loadMembership(database: Database, member: Member, membershipId: string): Promise<Membership> {
  const [membership] = await findMemberships(database, member, [membershipId]);
  return requireRecord(membership, 'stakeholder');
}

/** Loads a membership whose rights and scope lie within those of `member`. */
export async function loadManagedMembership(
  database: Database,
  member: Member,
  membershipId: string,
): Promise<Membership> {
  const membership = await loadMembership(database, member, membershipId);
  if (!(await isWithinOwnScope(database, member, membership))) {
    throw new DomainError('forbidden', 'You cannot change someone who sees projects or sites that you do not.');
  }
  assertHoldsAllRights(member, membership.rights);
  return membership;
}

export function getScopeOptions(database: Database, member: Member): Promise<ScopeOptions> {
  assertRight(member, 'user.manage');
  return findScopeOptions(database, member);
}

export async function listMemberships(database: Database, member: Member, query: MembershipFilter & PageQuery) {
  assertRight(member, 'user.manage');
  const hiddenMemberships = await listMembershipsOutsideScope(database, member);
  const hiddenIds = hiddenMemberships.map((membership) => membership.id);
  return findMembershipPage(database, member, query, hiddenIds);
}

export async function getMembership(
  database: Database,
  member: Member,
  membershipId: string,
): Promise<MembershipDetail> {
  assertRight(member, 'user.manage');
  const membership = await loadMembership(database, member, membershipId);
  const isVisible = await isWithinOwnScope(database, member, membership);
  return {
    ...requireRecord(isVisible ? membership : null, 'stakeholder'),
    scopeSites: await findScopeSites(database, member, membership),
  };
}

/** Returns the scope that `changes` gives `membership`, or null when `changes` has no scope field. */
function getChangedScope(membership: Membership, changes: MembershipChanges): Scope | null {
  const { scopeType, scopeIds, projectIds, vendorId } = changes;
  if ([scopeType, scopeIds, projectIds, vendorId].every((value) => value === undefined)) return null;

  const keepsScopeType = scopeType === undefined || scopeType === membership.scopeType;
  return normaliseScope({ ...membership, scopeIds: keepsScopeType ? membership.scopeIds : [], ...changes });
}

function buildUpdateEntries(previous: Membership, current: Membership): NewAuditEntry[] {
  const entries: NewAuditEntry[] = [];
  const accessChange = diffAuditValues(getAccessAuditValues(previous), getAccessAuditValues(current));
  if (accessChange) entries.push({ action: 'membership.update', targetId: current.id, ...accessChange });
  if (previous.active !== current.active) {
    entries.push({
      action: current.active ? 'membership.reactivate' : 'membership.deactivate',
      targetId: current.id,
      oldValues: { active: previous.active },
      newValues: { active: current.active },
    });
  }
  return entries;
}

export async function updateMembership(
  transaction: Transaction,
  caller: Member,
  membershipId: string,
  changes: MembershipChanges,
): Promise<Membership> {
  const { member } = await lockAdministration(transaction, caller, 'user.manage');
  const membership = await loadManagedMembership(transaction, member, membershipId);
  const changedScope = getChangedScope(membership, changes);
  if (changedScope) await assertScopeGrantable(transaction, member, changedScope, membership);
  if (changes.roleId) await getGrantableRole(transaction, member, changes.roleId);

  await saveMembership(transaction, { ...membership, ...changes, ...changedScope });
  await assertAdministratorRemains(transaction, [member.orgId]);
  const updated = await loadMembership(transaction, member, membershipId);
  await insertAuditEntries(transaction, member, buildUpdateEntries(membership, updated));
  return updated;
}

/** Removes a user who deletes their account from every organisation, unless one would lose its last administrator. */
export async function removeMemberships(transaction: Transaction, userId: string): Promise<void> {
  const orgIds = await findUserOrganisationIds(transaction, userId);
  await lockOrganisations(transaction, orgIds);
  await deleteUserMemberships(transaction, userId);
  await assertAdministratorRemains(transaction, orgIds);
}
