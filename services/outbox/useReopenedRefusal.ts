import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyFieldErrors } from '@/services/api/applyFieldErrors';

import { useOutboxItem } from './hooks';

/** Shows why the item `outboxRef` failed on the form that was reopened from it. */
export function useReopenedRefusal<Values extends FieldValues>(
  { getValues, setError }: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  outboxRef: string | undefined,
): void {
  const error = useOutboxItem(outboxRef)?.error;
  useEffect(() => {
    if (error) applyFieldErrors({ getValues, setError }, error);
  }, [getValues, setError, error]);
}
