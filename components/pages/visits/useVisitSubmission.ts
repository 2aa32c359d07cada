import { CommonActions } from '@react-navigation/native';

import { useAppNavigation } from '@/components/layout/navigation';
import type { SiteDetail } from '@/domain/api/sites';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useDevice } from '@/services/device/context';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useStorageOwner } from '@/services/session/hooks';
import type { VisitBody } from '@/services/visits/draftValidation';
import { clearDraftCheckIn } from '@/services/visits/outcomeCheckIn';
import { useQueuedCheckIn, useQueuedVisit } from '@/services/visits/queuedVisits';
import { getDraftKey, getFormRoute, listDraftFiles, type VisitFormId } from '@/services/visits/visitDraft';
import { joinDetails } from '@/utils/formatText';

import type { DraftForm } from './visitFormContext';
import { getFormTitle } from './visitLabels';

const VISIT_ROUTE_NAMES = ['Recce', 'Deployment', 'VisitOutcome', 'VisitConfirmation'];

/** Returns the form's submit handler, which queues the visit and opens the confirmation. */
export function useVisitSubmission(formId: VisitFormId, site: SiteDetail, form: DraftForm, onRefusal: () => void) {
  const device = useDevice();
  const owner = useStorageOwner();
  const navigation = useAppNavigation();
  const queuedCheckIn = useQueuedCheckIn(formId);
  const failedVisit = useQueuedVisit(formId);
  const { submit } = useOutboxWrite('submitVisit', failedVisit?.clientRef);

  // The outcome form is stacked on its visit's form, and Back must return to neither.
  function replaceFormsWithConfirmation(clientRef: string) {
    const params = { siteId: site.id, kind: formId.kind, clientRef, ...(formId.isOutcome && { isOutcome: 'true' }) };
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => !VISIT_ROUTE_NAMES.includes(route.name));
      const confirmation = { key: clientRef, name: 'VisitConfirmation', params };
      return CommonActions.reset({ ...state, routes: [...routes, confirmation], index: routes.length });
    });
  }

  return async function submitVisit(body: VisitBody) {
    const result = await submit(
      { body },
      {
        title: joinDetails(getFormTitle(formId), site.storeId),
        subtitle: site.name,
        siteId: site.id,
        photos: listDraftFiles(form.getValues()),
        draftKey: getDraftKey(formId),
        supersededRef: queuedCheckIn?.clientRef,
        formRoute: getFormRoute(formId),
        // The values are in the draft. The site is kept so that the form still opens after access to it is lost.
        formValues: site,
      },
    );
    device.playHaptic(result.status === 'refused' ? 'error' : 'success');
    if (result.status === 'refused') {
      onRefusal();
      const distanceReason = result.error.fieldErrors?.distanceReason;
      // Errors of other fields are shown above the buttons, because their element may be collapsed.
      return applyFieldErrors(form, { ...result.error, fieldErrors: distanceReason ? { distanceReason } : {} });
    }

    // The outcome is already in the outbox, so a storage failure here must not withhold its confirmation.
    if (formId.isOutcome) await Promise.allSettled([clearDraftCheckIn(owner, site.id, formId.kind)]);
    if (navigation.isFocused()) replaceFormsWithConfirmation(result.clientRef);
  };
}
