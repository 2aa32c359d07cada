import { useLayoutSize } from '@/components/common/layoutSize';
import type { SegmentedTab } from '@/components/common/SegmentedTabs';
import { useIsWide } from '@/components/common/useIsWide';
import { useAppNavigation } from '@/components/layout/navigation';
import { type CostFilterParams, parseCostFilter } from '@/components/pages/costs/costFilterParams';
import type { MapParams } from '@/components/pages/map/MapTab';
import type { Project } from '@/domain/api/projects';
import { siteFilterSchema, type SiteListFilter, siteListFilterSchema } from '@/domain/api/sites';
import { canSeeCosts } from '@/domain/cap';
import { useMember } from '@/services/session/hooks';

import { useHasRoomForColumns } from './useHasRoomForColumns';

/** In a lower window the summary cards move into the Overview tab, which leaves the sites table its height. */
const MIN_PINNED_SUMMARY_WINDOW_HEIGHT = 820;

type DashboardTab = 'overview' | 'sites' | 'map' | 'approvals' | 'costs';

export type DashboardParams = { projectId: string; tab?: DashboardTab } & SiteListFilter & CostFilterParams & MapParams;

/** Ignores an invalid filter. `search` stays untrimmed, because the search field displays it during typing. */
function parseSiteFilter({ search, ...params }: DashboardParams): SiteListFilter {
  const filter = siteListFilterSchema.safeParse(params).data ?? {};
  return search ? { ...filter, search } : filter;
}

/** The dashboard's tabs and filters, which are kept in the route's params and so in the URL. */
export function useDashboard(project: Project, params: DashboardParams) {
  const navigation = useAppNavigation();
  const member = useMember();
  const hasCostsTab = useIsWide() && canSeeCosts(member);
  const windowHeight = useLayoutSize().height;
  const isSummaryPinned =
    useHasRoomForColumns() && windowHeight >= MIN_PINNED_SUMMARY_WINDOW_HEIGHT && project.siteCount > 0;
  const projectId = project.id;

  const tabs: SegmentedTab<DashboardTab>[] = [
    { value: 'overview', label: 'Overview' },
    { value: 'sites', label: 'Sites' },
    { value: 'map', label: 'Map' },
    {
      value: 'approvals',
      label: 'Approvals',
      badgeCount: project.status === 'closed' ? 0 : project.pendingApprovalCount,
    },
  ];
  if (hasCostsTab) tabs.push({ value: 'costs', label: 'Costs' });
  const defaultTab = isSummaryPinned ? 'sites' : 'overview';
  const activeTab = tabs.find((tab) => tab.value === params.tab)?.value ?? defaultTab;

  function selectTab(tab: DashboardTab) {
    navigation.setParams({ tab });
  }

  function openList(filter: SiteListFilter) {
    navigation.replaceParams({ projectId, tab: 'sites', ...filter });
  }

  function openCosts() {
    if (hasCostsTab) selectTab('costs');
    else navigation.navigate('Costs', { projectId });
  }

  function openReports() {
    const filter = activeTab === 'sites' ? siteFilterSchema.safeParse(params).data : undefined;
    navigation.navigate('Reports', { projectId, ...filter });
  }

  return {
    tabs,
    activeTab,
    isSummaryPinned,
    siteFilter: parseSiteFilter(params),
    costFilter: parseCostFilter(params),
    selectTab,
    openList,
    openCosts,
    openReports,
  };
}

export type Dashboard = ReturnType<typeof useDashboard>;
