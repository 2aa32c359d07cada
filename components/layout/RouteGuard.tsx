import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMember } from '@/services/session/hooks';

import { ErrorBoundary } from './ErrorBoundary';
import { useAppNavigation } from './navigation';
import { canOpenRoute } from './routes';
import { UnavailableScreen } from './UnavailableScreen';

// The stack mirrors the browser's history and so has no bound. Deeper screens remount from their params on Back.
const MAX_MOUNTED_DEPTH = 5;

type RouteGuardProps = { route: { key: string; name: string }; children: ReactNode };

/** Wraps every page: checks the route's rights, catches render errors and unmounts deeply covered screens. */
export function RouteGuard({ route, children }: RouteGuardProps) {
  const navigation = useAppNavigation();
  const member = useMember();
  const isMounted = useNavigationState(
    ({ index, routes }) => index - routes.findIndex(({ key }) => key === route.key) <= MAX_MOUNTED_DEPTH,
  );

  if (!isMounted) return null;
  if (!canOpenRoute(member, route.name)) {
    return (
      <UnavailableScreen
        icon="lock"
        title="Your role can’t open this"
        message="Ask your administrator if you need it."
      />
    );
  }
  return <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>;
}
