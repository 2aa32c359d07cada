import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import type { ApiError } from './apiError';

/**
 * Shows each of `error.fieldErrors` under the form field with the same path, or the one that `fieldNames` maps the
 * path to, and focuses the first. When no field matches, `error.message` becomes `formState.errors.root`.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: ApiError,
  fieldNames: Record<string, Path<Values>> = {},
): void {
  const fieldErrors = Object.entries(error.fieldErrors ?? {})
    .map(([path, message]) => ({ name: fieldNames[path] ?? (path as Path<Values>), message }))
    .filter(({ name }) => get(form.getValues(), name) !== undefined);

  if (fieldErrors.length === 0) form.setError('root', { type: error.code, message: error.message });
  fieldErrors.forEach(({ name, message }, index) => {
    form.setError(name, { type: error.code, message }, { shouldFocus: index === 0 });
  });
}
