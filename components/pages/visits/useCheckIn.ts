import { useState } from 'react';

import { useDevice } from '@/services/device/context';
import { getFreshPosition, type PositionFailure } from '@/services/device/freshPosition';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useQueuedCheckIn } from '@/services/visits/queuedVisits';
import { type DraftCheckIn, getFormRoute } from '@/services/visits/visitDraft';
import { joinDetails } from '@/utils/formatText';

import { useVisitForm } from './visitFormContext';

/** Obtains a fresh position, hands the check-in to `onCheckIn` and queues it for the server. */
export function useCheckIn(onCheckIn: (checkIn: DraftCheckIn) => void) {
  const { formId, site } = useVisitForm();
  const device = useDevice();
  const queuedCheckIn = useQueuedCheckIn(formId);
  const { submit } = useOutboxWrite('createCheckIn');
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function sendCheckIn(checkIn: DraftCheckIn) {
    const result = await submit(
      { body: { ...checkIn, siteId: site.id, kind: formId.kind } },
      {
        title: joinDetails('Check-in', site.storeId),
        subtitle: site.name,
        siteId: site.id,
        supersededRef: queuedCheckIn?.clientRef,
        formRoute: getFormRoute(formId),
      },
    );
    setRefusal(result.status === 'refused' ? result.error.message : null);
  }

  async function recordCheckIn() {
    setIsLocating(true);
    setFailure(null);
    const result = await getFreshPosition(device.location).finally(() => setIsLocating(false));
    if ('failure' in result) return setFailure(result.failure);

    const { point, accuracyM, isMocked } = result.position;
    const checkIn = { checkInPoint: point, checkInAt: new Date().toISOString(), accuracyM, isMocked };
    onCheckIn(checkIn);
    device.playHaptic('success');
    await sendCheckIn(checkIn);
  }

  return { recordCheckIn, isLocating, failure, refusal };
}
