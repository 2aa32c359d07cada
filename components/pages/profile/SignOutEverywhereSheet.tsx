import { ConfirmSheet } from '@/components/common/ConfirmSheet';

import { UnsentWorkNotice } from './UnsentWorkNotice';
import { useSessionEndingWrite } from './useSessionEndingWrite';

export function SignOutEverywhereSheet({ onClose }: { onClose: () => void }) {
  const writeProps = useSessionEndingWrite('signOutEverywhere', 'Signed out on every device');
  return (
    <ConfirmSheet
      {...writeProps}
      isOpen
      onClose={onClose}
      title="Sign out everywhere?"
      message="Every phone and browser, including this one, will need a new code to sign in."
      confirmLabel="Sign out all devices"
      isDestructive
    >
      <UnsentWorkNotice />
    </ConfirmSheet>
  );
}
