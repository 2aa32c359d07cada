import { Platform } from 'react-native';

import { useSessionActions } from '@/services/session/hooks';

// The next navigator opens the address bar's URL, which may name a record of the previous user or organisation.
function resetBrowserUrl() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}

/** The session actions after which the app starts again at Projects. */
export function useSessionExit() {
  const actions = useSessionActions();
  return {
    switchOrganisation(orgId: string) {
      resetBrowserUrl();
      actions.selectOrganisation(orgId);
    },
    signOut() {
      resetBrowserUrl();
      return actions.signOut();
    },
  };
}
