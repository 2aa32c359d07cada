import type { ErrorBody } from '@/domain/errors';
import { StorageError } from '@/services/storage/storageError';

/** A failure as screens see it. It is JSON-serialisable, so Redux state and outbox items can hold it. */
export type ApiError = ErrorBody & {
  /** Null when the server did not answer. */
  status: number | null;
};

const CLIENT_ERROR_MESSAGES = {
  no_connection: 'This needs a connection. Check your signal and try again.',
  unexpected_response: 'The server had a problem. Try again in a moment.',
  unauthenticated: 'Sign in to continue.',
  storage_full: 'This could not be saved because storage on this device is full. Free some space and try again.',
  file_missing: 'A photo or file is no longer on this device. Add it again.',
  unexpected_error: 'Something went wrong. Try again.',
};

/** Builds an error that the app detects itself, as opposed to one that the server describes. */
export function buildClientError(code: keyof typeof CLIENT_ERROR_MESSAGES, status: number | null = null): ApiError {
  return { status, code, message: CLIENT_ERROR_MESSAGES[code] };
}

/** The exception that carries an `ApiError`. */
export class RequestError extends Error {
  readonly apiError: ApiError;

  constructor(apiError: ApiError) {
    super(apiError.message);
    this.name = 'RequestError';
    this.apiError = apiError;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof RequestError) return error.apiError;
  if (error instanceof StorageError) return buildClientError('storage_full');
  console.error(error);
  return buildClientError('unexpected_error');
}

export function isConnectionError(error: ApiError): boolean {
  return error.code === 'no_connection';
}

const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];

/** True when the same request is expected to succeed later. */
export function isTransientError(error: ApiError): boolean {
  return isConnectionError(error) || TRANSIENT_STATUSES.some((status) => status === error.status);
}

/** True when the record is missing or the member may not see it, so no earlier copy of it may be shown. */
export function isAccessError(error: ApiError): boolean {
  return error.status === 403 || error.status === 404;
}
