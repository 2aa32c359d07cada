import type { Pool } from 'pg';

import { createClientRefReusedError } from '@/domain/clientRef';
import { executeSql, queryRow } from '@/server/database/query';
import { preparedSql, sql } from '@/server/database/sql';
import { runInTransaction, type Transaction } from '@/server/database/transaction';

/** `requestHash` covers everything that distinguishes the request from another with the same `clientRef`. */
type ClientRequest = { userId: string; clientRef: string; requestHash: Buffer };

/** Returns false when the `clientRef` is taken. The insert waits for a concurrent transaction that holds it. */
async function claimClientRef(
  transaction: Transaction,
  { userId, clientRef, requestHash }: ClientRequest,
): Promise<boolean> {
  const insertedCount = await executeSql(
    transaction,
    preparedSql`
      INSERT INTO client_requests (user_id, client_ref, request_hash) VALUES (${userId}, ${clientRef}, ${requestHash})
      ON CONFLICT DO NOTHING`,
  );
  return insertedCount === 1;
}

async function getStoredResponse<Response>(transaction: Transaction, request: ClientRequest): Promise<Response> {
  const stored = await queryRow<{ requestHash: Buffer; response: Response }>(
    transaction,
    preparedSql`
      SELECT request_hash, response FROM client_requests
      WHERE user_id = ${request.userId} AND client_ref = ${request.clientRef}`,
  );
  if (!stored.requestHash.equals(request.requestHash)) throw createClientRefReusedError();
  return stored.response;
}

async function storeResponse(transaction: Transaction, request: ClientRequest, response: unknown): Promise<void> {
  await executeSql(
    transaction,
    preparedSql`
      UPDATE client_requests SET response = ${JSON.stringify(response)}
      WHERE user_id = ${request.userId} AND client_ref = ${request.clientRef}`,
  );
}

/**
 * Runs `operation` in a transaction at most once for each `clientRef`, and answers a repeat with the first result.
 * A refusal rolls the claim back with everything else, so its `clientRef` stays usable.
 */
export function runIdempotently<Response>(
  pool: Pool,
  request: ClientRequest,
  operation: (transaction: Transaction) => Promise<Response>,
): Promise<Response> {
  return runInTransaction(pool, async (transaction) => {
    if (!(await claimClientRef(transaction, request))) return getStoredResponse<Response>(transaction, request);
    const response = await operation(transaction);
    await storeResponse(transaction, request, response);
    return response;
  });
}

/** Deletes the stored responses that are far older than any retry. */
export async function deleteExpiredClientRequests(pool: Pool): Promise<void> {
  await executeSql(pool, sql`DELETE FROM client_requests WHERE created_at < now() - interval '180 days'`);
}
