import { type Budget, getSpentPercent, hasCrossedWarningThreshold } from '@/domain/cap';
import type { Transaction } from '@/server/database/transaction';
import { notifyMembers } from '@/server/features/notifications/notify';

/** Notifies the holders of budget.edit when spending has gone from below 90% of the cap to 90% or more. */
export async function notifyIfThresholdCrossed(
  transaction: Transaction,
  previousBudget: Budget,
  project: Budget & { id: string; name: string },
): Promise<void> {
  if (!hasCrossedWarningThreshold(previousBudget, project)) return;
  await notifyMembers(
    transaction,
    { right: 'budget.edit' },
    {
      kind: 'cap_warning',
      title: `${project.name} has reached ${getSpentPercent(project)}% of its cap`,
      // The body has no amount, because digit grouping depends on the reader's device.
      body: 'A cost that would exceed the cap will be refused. Review the costs, or raise the cap.',
      subjectPath: `/projects/${project.id}/costs`,
      projectId: project.id,
    },
  );
}
