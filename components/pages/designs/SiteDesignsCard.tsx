import { Fragment } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { Sheet } from '@/components/common/Sheet';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Design } from '@/domain/api/designs';
import type { SiteDetail } from '@/domain/api/sites';
import { getDesignRefusal, getLatestDesigns } from '@/domain/designs';
import { useQueuedWrites } from '@/services/outbox/hooks';
import { useHasRight } from '@/services/session/hooks';

import { DesignPreview } from './DesignPreview';
import { getDesignTargetLabel } from './designText';

function describeAwaitedStep(designs: readonly Design[]): string {
  if (designs.some((design) => design.status === 'pending')) return 'Deployment opens as soon as a design is approved.';
  if (designs.length > 0) return 'The design was rejected, so a new version is needed.';
  return 'This project needs an approved design first, and none has been uploaded.';
}

function DesignRow({ design, title }: { design: Design; title: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <DesignPreview design={design} title={title} hasZoomIcon={false} />
      </View>
      <View>
        <StatusBadge status={design.status} />
      </View>
    </View>
  );
}

function EarlierVersionsLink({ title, designs }: { title: string; designs: Design[] }) {
  const sheet = useDisclosure();
  return (
    <>
      <TextLink label="Earlier versions" accessibilityLabel={`Earlier versions of ${title}`} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Earlier versions" subtitle={title}>
        {designs.map((design) => (
          <View key={design.id} className="gap-2 pb-2">
            <DesignRow design={design} title={design.fileName} />
            {design.comment ? <Text color="muted">“{design.comment}”</Text> : null}
          </View>
        ))}
      </Sheet>
    </>
  );
}

function LatestDesign({ site, design, canUpload }: { site: SiteDetail; design: Design; canUpload: boolean }) {
  const navigation = useAppNavigation();
  const canReview = useHasRight('approve.design');
  const { elementId, approvalId, status, comment } = design;
  const title = getDesignTargetLabel(site.elements, elementId);
  const earlierDesigns = site.designs.filter((other) => other.elementId === elementId && other !== design);
  const hasLinks = earlierDesigns.length > 0 || (status === 'pending' ? canReview : canUpload);

  return (
    <View className="gap-3">
      <DesignRow design={design} title={title} />
      {status === 'rejected' && <Text color="danger">“{comment}”</Text>}
      {hasLinks && (
        <View className="flex-row flex-wrap items-center gap-4">
          {earlierDesigns.length > 0 && <EarlierVersionsLink title={title} designs={earlierDesigns} />}
          {status === 'pending' && canReview && (
            <TextLink
              label="Review"
              accessibilityLabel={`Review the design for ${title}`}
              onPress={() => navigation.navigate('Approval', { approvalId })}
            />
          )}
          {status !== 'pending' && canUpload && (
            <TextLink
              label="New version"
              accessibilityLabel={`New version of ${title}`}
              onPress={() =>
                navigation.navigate('DesignUpload', { siteId: site.id, elementId: elementId ?? undefined })
              }
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Renders nothing for a site that has no design, needs none and cannot be given one by the user. */
export function SiteDesignsCard({ site }: { site: SiteDetail }) {
  const navigation = useAppNavigation();
  const canUpload = useHasRight('design.submit') && site.project.status !== 'closed' && !getDesignRefusal(site);
  const queuedDesigns = useQueuedWrites('submitDesign').filter((item) => item.request.id === site.id);
  const isWaitingForDesign = site.recceStatus === 'approved' && site.deployStatus === 'blocked';
  const isEmpty = site.designs.length === 0 && queuedDesigns.length === 0;
  if (isEmpty && !canUpload && !isWaitingForDesign) return null;

  const uploadLink = (
    <TextLink
      label="Upload design"
      icon="add"
      onPress={() => navigation.navigate('DesignUpload', { siteId: site.id })}
    />
  );

  return (
    <Card title="Designs" accessory={canUpload && uploadLink}>
      {isWaitingForDesign && (
        <Notice
          tone="amber"
          icon="clock"
          title="Deployment is waiting for a design"
          message={describeAwaitedStep(site.designs)}
        />
      )}
      {isEmpty && !isWaitingForDesign && (
        <Text color="muted">No artwork yet. The installer sees a design once it is approved.</Text>
      )}
      {queuedDesigns.map(({ clientRef, request, uploads }) => (
        <ListRow
          key={clientRef}
          isFlush
          icon="design"
          title={getDesignTargetLabel(site.elements, request.body.elementId ?? null)}
          subtitle={uploads[0]?.file.name}
          trailing={<QueuedBadge targetId={clientRef} />}
        />
      ))}
      {getLatestDesigns(site.designs).map((design, index) => (
        <Fragment key={design.id}>
          {index > 0 && <Divider />}
          <LatestDesign site={site} design={design} canUpload={canUpload} />
        </Fragment>
      ))}
    </Card>
  );
}
