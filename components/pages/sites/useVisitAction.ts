import type { Action } from '@/components/common/Button';
import { useAppNavigation } from '@/components/layout/navigation';
import type { SiteDetail } from '@/domain/api/sites';
import { hasRight, VISIT_RIGHTS } from '@/domain/rights';
import { getCurrentVisitKind } from '@/domain/sites';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { getVisitRefusal, VISIT_STATUS_FIELDS } from '@/domain/visits';
import { useMember } from '@/services/session/hooks';
import { useUnsentSubmissions } from '@/services/sites/localSites';
import { useQueuedCheckIn } from '@/services/visits/queuedVisits';

/** Returns the action that opens the member's next visit form, or false when they have no visit left to make. */
export function useVisitAction(site: SiteDetail): Action | false {
  const navigation = useAppNavigation();
  const member = useMember();
  const queuedRecceCheckIn = useQueuedCheckIn({ siteId: site.id, kind: 'recce', isOutcome: false });
  const hasUnsentSubmission = useUnsentSubmissions().some(({ request }) => request.body.siteId === site.id);

  const kind = hasRight(member, VISIT_RIGHTS.recce) ? getCurrentVisitKind(site) : 'deploy';
  if (!hasRight(member, VISIT_RIGHTS[kind]) || site.deployStatus === 'completed') return false;

  const noun = TARGET_TYPE_LABELS[kind].toLowerCase();
  const isSubmitted = site[VISIT_STATUS_FIELDS[kind]] === 'submitted';
  const refusal = isSubmitted ? 'Waiting for approval.' : getVisitRefusal(member, site, kind);
  const disabledReason = hasUnsentSubmission ? `Your ${noun} is in the outbox.` : refusal;
  if (kind === 'deploy') {
    return {
      label: 'Submit deployment',
      disabledReason,
      onPress: () => navigation.navigate('Deployment', { siteId: site.id }),
    };
  }
  const isStarted = site.recceStatus !== 'not_started' || queuedRecceCheckIn || hasUnsentSubmission;
  const label = isStarted ? 'Continue recce' : 'Start recce';
  return { label, disabledReason, onPress: () => navigation.navigate('Recce', { siteId: site.id }) };
}
