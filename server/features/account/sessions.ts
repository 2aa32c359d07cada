import { randomBytes } from 'node:crypto';

import { MEMBER_JSON, type Member } from '@/server/access/member';
import { executeSql, queryOptionalRow, type Database } from '@/server/database/query';
import { preparedSql, sql } from '@/server/database/sql';
import { computeSha256 } from '@/server/hash';

const TOKEN_BYTE_COUNT = 32;
const IS_SESSION_EXPIRED = sql`sessions.last_used_at <= now() - interval '30 days'`;
// Use is recorded at most every five minutes, so that most reads write nothing.
const RECENT_USE_CUTOFF = sql`now() - interval '5 minutes'`;

type Session = {
  userId: string;
  email: string;
  /** Null unless the user is an active member of the requested organisation. */
  member: Member | null;
  isSessionRecentlyUsed: boolean;
  isMembershipRecentlyUsed: boolean;
};

/** Creates a session and returns its token, of which only the hash is stored. */
export async function insertSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executeSql(
    database,
    sql`INSERT INTO sessions (token_hash, user_id) VALUES (${computeSha256(token)}, ${userId})`,
  );
  return token;
}

export function findSession(database: Database, token: string, orgId: string | null): Promise<Session | null> {
  return queryOptionalRow(
    database,
    preparedSql`
      SELECT users.id AS user_id, users.email,
        CASE WHEN memberships.id IS NOT NULL THEN ${MEMBER_JSON} END AS member,
        sessions.last_used_at > ${RECENT_USE_CUTOFF} AS is_session_recently_used,
        (memberships.last_seen_at > ${RECENT_USE_CUTOFF}) IS TRUE AS is_membership_recently_used
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      LEFT JOIN memberships ON memberships.user_id = users.id AND memberships.org_id = ${orgId} AND memberships.active
      LEFT JOIN roles ON roles.id = memberships.role_id
      WHERE sessions.token_hash = ${computeSha256(token)} AND NOT ${IS_SESSION_EXPIRED} AND users.deleted_at IS NULL`,
  );
}

export async function recordSessionUse(database: Database, token: string): Promise<void> {
  await executeSql(
    database,
    preparedSql`
      WITH used AS (UPDATE sessions SET last_used_at = now() WHERE token_hash = ${computeSha256(token)} RETURNING user_id)
      UPDATE users SET last_seen_at = now() FROM used WHERE users.id = used.user_id`,
  );
}

export async function recordMembershipUse(database: Database, { membershipId }: Member): Promise<void> {
  await executeSql(database, preparedSql`UPDATE memberships SET last_seen_at = now() WHERE id = ${membershipId}`);
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await executeSql(database, sql`DELETE FROM sessions WHERE token_hash = ${computeSha256(token)}`);
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await executeSql(database, sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await executeSql(database, sql`DELETE FROM sessions WHERE ${IS_SESSION_EXPIRED}`);
}
