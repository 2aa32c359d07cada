import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useSession, useSessionActions } from '@/services/session/hooks';

/** Selects the organisation that the `orgId` parameter of an e-mailed link names. Returns true until it is selected. */
export function useLinkedOrganisation(): boolean {
  const { memberships, orgId } = useSession();
  const { selectOrganisation } = useSessionActions();
  const linkedOrgId = Platform.OS === 'web' ? new URLSearchParams(window.location.search).get('orgId') : null;
  const isSwitching = linkedOrgId !== orgId && memberships.some((membership) => membership.orgId === linkedOrgId);

  useEffect(() => {
    if (isSwitching) selectOrganisation(linkedOrgId);
  }, [isSwitching, linkedOrgId, selectOrganisation]);

  return isSwitching;
}
