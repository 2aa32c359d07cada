import { useEffect } from 'react';

import { useIsOnline } from '@/services/connection/hooks';
import { useDevice } from '@/services/device/context';
import { useLocalSites } from '@/services/sites/localSites';

/** Renders nothing. Loads the browser's barcode decoder for a user with sites to visit, so that they can scan offline. */
export function DecoderPrefetch() {
  const { loadDecoder } = useDevice().camera;
  const isOnline = useIsOnline();
  const hasSites = useLocalSites().length > 0;

  useEffect(() => {
    // After a failure, the scanner repeats the download and reports the error.
    if (loadDecoder && isOnline && hasSites) Promise.allSettled([loadDecoder()]);
  }, [loadDecoder, isOnline, hasSites]);

  return null;
}
