import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useSheetResult } from '@/components/common/useSheetResult';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';

import { describeBatchWrite, type SiteBatch } from './siteBatch';

const TEXTS = {
  cancelSites: {
    verb: 'Cancel',
    participle: 'cancelled',
    message:
      'A cancelled site keeps its history and costs, takes no visits and leaves the progress counts. You can restore it later.',
  },
  restoreSites: {
    verb: 'Restore',
    participle: 'restored',
    message: 'A restored site counts towards progress again and can be visited.',
  },
};

type CancellationSheetProps = {
  batch: SiteBatch;
  endpointName: keyof typeof TEXTS;
  onClose: () => void;
  onDone: () => void;
};

export function CancellationSheet({ batch, endpointName, onClose, onDone }: CancellationSheetProps) {
  const { verb, participle, message } = TEXTS[endpointName];
  const { submit } = useOutboxWrite(endpointName);
  const { errorMessage, showResult } = useSheetResult(onDone);

  async function submitChange() {
    const result = await submit({ id: batch.projectId, body: batch.selection }, describeBatchWrite(verb, batch));
    showResult(result, `${batch.label} ${participle}`);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`${verb} ${batch.label}?`}
      message={message}
      cancelLabel="Go back"
      confirmLabel={`${verb} ${batch.label}`}
      isDestructive={endpointName === 'cancelSites'}
      onConfirm={submitChange}
      errorMessage={errorMessage}
    />
  );
}
