import Big from 'big.js';

import { createFieldError } from './errors';
import { formatPlainAmount } from './money';

const WARNING_FRACTION = '0.9';

export type Budget = { costCap: string; committedCost: string; currency: string };

export function assertWithinCap(budget: Budget, amount: string): void {
  const excess = Big(budget.committedCost).plus(amount).minus(budget.costCap);
  if (excess.gt(0)) {
    throw createFieldError(
      'amount',
      `Exceeds project cap by ${formatPlainAmount(excess, budget.currency)}`,
      'cap_exceeded',
    );
  }
}

export function assertCapCoversCommitted(budget: Budget): void {
  const committedCost = Big(budget.committedCost);
  if (committedCost.gt(budget.costCap)) {
    const message = `The cap cannot be lower than the ${formatPlainAmount(committedCost, budget.currency)} already spent`;
    throw createFieldError('costCap', message, 'cap_below_committed');
  }
}

export function isNearCap(budget: Budget): boolean {
  return Big(budget.committedCost).gte(Big(budget.costCap).times(WARNING_FRACTION));
}

export function hasCrossedWarningThreshold(previous: Budget, current: Budget): boolean {
  return !isNearCap(previous) && isNearCap(current);
}
