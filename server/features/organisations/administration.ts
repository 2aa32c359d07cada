import type { Organisation } from '@/domain/api/organisations';
import { DomainError } from '@/domain/errors';
import { assertRight, type Right } from '@/domain/rights';
import { findMembers, type Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';

import { findOrganisationWithoutAdministrator, lockOrganisations } from './queries';

/**
 * Serialises changes to an organisation's roles, vendors and memberships. The caller is read again under the lock,
 * so that a request which waited for its own demotion cannot undo it.
 */
export async function lockAdministration(
  transaction: Transaction,
  caller: Member,
  right: Right,
): Promise<{ organisation: Organisation; member: Member }> {
  assertRight(caller, right);
  const [organisation] = await lockOrganisations(transaction, [caller.orgId]);
  const [member] = await findMembers(transaction, caller.orgId, [caller.userId]);
  if (!organisation || !member) throw new DomainError('forbidden', 'You no longer have access to this organisation.');
  assertRight(member, right);
  return { organisation, member };
}

/** Call it after the change, with the organisations locked. The refusal rolls the change back. */
export async function assertAdministratorRemains(transaction: Transaction, orgIds: string[]): Promise<void> {
  const organisation = await findOrganisationWithoutAdministrator(transaction, orgIds);
  if (organisation) {
    throw new DomainError(
      'last_administrator',
      `${organisation.name} would be left without an administrator. First give someone else access to everything, with the rights to manage stakeholders and roles.`,
    );
  }
}
