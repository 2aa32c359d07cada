import type { Organisation, OrganisationInput } from '@/domain/api/organisations';
import { diffAuditValues } from '@/domain/auditValues';
import { DomainError, requireRecord } from '@/domain/errors';
import { isUnrestricted, UNRESTRICTED_SCOPE } from '@/domain/grants';
import { ROLE_TEMPLATES } from '@/domain/rights';
import type { Member } from '@/server/access/member';
import { canCreateOrganisation, type Config } from '@/server/config';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntry } from '@/server/features/audit/writer';
import { insertMemberships } from '@/server/features/memberships/writeQueries';
import { findRoleByName, insertRoles } from '@/server/features/roles/queries';
import type { SessionUser } from '@/server/http/authentication';

import { lockAdministration } from './administration';
import { insertOrganisation, saveOrganisation } from './queries';

const TEMPLATE_ROLES = Object.entries(ROLE_TEMPLATES).map(([name, rights]) => ({ name, rights }));

export async function createOrganisation(
  transaction: Transaction,
  config: Config,
  user: SessionUser,
  { name, currency }: OrganisationInput,
): Promise<Organisation> {
  if (!canCreateOrganisation(config, user.email)) {
    throw new DomainError('forbidden', 'Your e-mail address is not allowed to create an organisation.');
  }

  const organisation = await insertOrganisation(transaction, { name, currency });
  await insertRoles(transaction, organisation.id, TEMPLATE_ROLES);
  const administratorRole = requireRecord(await findRoleByName(transaction, organisation.id, 'Administrator'), 'role');
  await insertMemberships(transaction, organisation.id, [user.email], {
    ...UNRESTRICTED_SCOPE,
    roleId: administratorRole.id,
  });
  await insertAuditEntry(
    transaction,
    { orgId: organisation.id, userId: user.id },
    { action: 'organisation.create', targetId: organisation.id, newValues: { name, currency } },
  );
  return organisation;
}

export async function updateOrganisation(
  transaction: Transaction,
  caller: Member,
  changes: Partial<OrganisationInput>,
): Promise<Organisation> {
  const { organisation, member } = await lockAdministration(transaction, caller, 'user.manage');
  if (!isUnrestricted(member)) {
    throw new DomainError('forbidden', 'Only someone with access to every project and site can edit the organisation.');
  }

  const updated = await saveOrganisation(transaction, { ...organisation, ...changes });
  const change = diffAuditValues(organisation, updated);
  if (change) {
    await insertAuditEntry(transaction, member, { action: 'organisation.update', targetId: updated.id, ...change });
  }
  return updated;
}
