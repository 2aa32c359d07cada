import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';

import { DomainError, ERROR_STATUSES, type ErrorBody } from '@/domain/errors';
import { BYTES_PER_MEGABYTE, LIMITS } from '@/domain/limits';
import { FileStoreError } from '@/server/features/files/fileStore';

const RETRY_AFTER_SECONDS = 5;

// Connection exception, read-only standby, deadlock, insufficient resources, database closed to connections,
// operator intervention and I/O error.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|40|53|55000|57|58)/;
// A number or date out of range, a NUL byte, an unpaired surrogate, and a value too large for its index.
const UNSTORABLE_VALUE_SQLSTATE_PATTERN = /^(22003|2200[789]|22021|22P0[25]|54000)$/;
const NETWORK_ERROR_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const LOST_CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function isTransientError(error: FastifyError): boolean {
  if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code);
  return (
    NETWORK_ERROR_CODE_PATTERN.test(error.code) ||
    LOST_CONNECTION_MESSAGE_PATTERN.test(error.message) ||
    error instanceof FileStoreError
  );
}

function toDomainError(error: FastifyError): DomainError {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) {
    return new DomainError(
      'limit_exceeded',
      `This request is larger than the limit of ${LIMITS.jsonBodyBytes / BYTES_PER_MEGABYTE} MB.`,
    );
  }
  if (error.statusCode === 429) return new DomainError('rate_limited', 'Too many requests. Try again in a minute.');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError('validation_failed', 'The request could not be read.');
  }
  if (error instanceof DatabaseError && UNSTORABLE_VALUE_SQLSTATE_PATTERN.test(error.code)) {
    return new DomainError('validation_failed', 'The request contains a value that cannot be saved.');
  }
  if (isTransientError(error)) {
    return new DomainError('service_unavailable', 'Frontage is temporarily unavailable. Try again in a moment.');
  }
  return new DomainError('internal_error', 'Something went wrong on the server. Try again.');
}

/** Answers any error with an entry of the catalogue in domain/errors.ts. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, fieldErrors } = toDomainError(error);
  const statusCode = ERROR_STATUSES[code];
  if (statusCode >= 500 || error instanceof DatabaseError) request.log.error({ err: error }, error.message);
  if (code === 'service_unavailable') reply.header('retry-after', RETRY_AFTER_SECONDS);

  const body: ErrorBody = { code, message, fieldErrors };
  return reply.code(statusCode).header('cache-control', 'no-store').type('application/json').send(body);
}

export function throwRouteNotFound(): never {
  throw new DomainError('not_found', 'There is nothing at this address.');
}
