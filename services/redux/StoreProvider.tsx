import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { baseApi } from '@/services/api/baseApi';
import { startConnectionMonitor } from '@/services/connection/monitor';
import type { DeviceServices } from '@/services/device/types';
import { refreshSessionInBackground, restoreSession } from '@/services/session/actions';

import { createStore } from './store';
import type { AppThunk } from './types';

const SESSION_REFRESH_INTERVAL_MS = 60_000;

/** Returns the function that stops what it started. */
function startBackgroundWork(): AppThunk<() => void> {
  return (dispatch, _getState, { outbox }) => {
    const stopConnectionMonitor = dispatch(startConnectionMonitor());
    const refreshTimer = setInterval(() => dispatch(refreshSessionInBackground()), SESSION_REFRESH_INTERVAL_MS);
    outbox.sender.start();
    dispatch(restoreSession());

    return () => {
      stopConnectionMonitor();
      clearInterval(refreshTimer);
      outbox.sender.stop();
      // Cancels RTK Query's polling and eviction timers.
      dispatch(baseApi.util.resetApiState());
    };
  };
}

export function StoreProvider({ device, children }: { device: DeviceServices; children: ReactNode }) {
  const [store] = useState(() => createStore(device));
  useEffect(() => store.dispatch(startBackgroundWork()), [store]);
  return <Provider store={store}>{children}</Provider>;
}
