import { canSeeBudget, RIGHT_LABELS, type RightHolder, RIGHTS } from '@/domain/rights';
import { formatNameList } from '@/domain/scopeDescriptions';

/** "Submit recces, Submit deployments" */
export function formatRights({ rights }: RightHolder, maxRightCount?: number): string {
  if (rights.length === RIGHTS.length) return 'Every right';
  if (rights.length === 0) return 'View and comment only';
  const labels = rights.map((right) => RIGHT_LABELS[right]);
  return formatNameList(labels, maxRightCount);
}

export function describeBudgetAccess(role: RightHolder): string {
  return canSeeBudget(role) ? 'Sees caps, rates and everyone’s costs' : 'Does not see budget figures';
}
