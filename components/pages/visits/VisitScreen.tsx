import { useState } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { SiteDetail } from '@/domain/api/sites';
import { getVisitRefusal } from '@/domain/visits';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useMember } from '@/services/session/hooks';
import { useSite } from '@/services/sites/useSite';
import { useQueuedVisit } from '@/services/visits/queuedVisits';
import { useSavedDraft } from '@/services/visits/useSavedDraft';
import { getDraftKey, type VisitFormId } from '@/services/visits/visitDraft';

import { VisitForm } from './VisitForm';
import { getFormTitle } from './visitLabels';

function VisitLoader({ formId }: { formId: VisitFormId }) {
  const navigation = useAppNavigation();
  const member = useMember();
  const siteResult = useSite(formId.siteId);
  const draftResult = useSavedDraft(getDraftKey(formId));
  const queuedVisit = useQueuedVisit(formId);
  const submittedSite = useReopenedFormValues<SiteDetail>(queuedVisit?.clientRef);
  // Set once the form has opened. It then stays open, also while its own submission changes the site and the outbox.
  const [openedSite, setOpenedSite] = useState<SiteDetail>();
  const [wasQueuedAtMount] = useState(queuedVisit?.error === null);

  const site = siteResult.data ?? openedSite ?? submittedSite;
  const refusal = site ? getVisitRefusal(member, site, formId.kind) : null;
  const isAlreadySubmitted = wasQueuedAtMount && !queuedVisit?.error;
  // A draft opens in spite of a refusal, so that its content can be read or discarded.
  const canOpen =
    !isAlreadySubmitted && draftResult.data !== undefined && (!refusal || draftResult.data.savedDraft !== null);
  if (site && canOpen && !openedSite) setOpenedSite(site);

  if (site && openedSite && draftResult.data) {
    return (
      <VisitForm
        formId={formId}
        site={site}
        savedState={draftResult.data}
        refusal={refusal}
        onRefusal={siteResult.refetch}
      />
    );
  }

  const title = getFormTitle(formId);
  if (!isAlreadySubmitted && !(refusal && draftResult.data)) {
    return <LoadingScreen isForm title={title} result={site ? draftResult : siteResult} />;
  }

  function describeUnavailableForm(): EmptyStateProps {
    if (isAlreadySubmitted && queuedVisit) {
      return {
        icon: 'cloudUpload',
        title: 'Already in the outbox',
        message: 'It will send by itself when you have a connection.',
        action: { label: 'Open outbox', onPress: () => navigation.replace('Outbox') },
      };
    }
    return {
      icon: 'clipboard',
      tone: 'grey',
      title: isAlreadySubmitted ? 'No longer in the outbox' : 'Nothing to fill in',
      message: refusal ?? undefined,
      action: { label: 'View site', onPress: () => navigation.popTo('Site', { siteId: formId.siteId }) },
    };
  }

  return (
    <Screen title={title} subtitle={site?.storeId}>
      <EmptyState {...describeUnavailableForm()} />
    </Screen>
  );
}

/** Opens a site's recce, deployment or outcome form, or says why it cannot be filled in. */
export function VisitScreen(formId: VisitFormId) {
  // A link to another site's form changes the params of the mounted page.
  return <VisitLoader key={getDraftKey(formId)} formId={formId} />;
}
