import type { InviteBatchInput, InviteInput, Membership } from '@/domain/api/memberships';
import type { Organisation } from '@/domain/api/organisations';
import { createFieldError, DomainError } from '@/domain/errors';
import { normaliseScope, UNRESTRICTED_SCOPE } from '@/domain/grants';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntries } from '@/server/features/audit/writer';
import { lockAdministration } from '@/server/features/organisations/administration';
import { getGrantableRole } from '@/server/features/roles/service';
import { enqueueJobs } from '@/server/jobs/queue';
import type { MailContent } from '@/server/mail/template';

import { getAccessAuditValues } from './auditValues';
import { findMemberships } from './queries';
import { assertScopeGrantable } from './scopeChecks';
import { loadManagedMembership, loadMembership } from './service';
import { insertMemberships, insertMissingUsers, renewInvitedAt } from './writeQueries';

function buildInviteMail(organisation: Organisation, inviter: Member, membership: Membership): MailContent {
  return {
    to: membership.email,
    subject: `You are invited to ${organisation.name} on Frontage`,
    paragraphs: [
      `${inviter.userName} has added you to ${organisation.name}. Your role is ${membership.roleName}.`,
      `Sign in with ${membership.email}. There is no password: Frontage e-mails you a code.`,
    ],
    link: { label: 'Open Frontage', path: '/' },
  };
}

/** Returns the new memberships. An address that is already a member keeps its access and gets no mail. */
async function inviteNewMembers(
  transaction: Transaction,
  caller: Member,
  input: InviteBatchInput,
): Promise<Membership[]> {
  const { organisation, member } = await lockAdministration(transaction, caller, 'user.manage');
  const scope = normaliseScope({ ...UNRESTRICTED_SCOPE, ...input });
  const role = await getGrantableRole(transaction, member, input.roleId);
  await assertScopeGrantable(transaction, member, scope);

  const displayName = input.emails.length === 1 && input.displayName ? input.displayName : null;
  await insertMissingUsers(transaction, input.emails, displayName);
  const ids = await insertMemberships(transaction, member.orgId, input.emails, { ...scope, roleId: role.id });
  const memberships = await findMemberships(transaction, member, ids);
  await insertAuditEntries(
    transaction,
    member,
    memberships.map((membership) => ({
      action: 'membership.create',
      targetId: membership.id,
      newValues: getAccessAuditValues(membership),
    })),
  );
  const mails = memberships.map((membership) => buildInviteMail(organisation, member, membership));
  await enqueueJobs(transaction, 'send_mail', mails);
  return memberships;
}

function createAlreadyMemberError(field: string, emails: string[]): DomainError {
  const subject =
    emails.length === 1 ? `${emails[0]} is already a stakeholder` : 'All of them are already stakeholders';
  return createFieldError(field, `${subject}. Edit or reactivate them in Stakeholders.`, 'already_member');
}

export async function createInvite(transaction: Transaction, caller: Member, input: InviteInput): Promise<Membership> {
  const [membership] = await inviteNewMembers(transaction, caller, { ...input, emails: [input.email] });
  if (!membership) throw createAlreadyMemberError('email', [input.email]);
  return membership;
}

export async function createInviteBatch(transaction: Transaction, caller: Member, input: InviteBatchInput) {
  const emails = [...new Set(input.emails)];
  const memberships = await inviteNewMembers(transaction, caller, { ...input, emails });
  if (memberships.length === 0) throw createAlreadyMemberError('emails', emails);

  const invitedEmails = memberships.map((membership) => membership.email);
  return { invitedCount: memberships.length, skippedEmails: emails.filter((email) => !invitedEmails.includes(email)) };
}

export async function resendInvite(
  transaction: Transaction,
  caller: Member,
  membershipId: string,
): Promise<Membership> {
  const { organisation, member } = await lockAdministration(transaction, caller, 'user.manage');
  const membership = await loadManagedMembership(transaction, member, membershipId);
  if (!membership.active) {
    throw new DomainError('invalid_status', 'Reactivate this stakeholder before sending the invitation again.');
  }

  await renewInvitedAt(transaction, membershipId);
  await enqueueJobs(transaction, 'send_mail', [buildInviteMail(organisation, member, membership)]);
  return loadMembership(transaction, member, membershipId);
}
