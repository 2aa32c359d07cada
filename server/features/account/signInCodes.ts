import { randomInt } from 'node:crypto';

import { DomainError } from '@/domain/errors';
import { executeSql, queryOptionalRow, queryRow, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { computeSha256 } from '@/server/hash';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_DIGIT_COUNT = 6;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_UNREDEEMED_CODES_PER_15_MINUTES = 5;
const MAX_UNREDEEMED_CODES_PER_DAY = 20;

function hashCode(email: string, code: string): Buffer {
  return computeSha256(`${email}:${code}`);
}

async function assertWithinCodeLimits(transaction: Transaction, email: string): Promise<void> {
  // Serialises the requests for one address across processes, so that the counts stay exact.
  await executeSql(transaction, sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
  const { recentCount, dailyCount } = await queryRow<{ recentCount: number; dailyCount: number }>(
    transaction,
    sql`
      SELECT count(*) FILTER (WHERE created_at > now() - interval '15 minutes') AS recent_count, count(*) AS daily_count
      FROM sign_in_codes
      WHERE email = ${email} AND redeemed_at IS NULL AND created_at > now() - interval '1 day'`,
  );
  if (dailyCount >= MAX_UNREDEEMED_CODES_PER_DAY) {
    throw new DomainError('rate_limited', 'Too many codes were sent to this address today. Try again tomorrow.');
  }
  if (recentCount >= MAX_UNREDEEMED_CODES_PER_15_MINUTES) {
    throw new DomainError('rate_limited', 'Too many codes were sent to this address. Try again in 15 minutes.');
  }
}

/** Creates a code for `email`, which voids every earlier one. */
export async function issueCode(transaction: Transaction, email: string): Promise<{ id: number; code: string }> {
  await assertWithinCodeLimits(transaction, email);
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const { id } = await queryRow<{ id: number }>(
    transaction,
    sql`INSERT INTO sign_in_codes (email, code_hash) VALUES (${email}, ${hashCode(email, code)}) RETURNING id`,
  );
  return { id, code };
}

/** Deletes a code whose mail failed, unless it was guessed at: such a code must keep counting towards the limits. */
export async function deleteUndeliveredCode(database: Database, codeId: number): Promise<void> {
  await executeSql(
    database,
    sql`DELETE FROM sign_in_codes WHERE id = ${codeId} AND failed_attempt_count = 0 AND redeemed_at IS NULL`,
  );
}

/** Redeems the newest code of `email` if it equals `code`, and otherwise counts a failed attempt. */
export async function redeemCode(database: Database, email: string, code: string): Promise<boolean> {
  const isMatch = sql`(code_hash = ${hashCode(email, code)})`;
  const attempt = await queryOptionalRow<{ isRedeemed: boolean }>(
    database,
    sql`
      UPDATE sign_in_codes
      SET redeemed_at = CASE WHEN ${isMatch} THEN now() END,
        failed_attempt_count = failed_attempt_count + CASE WHEN ${isMatch} THEN 0 ELSE 1 END
      WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = ${email})
        AND redeemed_at IS NULL
        AND failed_attempt_count < ${MAX_FAILED_ATTEMPT_COUNT}
        AND created_at > now() - make_interval(mins => ${CODE_LIFETIME_MINUTES})
      RETURNING redeemed_at IS NOT NULL AS is_redeemed`,
  );
  return attempt?.isRedeemed ?? false;
}

/** Deletes the codes that no longer count towards any limit. */
export async function deleteExpiredCodes(database: Database): Promise<void> {
  await executeSql(database, sql`DELETE FROM sign_in_codes WHERE created_at <= now() - interval '1 day'`);
}
