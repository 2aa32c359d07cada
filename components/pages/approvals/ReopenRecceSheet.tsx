import { useState } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { showWriteToast } from '@/components/common/toasts';
import type { Site } from '@/domain/api/sites';
import { reasonSchema } from '@/domain/primitives';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { joinDetails } from '@/utils/formatText';

export function ReopenRecceSheet({ site, onClose }: { site: Site; onClose: () => void }) {
  const { submit } = useOutboxWrite('reopenRecce');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function reopenRecce(reason: string) {
    const result = await submit(
      { id: site.id, body: { reason } },
      { title: joinDetails('Reopen recce', site.storeId), subtitle: site.name, siteId: site.id },
    );
    if (result.status === 'refused') return setErrorMessage(result.error.message);
    onClose();
    showWriteToast(result, 'Recce reopened');
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Reopen this recce?"
      message="The recce returns to Draft under your reason, and deployment is blocked until a new one is approved. Any design has to be uploaded again."
      confirmLabel="Reopen recce"
      reasonField={{ label: 'Reason', schema: reasonSchema }}
      errorMessage={errorMessage}
      onConfirm={reopenRecce}
    />
  );
}
