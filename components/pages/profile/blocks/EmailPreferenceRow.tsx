import { useState } from 'react';

import { SwitchRow } from '@/components/common/ChoiceRows';
import { IconTile } from '@/components/common/IconTile';
import { showWriteToast } from '@/components/common/toasts';
import { useQueuedWrites } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useSessionActions, useUser } from '@/services/session/hooks';

export function EmailPreferenceRow() {
  const user = useUser();
  const { refreshSession } = useSessionActions();
  const { submit } = useOutboxWrite('updateProfile');
  const [submittedValue, setSubmittedValue] = useState<boolean>();
  const queuedValue = useQueuedWrites('updateProfile')
    .map((item) => item.request.body.isEmailEnabled)
    .findLast((value) => value !== undefined);

  async function savePreference(isEmailEnabled: boolean) {
    if (submittedValue !== undefined) return;
    const title = `E-mail notifications ${isEmailEnabled ? 'on' : 'off'}`;
    setSubmittedValue(isEmailEnabled);
    const result = await submit({ body: { isEmailEnabled } }, { title, targetIds: [user.id] });
    // The switch holds submittedValue until the session has the saved value.
    if (result.status === 'sent') await Promise.allSettled([refreshSession()]);
    setSubmittedValue(undefined);
    showWriteToast(result, title);
  }

  return (
    <SwitchRow
      label="E-mail notifications"
      description="Also send my notifications by e-mail"
      leading={<IconTile icon="mail" />}
      isChecked={submittedValue ?? queuedValue ?? user.isEmailEnabled}
      onChange={savePreference}
      className="mx-4 my-0.5"
    />
  );
}
