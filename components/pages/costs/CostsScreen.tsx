import { Screen } from '@/components/layout/Screen';
import { useChangeCap } from '@/components/pages/projects/useChangeCap';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';

import { CostsView, type CostsViewProps } from './CostsView';
import { useAddCostAction } from './useAddCostAction';

export function CostsScreen(props: CostsViewProps) {
  const { project } = props;
  const breadcrumb = useProjectBreadcrumb(project);
  const addCostAction = useAddCostAction(project);
  const changeCap = useChangeCap(project);

  return (
    <Screen
      isFixed
      title="Costs"
      subtitle={project.name}
      breadcrumbs={[breadcrumb]}
      primaryAction={addCostAction}
      actions={[changeCap.action]}
    >
      <CostsView {...props} />
      {changeCap.sheet}
    </Screen>
  );
}
