import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useSheetResult } from '@/components/common/useSheetResult';
import type { Site } from '@/domain/api/sites';
import { reasonSchema } from '@/domain/primitives';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { joinDetails } from '@/utils/formatText';

export function ReopenRecceSheet({ site, onClose }: { site: Site; onClose: () => void }) {
  const { submit } = useOutboxWrite('reopenRecce');
  const { errorMessage, showResult } = useSheetResult(onClose);

  async function reopenRecce(reason: string) {
    const result = await submit(
      { id: site.id, body: { reason } },
      { title: joinDetails('Reopen recce', site.storeId), subtitle: site.name, siteId: site.id },
    );
    showResult(result, 'Recce reopened');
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
