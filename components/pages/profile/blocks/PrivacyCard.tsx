import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useDisclosure } from '@/components/common/useDisclosure';
import { DeleteAccountSheet } from '@/components/pages/profile/DeleteAccountSheet';
import { SignOutEverywhereSheet } from '@/components/pages/profile/SignOutEverywhereSheet';

import { LocationDataSheet } from './LocationDataSheet';

export function PrivacyCard() {
  const locationSheet = useDisclosure();
  const signOutSheet = useDisclosure();
  const deleteSheet = useDisclosure();

  return (
    <Card isFlush title="Privacy and security" className="pb-1.5">
      <ListRow
        icon="location"
        title="Location data"
        subtitle="Kept at check-in, never tracked in the background"
        onPress={locationSheet.open}
      />
      <ListRow
        icon="shield"
        title="Sign out everywhere"
        subtitle="For a lost or shared device"
        onPress={signOutSheet.open}
      />
      <ListRow
        icon="personDelete"
        title="Delete account"
        subtitle="Remove your personal details"
        isDestructive
        onPress={deleteSheet.open}
      />
      {locationSheet.isOpen && <LocationDataSheet onClose={locationSheet.close} />}
      {signOutSheet.isOpen && <SignOutEverywhereSheet onClose={signOutSheet.close} />}
      {deleteSheet.isOpen && <DeleteAccountSheet onClose={deleteSheet.close} />}
    </Card>
  );
}
