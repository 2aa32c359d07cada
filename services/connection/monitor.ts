import { AppState } from 'react-native';

import { baseApi } from '@/services/api/baseApi';
import { callApi } from '@/services/api/callApi';
import type { AppThunk } from '@/services/redux/types';

import { connectionLost, connectionRestored } from './slice';

const PROBE_INTERVAL_MS = 5_000;

/** Tracks connectivity and the app's foreground state. Returns the function that stops tracking. */
export function startConnectionMonitor(): AppThunk<() => void> {
  return (dispatch, getState, { device }) => {
    let isProbing = false;

    // The device's report can be wrong and says nothing about the server, so recovery never depends on it.
    async function probeServer(): Promise<void> {
      if (isProbing || !getState().connection.needsResync) return;
      isProbing = true;
      const [probe] = await Promise.allSettled([dispatch(callApi('getProfile', {}))]);
      isProbing = false;
      if (probe.status === 'fulfilled') dispatch(connectionRestored());
    }

    const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    const unsubscribeFromConnectivity = device.connectivity.subscribe((isOnline) => {
      if (!isOnline) dispatch(connectionLost());
      else if (getState().connection.needsResync) dispatch(connectionRestored());
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? baseApi.internalActions.onFocus() : baseApi.internalActions.onFocusLost());
    });

    return () => {
      clearInterval(probeTimer);
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  };
}
