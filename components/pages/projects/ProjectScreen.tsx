import { useState } from 'react';

import { type Action, Button } from '@/components/common/Button';
import { useLayoutSize } from '@/components/common/layoutSize';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { StatusBadge } from '@/components/common/StatusBadge';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { ApprovalInbox } from '@/components/pages/approvals/ApprovalInbox';
import { CostsView } from '@/components/pages/costs/CostsView';
import { useAddCostAction } from '@/components/pages/costs/useAddCostAction';
import { MapTab } from '@/components/pages/map/MapTab';
import { SitesTab } from '@/components/pages/sites/SitesTab';
import type { Project } from '@/domain/api/projects';
import { useHasRight } from '@/services/session/hooks';
import { formatDateRange } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { ProjectStatusBanner } from './blocks/ProjectStatusBanner';
import { ProjectStatusSheet, STATUS_CHANGES, type StatusChange } from './blocks/ProjectStatusSheet';
import { SummaryCards } from './blocks/SummaryCards';
import { getClosedReason } from './disabledReasons';
import { OverviewTab } from './tabs/OverviewTab';
import { useChangeCap } from './useChangeCap';
import { type DashboardParams, useDashboard } from './useDashboard';
import { useSiteCreationActions } from './useSiteCreationActions';

/** In a narrower window the header's buttons move into its menu, which leaves the title its width. */
const MIN_HEADER_BUTTONS_WINDOW_WIDTH = 1080;

const STATUS_CHANGES_BY_STATUS = { draft: ['activate', 'close'], active: ['close'], closed: ['reopen'] } as const;

export function ProjectScreen({ project, params }: { project: Project; params: DashboardParams }) {
  const navigation = useAppNavigation();
  const hasRoomForButtons = useLayoutSize().width >= MIN_HEADER_BUTTONS_WINDOW_WIDTH;
  const hasSiteButtons = hasRoomForButtons && project.status !== 'closed';
  const canEdit = useHasRight('project.edit');
  const dashboard = useDashboard(project, params);
  const { importAction, addAction } = useSiteCreationActions(project);
  const addCostAction = useAddCostAction(project);
  const changeCap = useChangeCap(project);
  const [statusChange, setStatusChange] = useState<StatusChange>();
  const { activeTab, openList } = dashboard;

  const reportsAction: Action = { label: 'Reports', icon: 'download', onPress: dashboard.openReports };
  const editAction: Action = {
    label: 'Edit project',
    icon: 'edit',
    disabledReason: getClosedReason(project),
    onPress: () => navigation.navigate('ProjectEdit', { projectId: project.id }),
  };
  const statusActions = (canEdit ? STATUS_CHANGES_BY_STATUS[project.status] : []).map((change): Action => {
    const { label, icon } = STATUS_CHANGES[change];
    return { label, icon, onPress: () => setStatusChange(change) };
  });

  return (
    <Screen
      isFixed
      title={project.name}
      subtitle={project.client}
      breadcrumbs={[{ label: joinDetails(project.client, formatDateRange(project.startDate, project.endDate)) }]}
      badge={<StatusBadge status={project.status} />}
      primaryAction={hasSiteButtons && addAction}
      actions={hasRoomForButtons ? [reportsAction, hasSiteButtons && importAction] : []}
      menuActions={[
        !hasRoomForButtons && reportsAction,
        ...(hasSiteButtons ? [] : [importAction, addAction]),
        addCostAction,
        canEdit && editAction,
        changeCap.action,
        ...statusActions,
      ]}
    >
      <ProjectStatusBanner project={project} action={statusActions[0]} />
      {dashboard.isSummaryPinned && (
        <SummaryCards project={project} onOpenList={openList} onOpenCosts={dashboard.openCosts} />
      )}
      <SegmentedTabs
        accessibilityLabel="Project sections"
        tabs={dashboard.tabs}
        value={activeTab}
        onChange={dashboard.selectTab}
      />

      {activeTab === 'overview' && <OverviewTab project={project} dashboard={dashboard} />}
      {activeTab === 'sites' && <SitesTab project={project} filter={dashboard.siteFilter} onFilterChange={openList} />}
      {activeTab === 'map' && (
        <MapTab project={project} params={params} onParamsChange={navigation.setParams} onOpenList={openList} />
      )}
      {activeTab === 'approvals' && (
        <ApprovalInbox fixedFilter={{ projectId: project.id }} isProjectClosed={project.status === 'closed'} />
      )}
      {activeTab === 'costs' && (
        <CostsView
          project={project}
          filter={dashboard.costFilter}
          onFilterChange={navigation.setParams}
          addButton={addCostAction && <Button {...addCostAction} variant="secondary" />}
        />
      )}

      {changeCap.sheet}
      {statusChange && (
        <ProjectStatusSheet project={project} change={statusChange} onClose={() => setStatusChange(undefined)} />
      )}
    </Screen>
  );
}
