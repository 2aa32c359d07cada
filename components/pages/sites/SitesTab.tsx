import { useIsWide } from '@/components/common/useIsWide';

import { SiteCardList } from './list/SiteCardList';
import { SiteTable } from './list/SiteTable';
import type { SitesTabProps } from './list/useSitesTab';

/** Fills its parent, which must be inside a fixed `Screen`. */
export function SitesTab(props: SitesTabProps) {
  return useIsWide() ? <SiteTable {...props} /> : <SiteCardList {...props} />;
}
