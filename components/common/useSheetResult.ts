import { useState } from 'react';

import { showWriteToast, type WriteOutcome } from './toasts';

/** For a sheet that sends a write. A refusal becomes `errorMessage`; any other result calls `onDone` and shows a toast. */
export function useSheetResult(onDone: () => void) {
  const [errorMessage, setErrorMessage] = useState<string>();

  function showResult(result: WriteOutcome, sentMessage: string): void {
    if (result.status === 'refused') return setErrorMessage(result.error.message);
    onDone();
    showWriteToast(result, sentMessage);
  }

  return { errorMessage, showResult };
}
