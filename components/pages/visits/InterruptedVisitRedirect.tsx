import { useEffect } from 'react';

import { buildRouteAction, useAppNavigation } from '@/components/layout/navigation';
import { useStorageOwner } from '@/services/session/hooks';
import { readPhotoRequest } from '@/services/visits/photoRequest';
import { getFormRoute } from '@/services/visits/visitDraft';

/** Reopens the form whose camera was open when the OS killed the app. The form then recovers the photo. */
export function InterruptedVisitRedirect() {
  const navigation = useAppNavigation();
  const { userId, orgId } = useStorageOwner();

  useEffect(() => {
    void readPhotoRequest({ userId, orgId }).then((request) => {
      if (!request) return;
      const { name, params } = getFormRoute(request.formId);
      navigation.dispatch(buildRouteAction(name, params));
    });
  }, [navigation, userId, orgId]);

  return null;
}
