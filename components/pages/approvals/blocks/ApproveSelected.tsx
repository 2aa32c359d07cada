import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { showWriteToast } from '@/components/common/toasts';
import { getSubjectName, getSubjectReference } from '@/components/pages/approvals/approvalText';
import type { ApprovalQueue } from '@/components/pages/approvals/useApprovalQueue';
import type { ApprovalSelection } from '@/components/pages/approvals/useApprovalSelection';
import type { Approval, SelectionResult } from '@/domain/api/approvals';
import { TARGET_TYPE_LABELS, targetTypeSchema } from '@/domain/statuses';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

type RefusalReport = SelectionResult & { approvals: Approval[] };

/** For example "3 recces, 1 cost". */
function summariseTypes(approvals: Approval[]): string {
  return targetTypeSchema.options
    .flatMap((targetType) => {
      const count = approvals.filter((approval) => approval.targetType === targetType).length;
      return count > 0 ? [formatQuantity(count, TARGET_TYPE_LABELS[targetType].toLowerCase())] : [];
    })
    .join(', ');
}

function RefusalSheet({ report, onClose }: { report: RefusalReport; onClose: () => void }) {
  const { approvals, approvedCount, refusals } = report;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${formatQuantity(refusals.length, 'item')} could not be approved`}
      subtitle={`${approvedCount} of ${approvals.length} approved`}
      footer={<Button label="Done" onPress={onClose} className="grow" />}
    >
      {approvals.map((approval) => {
        const refusal = refusals.find(({ approvalId }) => approvalId === approval.id);
        const title = joinDetails(approval.storeId, getSubjectName(approval));
        return refusal && <Notice key={approval.id} tone="amber" title={title} message={refusal.message} />;
      })}
    </Sheet>
  );
}

export function ApproveSelected({ queue, selection }: { queue: ApprovalQueue; selection: ApprovalSelection }) {
  const { submit } = useOutboxWrite('approveSelected');
  // A copy of the selection, so that a refresh of the list does not change what the user is confirming.
  const [approvals, setApprovals] = useState<Approval[]>([]);
  const [report, setReport] = useState<RefusalReport>();

  async function submitApprovals() {
    const approvalIds = approvals.map(({ id }) => id);
    const result = await submit(
      { body: { approvalIds } },
      {
        title: `Approve ${formatQuantity(approvals.length, 'item')}`,
        subtitle: summariseTypes(approvals),
        targetIds: approvalIds,
        formValues: Object.fromEntries(approvals.map((approval) => [approval.id, getSubjectReference(approval)])),
      },
    );
    if (result.status === 'sent' && result.response.refusals.length > 0) {
      setReport({ ...result.response, approvals });
      return;
    }
    if (result.status === 'sent') queue.markDecided(approvalIds);
    showWriteToast(result, `${formatQuantity(approvals.length, 'item')} approved`);
  }

  async function approveSelected() {
    await submitApprovals();
    setApprovals([]);
    selection.stopSelecting();
  }

  return (
    <>
      {selection.isActive && (
        <View className="-mx-4 -mt-3 border-t border-divider bg-card px-4 py-3 wide:mx-0 wide:mt-0">
          <Button
            label="Approve selected"
            isDisabled={selection.selectedApprovals.length === 0}
            onPress={() => setApprovals(selection.selectedApprovals)}
          />
        </View>
      )}
      <ConfirmSheet
        isOpen={approvals.length > 0}
        onClose={() => setApprovals([])}
        title={`Approve ${formatQuantity(approvals.length, 'item')}?`}
        message={`${summariseTypes(approvals)}. The submitters are notified.`}
        confirmLabel="Approve all"
        onConfirm={approveSelected}
      />
      {report && approvals.length === 0 && <RefusalSheet report={report} onClose={() => setReport(undefined)} />}
    </>
  );
}
