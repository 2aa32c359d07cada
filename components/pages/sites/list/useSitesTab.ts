import type { ItemSource } from '@/components/common/ItemList';
import { useAppNavigation } from '@/components/layout/navigation';
import { useSiteCreationActions } from '@/components/pages/projects/useSiteCreationActions';
import type { Project } from '@/domain/api/projects';
import type { Site, SiteListFilter } from '@/domain/api/sites';
import { useSiteList } from '@/services/api/sites';
import { useHasRight } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';

import { useSiteSelection } from './useSiteSelection';

export type SitesTabProps = {
  project: Project;
  filter: SiteListFilter;
  /** Receives the complete filter. */
  onFilterChange: (filter: SiteListFilter) => void;
};

/** The state and the actions that the card list and the table share. */
export function useSitesTab({ project, filter: listFilter, onFilterChange }: SitesTabProps) {
  const { sort, direction, ...filter } = listFilter;
  const navigation = useAppNavigation();
  const { addAction } = useSiteCreationActions(project);
  const canChangeSites = useHasRight('site.assign', 'site.create');
  const result = useSiteList({ id: project.id, query: listFilter }, { keepsPreviousData: true });
  const totalCount = result.firstPage?.totalCount;
  const selection = useSiteSelection(filter, result.data ?? [], totalCount ?? 0);

  const source: ItemSource<Site> = {
    result,
    resetKey: JSON.stringify(listFilter),
    getKey: (site) => site.id,
    onClearFilters: Object.values(filter).some(Boolean) ? () => onFilterChange({ sort, direction }) : undefined,
    empty: {
      icon: 'store',
      title: 'No sites yet',
      message: addAction
        ? 'Add stores one at a time, or import the client’s list.'
        : 'Sites appear here once they are added.',
      action: addAction && { ...addAction, label: 'Add the first site' },
    },
  };

  // An empty list and the search field have their own buttons for this.
  const hasChipFilter = Object.values({ ...filter, search: undefined }).some(Boolean);
  const clearAction = source.onClearFilters &&
    hasChipFilter &&
    totalCount !== 0 && { label: 'Clear filters', onPress: source.onClearFilters };

  return {
    project,
    filter: listFilter,
    source,
    selection,
    isSelecting: selection.selectedCount > 0,
    canSelect: canChangeSites && project.status !== 'closed',
    countLabel: totalCount === undefined ? '' : formatQuantity(totalCount, 'site'),
    addAction,
    clearAction,
    changeFilter: (changes: SiteListFilter) => onFilterChange({ ...listFilter, ...changes }),
    openSite: (site: Site) => navigation.navigate('Site', { siteId: site.id }),
    openScanner: () => navigation.navigate('Scan', { projectId: project.id }),
  };
}

export type SitesTabState = ReturnType<typeof useSitesTab>;
