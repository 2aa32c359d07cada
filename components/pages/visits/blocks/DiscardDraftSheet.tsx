import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { showToast } from '@/components/common/toasts';
import { useAppNavigation } from '@/components/layout/navigation';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { useDevice } from '@/services/device/context';
import { discardItem } from '@/services/outbox/actions';
import { useAppDispatch } from '@/services/redux/hooks';
import { useStorageOwner } from '@/services/session/hooks';
import { deleteDraft } from '@/services/visits/draftStorage';
import { useQueuedVisit } from '@/services/visits/queuedVisits';
import { getDraftKey, listDraftFiles } from '@/services/visits/visitDraft';

export function DiscardDraftSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { formId, form } = useVisitForm();
  const { files } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const owner = useStorageOwner();
  const failedVisit = useQueuedVisit(formId);

  async function discardDraft() {
    if (failedVisit) await dispatch(discardItem(failedVisit));
    await deleteDraft(owner, getDraftKey(formId));
    await Promise.allSettled(listDraftFiles(form.getValues()).map(files.deleteFile));
    showToast('Draft discarded');
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      title="Discard this draft?"
      message="Its notes and photos will be deleted from this device."
      confirmLabel="Discard"
      cancelLabel="Keep draft"
      onConfirm={discardDraft}
    />
  );
}
