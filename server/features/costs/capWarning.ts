import { type Budget, getRemainingAmount, getSpentPercent, hasCrossedWarningThreshold } from '@/domain/cap';
import type { Transaction } from '@/server/database/transaction';
import { notifyMembers } from '@/server/features/notifications/notify';
import { formatMoney } from '@/utils/formatMoney';

/** Notifies the holders of budget.edit when spending has gone from below 90% of the cap to 90% or more. */
export async function notifyIfThresholdCrossed(
  transaction: Transaction,
  previousBudget: Budget,
  project: Budget & { id: string; name: string },
): Promise<void> {
  if (!hasCrossedWarningThreshold(previousBudget, project)) return;
  const spent = formatMoney(project.committedCost, project.currency);
  const cap = formatMoney(project.costCap, project.currency);
  const remaining = formatMoney(getRemainingAmount(project), project.currency);
  await notifyMembers(
    transaction,
    { right: 'budget.edit' },
    {
      kind: 'cap_warning',
      title: `${project.name} has reached ${getSpentPercent(project)}% of its cap`,
      body: `Spent ${spent} of ${cap}, which leaves ${remaining}.`,
      subjectPath: `/projects/${project.id}/costs`,
      projectId: project.id,
    },
  );
}
