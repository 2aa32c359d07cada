import { Card } from '@/components/common/Card';
import { useIsWide } from '@/components/common/useIsWide';
import { Screen } from '@/components/layout/Screen';
import { useSubmission } from '@/services/api/useSubmission';
import { useAppDispatch } from '@/services/redux/hooks';
import { refreshSessionInBackground } from '@/services/session/actions';

import { AdministrationCard } from './blocks/AdministrationCard';
import { EmailPreferenceRow } from './blocks/EmailPreferenceRow';
import { IdentityCard } from './blocks/IdentityCard';
import { OutboxRow } from './blocks/OutboxRow';
import { PrivacyCard } from './blocks/PrivacyCard';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen() {
  const hasSidebar = useIsWide();
  const dispatch = useAppDispatch();
  const { submit: refetch, isSubmitting: isRefreshing } = useSubmission(() => dispatch(refreshSessionInBackground()));

  return (
    <Screen title="Profile" isNarrow refresh={{ refetch, isRefreshing }}>
      <IdentityCard />
      <Card isFlush className="py-1.5">
        <OutboxRow />
        <EmailPreferenceRow />
      </Card>
      {!hasSidebar && <AdministrationCard />}
      <PrivacyCard />
      <SignOutButton variant="secondary" icon="signOut" />
    </Screen>
  );
}
