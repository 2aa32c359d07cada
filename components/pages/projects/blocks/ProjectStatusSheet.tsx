import Big from 'big.js';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useSheetResult } from '@/components/common/useSheetResult';
import type { Project } from '@/domain/api/projects';
import { useCostSummary } from '@/services/api/costs';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { formatMoney } from '@/utils/formatMoney';
import { formatQuantity } from '@/utils/formatNumber';

export const STATUS_CHANGES = {
  activate: {
    status: 'active',
    icon: 'play',
    label: 'Activate project',
    question: 'Activate this project?',
    message: 'Visits and costs can start. It cannot go back to being a draft.',
    confirmLabel: 'Activate',
    sentMessage: 'Project activated',
  },
  close: {
    status: 'closed',
    icon: 'lock',
    label: 'Close project',
    question: 'Close this project?',
    message: 'It becomes read-only, and its approvals leave the inbox. You can reopen it later.',
    confirmLabel: 'Close project',
    sentMessage: 'Project closed',
  },
  reopen: {
    status: 'active',
    icon: 'unlock',
    label: 'Reopen project',
    question: 'Reopen this project?',
    message: 'Work can continue, and any approvals that were waiting return to the inbox.',
    confirmLabel: 'Reopen',
    sentMessage: 'Project reopened',
  },
} as const;

export type StatusChange = keyof typeof STATUS_CHANGES;

function PendingWorkNotice({ project }: { project: Project }) {
  const { siteCount, pendingApprovalCount } = project;
  const pendingAmount = useCostSummary({ id: project.id }).data?.pendingAmount ?? '0';
  const openRecceCount = siteCount - project.recceCounts.approved;
  const openDeploymentCount = siteCount - project.deployCounts.completed;
  const lines = [
    pendingApprovalCount > 0 && `${formatQuantity(pendingApprovalCount, 'approval')} waiting for a decision`,
    Big(pendingAmount).gt(0) && `${formatMoney(pendingAmount, project.currency)} in costs not yet approved`,
    openRecceCount > 0 && `${formatQuantity(openRecceCount, 'site')} without an approved recce`,
    openDeploymentCount > 0 && `${formatQuantity(openDeploymentCount, 'site')} without a completed deployment`,
  ].filter((line) => line !== false);

  if (lines.length === 0) return <Notice tone="green" title="Nothing is pending" />;
  return (
    <Notice tone="amber" title="Still pending">
      {lines.map((line) => (
        <Text key={line} tone="amber">
          {line}
        </Text>
      ))}
    </Notice>
  );
}

type ProjectStatusSheetProps = { project: Project; change: StatusChange; onClose: () => void };

export function ProjectStatusSheet({ project, change, onClose }: ProjectStatusSheetProps) {
  const { status, label, question, message, confirmLabel, sentMessage } = STATUS_CHANGES[change];
  const { submit } = useOutboxWrite('updateProject');
  const { errorMessage, showResult } = useSheetResult(onClose);

  async function changeStatus() {
    const details = { title: label, subtitle: project.name, targetIds: [project.id] };
    const result = await submit({ id: project.id, body: { status } }, details);
    showResult(result, sentMessage);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={question}
      message={message}
      confirmLabel={confirmLabel}
      onConfirm={changeStatus}
      errorMessage={errorMessage}
    >
      {change === 'close' && <PendingWorkNotice project={project} />}
    </ConfirmSheet>
  );
}
