import type { ReactNode } from 'react';

import { useMember } from '@/services/session/hooks';

import { ErrorBoundary } from './ErrorBoundary';
import { useAppNavigation } from './navigation';
import { canOpenRoute } from './routes';
import { UnavailableScreen } from './UnavailableScreen';

type RouteGuardProps = { routeName: string; children: ReactNode };

/** Wraps every page: checks the route's rights and catches render errors. */
export function RouteGuard({ routeName, children }: RouteGuardProps) {
  const navigation = useAppNavigation();
  const member = useMember();

  if (!canOpenRoute(member, routeName)) {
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
