import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { NoAccessScreen } from '@/components/pages/organisations/NoAccessScreen';
import { OrganisationPickerScreen } from '@/components/pages/organisations/OrganisationPickerScreen';
import { NameScreen } from '@/components/pages/sign-in/NameScreen';
import { SignInNavigator } from '@/components/pages/sign-in/SignInNavigator';
import { useSession } from '@/services/session/hooks';

import { AppNavigator, type Pages } from './AppNavigator';
import { useLinkedOrganisation } from './useLinkedOrganisation';
import { usePendingLink } from './usePendingLink';

/** Shows the next step that the session lacks. These steps leave the URL alone, so the opened link survives them. */
export function SessionGate({ pages }: { pages: Pages }) {
  const { status, user, memberships, orgId } = useSession();
  const isSwitchingOrganisation = useLinkedOrganisation();
  const getInitialUrl = usePendingLink(Boolean(user?.displayName && orgId));

  useEffect(() => {
    if (status !== 'restoring') hideSplashScreen();
  }, [status]);

  if (status === 'restoring' || isSwitchingOrganisation) return null;
  if (!user) return <SignInNavigator />;
  if (!user.displayName) return <NameScreen />;
  if (memberships.length === 0) return <NoAccessScreen />;
  if (!orgId) return <OrganisationPickerScreen />;
  return <AppNavigator key={`${user.id}:${orgId}`} pages={pages} getInitialUrl={getInitialUrl} />;
}
