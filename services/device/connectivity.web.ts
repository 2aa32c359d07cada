import type { Connectivity } from './types';

// NetInfo ignores the online and offline events in browsers that have navigator.connection.
export function createConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}
