import { useAppNavigation } from '@/components/layout/navigation';
import type { Breadcrumb } from '@/components/layout/WideHeader';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { SiteDetail } from '@/domain/api/sites';

import { getSiteProject } from './getSiteProject';

/** The links from one of a site's forms to its project and to the site. */
export function useSiteBreadcrumbs(site: SiteDetail): Breadcrumb[] {
  const navigation = useAppNavigation();
  return [
    useProjectBreadcrumb(getSiteProject(site)),
    { label: site.storeId, onPress: () => navigation.popTo('Site', { siteId: site.id }) },
  ];
}
