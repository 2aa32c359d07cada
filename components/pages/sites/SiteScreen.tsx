import { View } from 'react-native';

import { useIsWide } from '@/components/common/useIsWide';
import { DiscardGuard } from '@/components/layout/DiscardGuard';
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
import { type CommentDraft, useCommentDraft } from './useCommentDraft';
import { useManagementActions } from './useManagementActions';
import { useVisitAction } from './useVisitAction';

/** `outboxRef` is a failed comment to correct. */
export type SiteParams = { siteId: string; section?: SiteSection; outboxRef?: string };

type SiteViewProps = Omit<SiteParams, 'siteId'> & { site: SiteDetail; refresh: ScreenProps['refresh'] };

type LayoutProps = Omit<SiteViewProps, 'outboxRef'> &
  Omit<ReturnType<typeof useManagementActions>, 'sheets'> & {
    /** False for a queued new site, which has no timeline, costs or comments to read yet. */
    isOnServer: boolean;
    visitAction: ReturnType<typeof useVisitAction>;
    addCostAction: ReturnType<typeof useAddCostAction>;
    commentDraft: CommentDraft;
  };

function WideLayout(props: LayoutProps) {
  const { site, refresh, isOnServer, visitAction, addCostAction, assignAction, editAction, menuActions } = props;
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
            <CommentsCard site={site} draft={props.commentDraft} />
          </View>
        )}
      </View>
    </Screen>
  );
}

function PhoneOverview(props: LayoutProps) {
  const { site, refresh, isOnServer, visitAction, addCostAction, assignAction, editAction, menuActions } = props;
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
      {/* A comment that was started in the wide layout stays on the screen. */}
      {props.commentDraft.isDirty && <CommentsCard site={site} draft={props.commentDraft} />}
      <ElementsCard site={site} />
      {isOnServer && <SectionTiles site={site} />}
      <SiteDesignsCard site={site} />
      {isOnServer && <TimelineCard siteId={site.id} />}
    </Screen>
  );
}

function PhoneSection({ site, refresh, section, addCostAction, commentDraft }: LayoutProps) {
  const footer = section === 'costs' && addCostAction && <FooterButtons primary={addCostAction} />;

  return (
    <Screen isNarrow title={site.name} subtitle={site.storeId} refresh={refresh} footer={footer}>
      {section === 'photos' && <PhotosCard site={site} />}
      {section === 'costs' && <SiteCostsCard site={site} />}
      {section === 'comments' && <CommentsCard site={site} draft={commentDraft} />}
    </Screen>
  );
}

/** Holds the state that outlives a change of layout. */
function SiteView({ outboxRef, ...props }: SiteViewProps) {
  const { site, section } = props;
  const { sheets, ...managementActions } = useManagementActions(site);
  const commentDraft = useCommentDraft(site, outboxRef);
  const visitAction = useVisitAction(site);
  const addCostAction = useAddCostAction(getSiteProject(site), site.id);
  const isOnServer = !useIsQueuedSite(site.id);

  const PhoneLayout = section && section in SECTION_TITLES ? PhoneSection : PhoneOverview;
  const Layout = useIsWide() ? WideLayout : PhoneLayout;

  return (
    <>
      <Layout
        {...props}
        {...managementActions}
        isOnServer={isOnServer}
        visitAction={visitAction}
        addCostAction={addCostAction}
        commentDraft={commentDraft}
      />
      {sheets}
      <DiscardGuard isActive={commentDraft.isDirty && !commentDraft.isSubmitting} />
    </>
  );
}

export function SiteScreen({ siteId, ...params }: SiteParams) {
  return (
    <SiteLoader siteId={siteId} title="Site">
      {(site, result) => <SiteView {...params} site={site} refresh={result} />}
    </SiteLoader>
  );
}
