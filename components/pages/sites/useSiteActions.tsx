import { useState } from 'react';

import type { ActionList } from '@/components/common/ActionSheet';
import type { Action } from '@/components/common/Button';
import { DeleteRecordSheet } from '@/components/common/DeleteRecordSheet';
import { useAppNavigation } from '@/components/layout/navigation';
import { ReopenRecceSheet } from '@/components/pages/approvals/ReopenRecceSheet';
import { getClosedReason, getInactiveReason } from '@/components/pages/projects/disabledReasons';
import type { SiteDetail } from '@/domain/api/sites';
import { getReopenRefusal } from '@/domain/approvals';
import { hasRight, VISIT_RIGHTS } from '@/domain/rights';
import { getCurrentVisitKind } from '@/domain/sites';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { getVisitRefusal, VISIT_STATUS_FIELDS } from '@/domain/visits';
import { useMember } from '@/services/session/hooks';
import { useUnsentSubmissions } from '@/services/sites/localSites';
import { useQueuedCheckIn } from '@/services/visits/queuedVisits';

import { AssignSheet } from './AssignSheet';
import { CancellationSheet } from './CancellationSheet';
import { buildSingleSiteBatch } from './siteBatch';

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

export function useAddCostAction({ id, projectId, project }: SiteDetail): Action | false {
  const navigation = useAppNavigation();
  if (!hasRight(useMember(), 'cost.add')) return false;
  return {
    label: 'Add cost',
    disabledReason: getInactiveReason(project),
    onPress: () => navigation.navigate('CostCreate', { projectId, siteId: id }),
  };
}

/** Returns the actions that manage `site`, and the `sheets` that they open, which the caller renders. */
export function useManagementActions(site: SiteDetail) {
  const navigation = useAppNavigation();
  const member = useMember();
  const [openSheet, setOpenSheet] = useState<'assign' | 'reopen' | 'cancelSites' | 'restoreSites' | 'delete' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const disabledReason = getClosedReason(site.project);
  const canEdit = hasRight(member, 'site.create');
  const hasVisits = site.recceStatus !== 'not_started' || site.outcome !== null;

  const assignAction = hasRight(member, 'site.assign') && {
    label: 'Assign',
    disabledReason,
    onPress: () => setOpenSheet('assign'),
  };
  const editAction: Action | false = canEdit && {
    label: 'Edit site',
    icon: 'edit',
    disabledReason,
    onPress: () => navigation.navigate('SiteEdit', { siteId: site.id }),
  };
  const menuActions: ActionList = [
    {
      label: 'Open project',
      icon: 'folder',
      onPress: () => navigation.navigate('Project', { projectId: site.projectId }),
    },
    hasRight(member, 'approve.recce') &&
      !getReopenRefusal(site) && {
        label: 'Reopen recce',
        icon: 'unlock',
        disabledReason,
        onPress: () => setOpenSheet('reopen'),
      },
    canEdit &&
      site.isCancelled && {
        label: 'Restore site',
        icon: 'undo',
        disabledReason,
        onPress: () => setOpenSheet('restoreSites'),
      },
    canEdit &&
      !site.isCancelled && {
        label: 'Cancel site',
        icon: 'prohibited',
        disabledReason,
        onPress: () => setOpenSheet('cancelSites'),
      },
    canEdit &&
      !hasVisits && {
        label: 'Delete site',
        icon: 'delete',
        isDestructive: true,
        disabledReason,
        onPress: () => setOpenSheet('delete'),
      },
  ];

  function leaveSite() {
    closeSheet();
    navigation.goBack();
  }

  const batchProps = { batch: buildSingleSiteBatch(site), onClose: closeSheet, onDone: closeSheet };
  const sheets = (
    <>
      {openSheet === 'assign' && <AssignSheet {...batchProps} site={site} />}
      {(openSheet === 'cancelSites' || openSheet === 'restoreSites') && (
        <CancellationSheet {...batchProps} endpointName={openSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteRecordSheet
          endpointName="deleteSite"
          record={{ id: site.id, name: site.storeId }}
          message={`${site.name} and its comments will be removed from the project. This cannot be undone.`}
          onClose={closeSheet}
          onDeleted={leaveSite}
        />
      )}
      <ReopenRecceSheet site={site} isOpen={openSheet === 'reopen'} onClose={closeSheet} />
    </>
  );
  return { assignAction, editAction, menuActions, sheets };
}
