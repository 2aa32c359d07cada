import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoveredScreenPause } from '@/components/common/CoveredScreenPause';
import { RECYCLING_PROPS } from '@/components/common/ItemList';
import { LabelledValue } from '@/components/common/LabelledValue';
import { Skeleton } from '@/components/common/Skeleton';
import { useRefreshControl } from '@/components/common/useRefreshControl';
import type { Review } from '@/components/pages/approvals/useReview';
import { DesignPreview } from '@/components/pages/designs/DesignPreview';
import type { ApprovalDetail } from '@/domain/api/approvals';
import type { Submission } from '@/domain/api/visits';
import { isImageArtwork } from '@/domain/designs';
import { splitIntoChunks } from '@/utils/chunks';
import { formatDateTime } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatNumber';

import { CostEvidence } from './CostEvidence';
import { DecisionNotice } from './DecisionNotice';
import { EarlierRejectionBlock } from './EarlierRejectionBlock';
import { EvidenceBlock } from './EvidenceBlock';
import { buildEvidenceSections, type EvidenceSection } from './evidenceSections';
import { FlagNotices } from './FlagNotices';
import { PhotoSection } from './PhotoSection';

// In the wide layout, two sections with one photo each share a row.
const SECTIONS_PER_ITEM = 2;

export function EvidenceSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3 rounded-card bg-card p-4 wide:p-6">
      <Skeleton className="h-6 w-3/5" />
      <Skeleton className="mb-4 h-4 w-2/5" />
      <View className="flex-row gap-2">
        <Skeleton className="aspect-[4/3] flex-1" />
        <Skeleton className="aspect-[4/3] flex-1" />
      </View>
    </View>
  );
}

function CheckInSummary({ visit: { checkInAt, distanceM, accuracyM } }: { visit: Submission }) {
  return (
    <EvidenceBlock title="Check-in" summary={formatDateTime(checkInAt)}>
      <View className="flex-row gap-4">
        <LabelledValue
          label="Distance from the site"
          value={distanceM === null ? 'No coordinates' : formatDistance(distanceM)}
          className="flex-1"
        />
        <LabelledValue
          label="GPS accuracy"
          value={accuracyM === null ? 'Not reported' : `± ${formatDistance(accuracyM)}`}
          className="flex-1"
        />
      </View>
    </EvidenceBlock>
  );
}

function renderSections({ item: sections }: { item: EvidenceSection[] }) {
  return (
    <View className="gap-3 px-4 pt-3 wide:flex-row wide:flex-wrap wide:gap-x-6 wide:gap-y-4 wide:px-6 wide:pt-4">
      {sections.map((section) => (
        <PhotoSection key={section.key} section={section} />
      ))}
    </View>
  );
}

type EvidenceViewProps = { approval: ApprovalDetail; review: Review; header: ReactNode };

/** Fills its parent and scrolls. It is virtualised, because one submission can show 1,000 photos. */
export function EvidenceView({ approval, review, header }: EvidenceViewProps) {
  const { earlierRejection, siteLocation, design, cost, budget } = approval;
  const visit = design ? null : (approval.deployment ?? approval.recce);
  const refreshControl = useRefreshControl(review.result);

  const listHeader = (
    <View className="gap-3 px-4 pt-4 wide:gap-4 wide:px-6 wide:pt-0">
      {header}
      <DecisionNotice approval={approval} />
      {visit && <FlagNotices approval={approval} visit={visit} review={review} />}
      {earlierRejection && <EarlierRejectionBlock rejection={earlierRejection} siteLocation={siteLocation} />}
      {design && !isImageArtwork(design) && (
        <EvidenceBlock title="Artwork">
          <DesignPreview design={design} title={design.fileName} />
        </EvidenceBlock>
      )}
      {cost && <CostEvidence cost={cost} budget={budget} projectName={approval.projectName} />}
    </View>
  );

  return (
    <CoveredScreenPause>
      <FlashList
        // Each approval starts at the top.
        key={approval.id}
        {...RECYCLING_PROPS}
        data={splitIntoChunks(buildEvidenceSections(approval, approval), SECTIONS_PER_ITEM)}
        renderItem={renderSections}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        tabIndex={0}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <View className="px-4 py-3 wide:px-6 wide:py-4">{visit && <CheckInSummary visit={visit} />}</View>
        }
      />
    </CoveredScreenPause>
  );
}
