import { Card } from '@/components/common/Card';
import { useIsWide } from '@/components/common/useIsWide';
import { Screen } from '@/components/layout/Screen';

import { AdministrationCard } from './blocks/AdministrationCard';
import { EmailPreferenceRow } from './blocks/EmailPreferenceRow';
import { IdentityCard } from './blocks/IdentityCard';
import { OutboxRow } from './blocks/OutboxRow';
import { PrivacyCard } from './blocks/PrivacyCard';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen() {
  const hasSidebar = useIsWide();
  return (
    <Screen title="Profile" isNarrow>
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
