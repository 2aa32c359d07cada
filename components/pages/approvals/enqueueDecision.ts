import type { Approval, DecisionInput } from '@/domain/api/approvals';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { enqueueWrite } from '@/services/outbox/enqueueWrite';
import { joinDetails } from '@/utils/formatText';

import { getSubjectName } from './approvalText';

const DECISION_VERBS = { approved: 'Approve', rejected: 'Reject' };

/** A decision closes its screen at once, so `isFormOpen` stays true to get a refusal back for the toast. */
export function enqueueDecision(approval: Approval, decision: DecisionInput) {
  const { id, targetType, storeId, siteId } = approval;
  const details = {
    title: joinDetails(`${DECISION_VERBS[decision.status]} ${TARGET_TYPE_LABELS[targetType].toLowerCase()}`, storeId),
    subtitle: getSubjectName(approval),
    siteId: siteId ?? undefined,
    targetIds: [id],
  };
  return enqueueWrite('decideApproval', { id, body: decision }, details, { isFormOpen: () => true });
}
