import Big from 'big.js';

import { createFieldError, DomainError } from './errors';
import { formatPlainAmount } from './money';
import { canSeeBudget, hasRight, type RightHolder } from './rights';

const WARNING_FRACTION = '0.9';

export type Budget = { costCap: string; committedCost: string; currency: string };

/** Returns null for a project that was sent without its budget figures. */
export function getBudget(project: {
  costCap: string | null;
  committedCost: string | null;
  currency: string;
}): Budget | null {
  const { costCap, committedCost, currency } = project;
  return costCap === null || committedCost === null ? null : { costCap, committedCost, currency };
}

export function assertCanSeeBudget(holder: RightHolder): void {
  if (!canSeeBudget(holder)) throw new DomainError('forbidden', 'Your role does not allow you to see budget figures.');
}

/** Without a budget right, a member still sees the costs that they or their vendor's members submit. */
export function canSeeCosts(member: RightHolder & { vendorId: string | null }): boolean {
  return canSeeBudget(member) || hasRight(member, 'cost.add') || member.vendorId !== null;
}

export function getRemainingAmount(budget: Budget): string {
  return Big(budget.costCap).minus(budget.committedCost).toFixed();
}

/** Rounds down, so that 90 and 100 appear only once they are reached. */
export function getSpentPercent(budget: Budget): number {
  return Big(budget.committedCost).times(100).div(budget.costCap).round(0, Big.roundDown).toNumber();
}

/** Returns null when `amount` fits under the cap. */
export function getCapRefusal(budget: Budget, amount: string): string | null {
  const excess = Big(amount).minus(getRemainingAmount(budget));
  return excess.gt(0) ? `Exceeds project cap by ${formatPlainAmount(excess, budget.currency)}` : null;
}

export function assertWithinCap(budget: Budget, amount: string): void {
  const refusal = getCapRefusal(budget, amount);
  if (refusal) throw createFieldError('amount', refusal, 'cap_exceeded');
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
