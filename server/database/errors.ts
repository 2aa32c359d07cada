import { DatabaseError } from 'pg';

// Connection exception, read-only standby, deadlock, insufficient resources, database closed to connections,
// operator intervention and I/O error.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|40|53|55000|57|58)/;
// A number or date out of range, a NUL byte, an unpaired surrogate, and a value too large for its index.
const UNSTORABLE_VALUE_SQLSTATE_PATTERN = /^(22003|2200[789]|22021|22P0[25]|54000)$/;
const NETWORK_ERROR_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const LOST_CONNECTION_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded when trying|is not queryable$/;

/** Whether `error` comes from an outage, so that the same statement can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(code);
  return NETWORK_ERROR_CODE_PATTERN.test(code) || LOST_CONNECTION_MESSAGE_PATTERN.test(error.message);
}

export function isUnstorableValueError(error: unknown): boolean {
  return error instanceof DatabaseError && UNSTORABLE_VALUE_SQLSTATE_PATTERN.test(error.code ?? '');
}
