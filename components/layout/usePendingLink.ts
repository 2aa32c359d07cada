import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

/**
 * Remembers the link that launched the app, or one opened during sign-in, until the navigator mounts.
 * The returned function yields that link once. On web the address bar has this role.
 */
export function usePendingLink(isNavigatorMounted: boolean): () => Promise<string | null> {
  // Undefined until the launch link has been consumed or replaced.
  const pendingUrl = useRef<string | null>(undefined);

  useEffect(() => {
    if (isNavigatorMounted) return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrl.current = url;
    });
    return () => subscription.remove();
  }, [isNavigatorMounted]);

  return useCallback(async () => {
    const url = pendingUrl.current;
    pendingUrl.current = null;
    return url === undefined ? Linking.getInitialURL() : url;
  }, []);
}
