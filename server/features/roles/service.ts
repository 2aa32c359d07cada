import type { Role, RoleInput } from '@/domain/api/roles';
import { diffAuditValues } from '@/domain/auditValues';
import { createFieldError, DomainError, requireRecord } from '@/domain/errors';
import { assertHoldsAllRights } from '@/domain/grants';
import type { Page, PageQuery } from '@/domain/primitives';
import { assertRight, hasRight } from '@/domain/rights';
import { formatQuantity } from '@/domain/text';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntry } from '@/server/features/audit/writer';
import { listMembershipsOutsideScope } from '@/server/features/memberships/scopeChecks';
import { assertAdministratorRemains, lockAdministration } from '@/server/features/organisations/administration';

import { deleteRoleRow, findRole, findRoleByName, findRolePage, insertRole, saveRole } from './queries';

/** Loads a role that `member` may assign or edit. */
export async function getGrantableRole(database: Database, member: Member, roleId: string): Promise<Role> {
  const role = requireRecord(await findRole(database, member.orgId, roleId), 'role');
  assertHoldsAllRights(member, role.rights);
  return role;
}

async function assertNameAvailable(database: Database, orgId: string, name: string, roleId?: string): Promise<void> {
  const existingRole = await findRoleByName(database, orgId, name);
  if (existingRole && existingRole.id !== roleId) {
    throw createFieldError('name', `There is already a role named ${existingRole.name}`, 'duplicate_name');
  }
}

/** Editing a role changes the access of everyone who has it, so their scopes must lie within the editor's. */
async function assertHoldersWithinScope(database: Database, member: Member, role: Role): Promise<void> {
  const memberships = await listMembershipsOutsideScope(database, member);
  if (memberships.some((membership) => membership.roleId === role.id)) {
    throw new DomainError(
      'forbidden',
      'This role is also used by people outside your projects and sites. Duplicate it and edit the copy.',
    );
  }
}

function getAuditValues({ name, rights }: Role) {
  return { name, rights };
}

export function listRoles(database: Database, member: Member, query: PageQuery): Promise<Page<Role>> {
  if (!hasRight(member, 'user.manage')) assertRight(member, 'role.manage');
  return findRolePage(database, member.orgId, query);
}

export async function createRole(transaction: Transaction, caller: Member, input: RoleInput): Promise<Role> {
  const { member } = await lockAdministration(transaction, caller, 'role.manage');
  assertHoldsAllRights(member, input.rights);
  await assertNameAvailable(transaction, member.orgId, input.name);

  const role = await insertRole(transaction, member.orgId, input);
  await insertAuditEntry(transaction, member, {
    action: 'role.create',
    targetId: role.id,
    newValues: getAuditValues(role),
  });
  return role;
}

export async function updateRole(
  transaction: Transaction,
  caller: Member,
  roleId: string,
  changes: Partial<RoleInput>,
): Promise<Role> {
  const { member } = await lockAdministration(transaction, caller, 'role.manage');
  const role = await getGrantableRole(transaction, member, roleId);
  assertHoldsAllRights(member, changes.rights ?? []);
  await assertHoldersWithinScope(transaction, member, role);
  if (changes.name) await assertNameAvailable(transaction, member.orgId, changes.name, roleId);

  const updated = await saveRole(transaction, { ...role, ...changes });
  await assertAdministratorRemains(transaction, [member.orgId]);
  if (diffAuditValues(role, updated)) {
    await insertAuditEntry(transaction, member, {
      action: 'role.update',
      targetId: roleId,
      oldValues: getAuditValues(role),
      newValues: getAuditValues(updated),
    });
  }
  return updated;
}

export async function deleteRole(transaction: Transaction, caller: Member, roleId: string): Promise<void> {
  const { member } = await lockAdministration(transaction, caller, 'role.manage');
  const role = await getGrantableRole(transaction, member, roleId);
  if (role.memberCount > 0) {
    const holders = formatQuantity(role.memberCount, 'stakeholder');
    throw new DomainError('in_use', `${role.name} is used by ${holders}. Give them another role first.`);
  }

  await deleteRoleRow(transaction, roleId);
  await insertAuditEntry(transaction, member, {
    action: 'role.delete',
    targetId: roleId,
    oldValues: getAuditValues(role),
  });
}
