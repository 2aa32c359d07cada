import { z } from 'zod';

/** Every error that a client can receive, with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_code: 400,
  unreadable_file: 400,
  unauthenticated: 401,
  forbidden: 403,
  self_approval: 403,
  not_found: 404,
  duplicate_store_id: 409,
  duplicate_name: 409,
  in_use: 409,
  site_not_assigned: 409,
  invalid_status: 409,
  already_decided: 409,
  already_member: 409,
  project_not_active: 409,
  assignee_out_of_scope: 409,
  photo_missing: 409,
  client_ref_reused: 409,
  last_administrator: 409,
  limit_exceeded: 413,
  unsupported_file_type: 415,
  cap_exceeded: 422,
  cap_below_committed: 422,
  rate_limited: 429,
  internal_error: 500,
  not_implemented: 501,
  service_unavailable: 503,
} as const;

type ErrorCode = keyof typeof ERROR_STATUSES;

/** Maps a field's dotted path, for example `elements.0.qty`, to its message. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal whose `message` is shown to the user. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors?: FieldErrors;

  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** Creates a refusal that a form shows under `field`. */
export function createFieldError(field: string, message: string, code: ErrorCode = 'validation_failed'): DomainError {
  return new DomainError(code, message, { [field]: message });
}

/** Returns `record`, or refuses with one message for a missing record and for one outside the caller's scope. */
export function requireRecord<Value>(record: Value | null | undefined, recordName: string): Value {
  if (record === null || record === undefined) {
    throw new DomainError('not_found', `This ${recordName} does not exist, or you do not have access to it.`);
  }
  return record;
}
