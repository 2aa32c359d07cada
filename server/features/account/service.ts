import type { Profile, User } from '@/domain/api/account';
import { createFieldError, DomainError } from '@/domain/errors';
import { canCreateOrganisation, type Config } from '@/server/config';
import type { Database } from '@/server/database/query';
import { runInTransaction, type Transaction } from '@/server/database/transaction';
import type { Dependencies } from '@/server/dependencies';
import { removeMemberships } from '@/server/features/memberships/service';
import { renderMail } from '@/server/mail/template';

import {
  anonymiseAuditEntries,
  anonymiseStoredResponses,
  anonymiseUser,
  unassignUnfinishedSites,
} from './deletionQueries';
import { getStoredProfile, upsertSignedInUser } from './queries';
import { deleteUserSessions, insertSession } from './sessions';
import { CODE_LIFETIME_MINUTES, deleteUndeliveredCode, issueCode, redeemCode } from './signInCodes';

/** Sends the mail within the request: a job would store the code unhashed, and hide an outage from the user. */
export async function sendSignInCode({ pool, mailer, config }: Dependencies, email: string): Promise<void> {
  const { id, code } = await runInTransaction(pool, (transaction) => issueCode(transaction, email));
  const content = {
    to: email,
    subject: `${code} is your Frontage sign-in code`,
    paragraphs: [`Enter this code in Frontage to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`],
    footnote: 'If you did not ask for a code, you can ignore this e-mail.',
  };
  try {
    await mailer.sendMail(renderMail(content, config.publicUrl));
  } catch (cause) {
    await deleteUndeliveredCode(pool, id);
    const error = new DomainError('service_unavailable', 'The code could not be e-mailed. Try again in a moment.');
    error.cause = cause;
    throw error;
  }
}

export async function signIn(
  { pool }: Dependencies,
  email: string,
  code: string,
): Promise<{ token: string; user: User }> {
  // The refusal follows the commit, because a rollback would undo the count of failed attempts.
  const session = await runInTransaction(pool, async (transaction) => {
    if (!(await redeemCode(transaction, email, code))) return null;
    const user = await upsertSignedInUser(transaction, email);
    return { token: await insertSession(transaction, user.id), user };
  });
  if (!session) {
    throw createFieldError(
      'code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
      'invalid_code',
    );
  }
  return session;
}

export async function getProfile(database: Database, config: Config, userId: string): Promise<Profile> {
  const profile = await getStoredProfile(database, userId);
  return { ...profile, canCreateOrganisation: canCreateOrganisation(config, profile.email) };
}

export async function deleteAccount(transaction: Transaction, user: Pick<User, 'id' | 'email'>): Promise<void> {
  await anonymiseAuditEntries(transaction, user.id);
  await anonymiseStoredResponses(transaction, user.id);
  await removeMemberships(transaction, user.id);
  await unassignUnfinishedSites(transaction, user.id);
  await deleteUserSessions(transaction, user.id);
  await anonymiseUser(transaction, user);
}
