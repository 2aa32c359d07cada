import { View } from 'react-native';

import { useIsWide } from '@/components/common/useIsWide';
import { FooterButtons } from '@/components/layout/FooterButtons';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { SiteCostsCard } from '@/components/pages/costs/SiteCostsCard';
import { useAddCostAction } from '@/components/pages/costs/useAddCostAction';
import { SiteDesignsCard } from '@/components/pages/designs/SiteDesignsCard';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { SiteDetail } from '@/domain/api/sites';
import { useIsQueuedSite } from '@/services/sites/useSite';
import { joinDetails } from '@/utils/formatText';

import { CommentsCard } from './blocks/CommentsCard';
import { ElementsCard } from './blocks/ElementsCard';
import { PhotosCard } from './blocks/PhotosCard';
import { SECTION_TITLES, SectionTiles, type SiteSection } from './blocks/SectionTiles';
import { SiteNotices } from './blocks/SiteNotices';
import { SummaryCard } from './blocks/SummaryCard';
import { TimelineCard } from './blocks/TimelineCard';
import { getSiteProject } from './getSiteProject';
import { SiteLoader } from './SiteLoader';
import { useManagementActions } from './useManagementActions';
import { useVisitAction } from './useVisitAction';

/** `outboxRef` is a failed comment to correct. */
export type SiteParams = { siteId: string; section?: SiteSection; outboxRef?: string };

type LayoutProps = Omit<SiteParams, 'siteId'> & {
  site: SiteDetail;
  refresh: ScreenProps['refresh'];
  /** False for a queued new site, which has no timeline, costs or comments to read yet. */
  isOnServer: boolean;
};

function WideLayout({ site, refresh, isOnServer, outboxRef }: LayoutProps) {
  const visitAction = useVisitAction(site);
  const addCostAction = useAddCostAction(getSiteProject(site), site.id);
  const { assignAction, editAction, menuActions, sheets } = useManagementActions(site);
  const projectBreadcrumb = useProjectBreadcrumb(getSiteProject(site));
  const isProjectOpen = site.project.status !== 'closed';

  return (
    <Screen
      title={site.name}
      breadcrumbs={[projectBreadcrumb, { label: site.storeId }]}
      primaryAction={isProjectOpen && visitAction}
      actions={isProjectOpen ? [editAction, addCostAction] : []}
      menuActions={menuActions}
      refresh={refresh}
    >
      <View className="flex-row flex-wrap items-start gap-4">
        <View className="shrink grow-[3] basis-[420px] gap-4">
          <SiteNotices site={site} />
          <SummaryCard site={site} assignAction={assignAction} />
          <ElementsCard site={site} />
          <SiteDesignsCard site={site} />
          {(site.recce || site.outcomeVisit) && <PhotosCard site={site} />}
          {isOnServer && <SiteCostsCard site={site} />}
        </View>
        {isOnServer && (
          <View className="shrink grow basis-80 gap-4">
            <TimelineCard siteId={site.id} />
            <CommentsCard site={site} outboxRef={outboxRef} />
          </View>
        )}
      </View>
      {sheets}
    </Screen>
  );
}

function PhoneOverview({ site, refresh, isOnServer }: LayoutProps) {
  const visitAction = useVisitAction(site);
  const addCostAction = useAddCostAction(getSiteProject(site), site.id);
  const { assignAction, editAction, menuActions, sheets } = useManagementActions(site);
  const footer = (visitAction || addCostAction) && <FooterButtons primary={visitAction} secondary={addCostAction} />;

  return (
    <Screen
      isNarrow
      title={site.name}
      subtitle={joinDetails(site.storeId, site.project.name)}
      actions={[editAction]}
      menuActions={menuActions}
      refresh={refresh}
      footer={footer}
    >
      <SiteNotices site={site} />
      <SummaryCard site={site} assignAction={assignAction} />
      <ElementsCard site={site} />
      {isOnServer && <SectionTiles site={site} />}
      <SiteDesignsCard site={site} />
      {isOnServer && <TimelineCard siteId={site.id} />}
      {sheets}
    </Screen>
  );
}

function PhoneSection({ site, refresh, section, outboxRef }: LayoutProps) {
  const addCostAction = useAddCostAction(getSiteProject(site), site.id);
  const footer = section === 'costs' && addCostAction && <FooterButtons primary={addCostAction} />;

  return (
    <Screen isNarrow title={site.name} subtitle={site.storeId} refresh={refresh} footer={footer}>
      {section === 'photos' && <PhotosCard site={site} />}
      {section === 'costs' && <SiteCostsCard site={site} />}
      {section === 'comments' && <CommentsCard site={site} outboxRef={outboxRef} />}
    </Screen>
  );
}

export function SiteScreen({ siteId, section, outboxRef }: SiteParams) {
  const isWide = useIsWide();
  const isOnServer = !useIsQueuedSite(siteId);

  const PhoneLayout = section && section in SECTION_TITLES ? PhoneSection : PhoneOverview;
  const Layout = isWide ? WideLayout : PhoneLayout;

  return (
    <SiteLoader siteId={siteId} title="Site">
      {(site, result) => (
        <Layout site={site} refresh={result} isOnServer={isOnServer} section={section} outboxRef={outboxRef} />
      )}
    </SiteLoader>
  );
}
