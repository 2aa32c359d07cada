import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { getInactiveReason } from '@/components/pages/projects/disabledReasons';
import { useChangeCap } from '@/components/pages/projects/useChangeCap';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';

import { CostsView, type CostsViewProps } from './CostsView';
import { useAddCostAction } from './useAddCostAction';

export function CostsScreen(props: CostsViewProps) {
  const { project } = props;
  const breadcrumb = useProjectBreadcrumb(project);
  const addCostAction = useAddCostAction(project);
  const changeCap = useChangeCap(project);
  const inactiveReason = getInactiveReason(project);

  return (
    <Screen
      isFixed
      title="Costs"
      subtitle={project.name}
      breadcrumbs={[breadcrumb]}
      primaryAction={!inactiveReason && addCostAction}
      actions={inactiveReason ? [] : [changeCap.action]}
      menuActions={inactiveReason ? [addCostAction, changeCap.action] : []}
    >
      {inactiveReason && <Notice tone="grey" icon="lock" message={inactiveReason} />}
      <CostsView {...props} />
      {changeCap.sheet}
    </Screen>
  );
}
