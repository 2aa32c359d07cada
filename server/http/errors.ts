import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { DomainError, ERROR_STATUSES, type ErrorBody } from '@/domain/errors';
import { BYTES_PER_MEGABYTE, LIMITS } from '@/domain/limits';
import { isTransientDatabaseError, isUnstorableValueError } from '@/server/database/errors';
import { FileStoreError } from '@/server/features/files/fileStore';

const RETRY_AFTER_SECONDS = 5;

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
  if (isUnstorableValueError(error)) {
    return new DomainError('validation_failed', 'The request contains a value that cannot be saved.');
  }
  if (isTransientDatabaseError(error) || error instanceof FileStoreError) {
    return new DomainError('service_unavailable', 'Frontage is temporarily unavailable. Try again in a moment.');
  }
  return new DomainError('internal_error', 'Something went wrong on the server. Try again.');
}

/** Answers any error with an entry of the catalogue in domain/errors.ts. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, fieldErrors } = toDomainError(error);
  const statusCode = ERROR_STATUSES[code];
  if (statusCode >= 500 || isUnstorableValueError(error)) request.log.error({ err: error }, error.message);
  if (code === 'service_unavailable') reply.header('retry-after', RETRY_AFTER_SECONDS);

  const body: ErrorBody = { code, message, fieldErrors };
  return reply.code(statusCode).header('cache-control', 'no-store').type('application/json').send(body);
}

export function throwRouteNotFound(): never {
  throw new DomainError('not_found', 'There is nothing at this address.');
}
