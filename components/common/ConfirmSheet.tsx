import { type ReactNode, useState } from 'react';
import type { ZodType } from 'zod';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Adds a text field whose value is validated with `schema` and passed to `onConfirm`. */
  reasonField?: { label: string; schema: ZodType<string> };
  /** The button shows progress until a returned promise settles. The caller closes the sheet. */
  onConfirm: (reason: string) => unknown;
  errorMessage?: string | null;
  disabledReason?: string | null;
  children?: ReactNode;
};

function OpenConfirmSheet(props: ConfirmSheetProps) {
  const { onClose, title, message, confirmLabel, cancelLabel = 'Cancel', reasonField, onConfirm, children } = props;
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const parsedReason = reasonField?.schema.safeParse(reason);

  async function submitConfirmation() {
    setHasSubmitted(true);
    if (parsedReason?.error) return;
    setIsConfirming(true);
    try {
      await onConfirm(parsedReason?.data ?? '');
    } finally {
      setIsConfirming(false);
    }
  }

  const footer = (
    <>
      <Button label={cancelLabel} variant="secondary" isDisabled={isConfirming} onPress={onClose} className="grow" />
      <Button
        label={confirmLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        isLoading={isConfirming}
        disabledReason={props.disabledReason}
        onPress={submitConfirmation}
        className="shrink grow"
      />
    </>
  );

  return (
    <Sheet isOpen onClose={onClose} title={title} footer={footer}>
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      {reasonField && (
        <TextField
          multiline
          label={reasonField.label}
          value={reason}
          onChangeText={setReason}
          error={hasSubmitted ? parsedReason?.error?.issues[0]?.message : undefined}
        />
      )}
      <ErrorNotice message={props.errorMessage} />
    </Sheet>
  );
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  // Unmounting resets the reason between openings.
  return props.isOpen ? <OpenConfirmSheet {...props} /> : null;
}
