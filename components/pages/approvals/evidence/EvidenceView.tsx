import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import type { Review } from '@/components/pages/approvals/useReview';
import { DesignPreview } from '@/components/pages/designs/DesignPreview';
import type { ApprovalDetail } from '@/domain/api/approvals';
import { isImageArtwork } from '@/domain/designs';

import { CostEvidence } from './CostEvidence';
import { DecisionNotice } from './DecisionNotice';
import { EarlierRejectionBlock } from './EarlierRejectionBlock';
import { EvidenceBlock } from './EvidenceBlock';
import { buildEvidenceSections } from './evidenceSections';
import { FlagNotices } from './FlagNotices';
import { PhotoSection } from './PhotoSection';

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

export function EvidenceView({ approval, review }: { approval: ApprovalDetail; review: Review }) {
  const { earlierRejection, siteLocation, design, cost, budget } = approval;
  return (
    <>
      <DecisionNotice approval={approval} />
      <FlagNotices approval={approval} review={review} />
      {earlierRejection && <EarlierRejectionBlock rejection={earlierRejection} siteLocation={siteLocation} />}
      {design && !isImageArtwork(design) && (
        <EvidenceBlock title="Artwork">
          <DesignPreview design={design} title={design.fileName} />
        </EvidenceBlock>
      )}
      {buildEvidenceSections(approval, approval).map((section) => (
        <PhotoSection key={section.key} section={section} />
      ))}
      {cost && <CostEvidence cost={cost} budget={budget} />}
    </>
  );
}
