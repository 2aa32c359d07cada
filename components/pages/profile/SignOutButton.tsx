import { Button, type ButtonProps } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useSessionExit } from '@/components/layout/useSessionExit';
import { useOutboxCount } from '@/services/outbox/hooks';

import { UnsentWorkNotice } from './UnsentWorkNotice';

/** Signs out at once, or after a warning when the outbox is not empty. */
export function SignOutButton(props: Pick<ButtonProps, 'variant' | 'size' | 'icon'>) {
  const { signOut } = useSessionExit();
  const hasUnsentWork = useOutboxCount() > 0;
  const warning = useDisclosure();

  return (
    <>
      <Button {...props} label="Sign out" onPress={hasUnsentWork ? warning.open : signOut} />
      <ConfirmSheet
        isOpen={warning.isOpen}
        onClose={warning.close}
        title="Sign out with unsent work?"
        confirmLabel="Sign out anyway"
        isDestructive
        onConfirm={signOut}
      >
        <UnsentWorkNotice />
      </ConfirmSheet>
    </>
  );
}
