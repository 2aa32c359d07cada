import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';

import { ConfirmSheet } from './ConfirmSheet';
import { useSheetResult } from './useSheetResult';

type DeleteRecordSheetProps = {
  endpointName: 'deleteRole' | 'deleteSite' | 'deleteVendor';
  record: { id: string; name: string };
  message: string;
  onClose: () => void;
  /** Called once the deletion is sent or queued. */
  onDeleted: () => void;
};

export function DeleteRecordSheet({ endpointName, record, message, onClose, onDeleted }: DeleteRecordSheetProps) {
  const { submit } = useOutboxWrite(endpointName);
  const { errorMessage, showResult } = useSheetResult(onDeleted);

  async function deleteRecord() {
    const result = await submit(
      { id: record.id, body: {} },
      { title: `Delete ${record.name}`, targetIds: [record.id] },
    );
    showResult(result, `${record.name} deleted`);
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={`Delete ${record.name}?`}
      message={message}
      confirmLabel="Delete"
      errorMessage={errorMessage}
      onConfirm={deleteRecord}
    />
  );
}
