import type { z } from 'zod';

import { DomainError, type FieldErrors } from './errors';

type FieldIssue = { path: PropertyKey[]; message: string };

/** Replaces the issue of a union with the issues of its closest alternative, which name the fields at fault. */
function flattenIssue(issue: z.core.$ZodIssue): FieldIssue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const [closestIssues] = issue.errors
    .map((issues) => issues.flatMap(flattenIssue))
    .sort((first, second) => first.length - second.length);
  return closestIssues?.map(({ path, message }) => ({ path: [...issue.path, ...path], message })) ?? [issue];
}

export function createValidationError(error: z.ZodError): DomainError {
  const issues = error.issues.flatMap(flattenIssue);
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of issues) {
    if (path.length > 0) fieldErrors[path.join('.')] ??= message;
  }
  return new DomainError('validation_failed', issues[0]?.message ?? 'The request is not valid.', fieldErrors);
}

/** Returns the validated `input`, or refuses with `validation_failed` and a message for each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
