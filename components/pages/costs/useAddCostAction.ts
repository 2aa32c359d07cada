import type { Action } from '@/components/common/Button';
import { useAppNavigation } from '@/components/layout/navigation';
import { getInactiveReason } from '@/components/pages/projects/disabledReasons';
import type { Project } from '@/domain/api/projects';
import { hasRight } from '@/domain/rights';
import { hasSiteRestriction } from '@/domain/scope';
import { useMember } from '@/services/session/hooks';

/** Without `siteId` the cost is the project's own, which only a member with no site restriction may add. */
export function useAddCostAction(project: Pick<Project, 'id' | 'status'>, siteId?: string): Action | false {
  const navigation = useAppNavigation();
  const member = useMember();
  if (!hasRight(member, 'cost.add') || (!siteId && hasSiteRestriction(member))) return false;
  return {
    label: 'Add cost',
    icon: 'add',
    disabledReason: getInactiveReason(project),
    onPress: () => navigation.navigate('CostCreate', { projectId: project.id, siteId }),
  };
}
