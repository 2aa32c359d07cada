import { useCallback, useState } from 'react';

/** Tracks the calls of `send` that are in flight. A double tap repeats a request, and shares the first call's result. */
export function useSubmission<Args extends unknown[], Result>(send: (...args: Args) => Promise<Result>) {
  const [resultsByRequest] = useState(() => new Map<string, Promise<Result>>());
  const [isSubmitting, setIsSubmitting] = useState(false);

  const submit = useCallback(
    (...args: Args): Promise<Result> => {
      const requestKey = JSON.stringify(args);
      const result =
        resultsByRequest.get(requestKey) ??
        send(...args).finally(() => {
          resultsByRequest.delete(requestKey);
          setIsSubmitting(resultsByRequest.size > 0);
        });
      resultsByRequest.set(requestKey, result);
      setIsSubmitting(true);
      return result;
    },
    [resultsByRequest, send],
  );

  return { submit, isSubmitting };
}
