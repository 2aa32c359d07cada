import { useState } from 'react';

import { showToast } from '@/components/common/toasts';
import { useSessionExit } from '@/components/layout/useSessionExit';
import { useOnlineWrite } from '@/services/api/useOnlineWrite';
import { useSessionActions, useUser } from '@/services/session/hooks';

/** Returns the ConfirmSheet props for a write that revokes the session. A success also signs out locally. */
export function useSessionEndingWrite(name: 'signOutEverywhere' | 'deleteAccount', successMessage: string) {
  const user = useUser();
  const { signOut } = useSessionExit();
  const { deleteUserData } = useSessionActions();
  const { submit } = useOnlineWrite(name);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function endSession() {
    const result = await submit({ body: {} });
    if (result.status === 'refused') return setErrorMessage(result.error.message);
    showToast(successMessage);
    await Promise.all([signOut(), name === 'deleteAccount' && deleteUserData(user.id)]);
  }

  return { onConfirm: endSession, errorMessage };
}
