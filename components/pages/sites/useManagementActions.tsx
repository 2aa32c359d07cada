import { useState } from 'react';

import type { ActionList } from '@/components/common/ActionSheet';
import type { Action } from '@/components/common/Button';
import { DeleteRecordSheet } from '@/components/common/DeleteRecordSheet';
import { useAppNavigation } from '@/components/layout/navigation';
import { ReopenRecceSheet } from '@/components/pages/approvals/ReopenRecceSheet';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import type { SiteDetail } from '@/domain/api/sites';
import { getReopenRefusal } from '@/domain/approvals';
import { hasRight } from '@/domain/rights';
import { useMember } from '@/services/session/hooks';

import { AssignSheet } from './AssignSheet';
import { CancellationSheet } from './CancellationSheet';
import { buildSingleSiteBatch } from './siteBatch';

type SheetName = 'assign' | 'reopen' | 'cancel' | 'restore' | 'delete';

/** Returns the actions that manage `site`, and the `sheets` that they open, which the caller renders. */
export function useManagementActions(site: SiteDetail) {
  const navigation = useAppNavigation();
  const member = useMember();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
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
        onPress: () => setOpenSheet('restore'),
      },
    canEdit &&
      !site.isCancelled && {
        label: 'Cancel site',
        icon: 'prohibited',
        disabledReason,
        onPress: () => setOpenSheet('cancel'),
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
      {openSheet === 'cancel' && <CancellationSheet {...batchProps} endpointName="cancelSites" />}
      {openSheet === 'restore' && <CancellationSheet {...batchProps} endpointName="restoreSites" />}
      {openSheet === 'delete' && (
        <DeleteRecordSheet
          endpointName="deleteSite"
          record={{ id: site.id, name: site.storeId }}
          message={`${site.name} and its comments will be removed from the project. This cannot be undone.`}
          onClose={closeSheet}
          onDeleted={leaveSite}
        />
      )}
      {openSheet === 'reopen' && <ReopenRecceSheet site={site} onClose={closeSheet} />}
    </>
  );
  return { assignAction, editAction, menuActions, sheets };
}
