import { ConfirmSheet } from '@/components/common/ConfirmSheet';

import { UnsentWorkNotice } from './UnsentWorkNotice';
import { useSessionEndingWrite } from './useSessionEndingWrite';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const writeProps = useSessionEndingWrite('deleteAccount', 'Your account has been deleted');
  return (
    <ConfirmSheet
      {...writeProps}
      isOpen
      onClose={onClose}
      title="Delete your account?"
      message="This removes your name, e-mail address and last location, and ends your access to every organisation. Visits, photos and costs that you submitted stay with their projects. It cannot be undone."
      confirmLabel="Delete my account"
      isDestructive
    >
      <UnsentWorkNotice message="Unsent work and drafts are deleted with your account." />
    </ConfirmSheet>
  );
}
