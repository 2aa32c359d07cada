import { View } from 'react-native';

import { LabelledValue } from '@/components/common/LabelledValue';
import { Skeleton } from '@/components/common/Skeleton';
import type { Review } from '@/components/pages/approvals/useReview';
import { DesignPreview } from '@/components/pages/designs/DesignPreview';
import type { ApprovalDetail } from '@/domain/api/approvals';
import type { Submission } from '@/domain/api/visits';
import { isImageArtwork } from '@/domain/designs';
import { formatDateTime } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatNumber';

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

export function EvidenceView({ approval, review }: { approval: ApprovalDetail; review: Review }) {
  const { earlierRejection, siteLocation, design, cost, budget } = approval;
  const visit = design ? null : (approval.deployment ?? approval.recce);
  return (
    <>
      <DecisionNotice approval={approval} />
      {visit && <FlagNotices approval={approval} visit={visit} review={review} />}
      {earlierRejection && <EarlierRejectionBlock rejection={earlierRejection} siteLocation={siteLocation} />}
      {design && !isImageArtwork(design) && (
        <EvidenceBlock title="Artwork">
          <DesignPreview design={design} title={design.fileName} />
        </EvidenceBlock>
      )}
      {cost && <CostEvidence cost={cost} budget={budget} projectName={approval.projectName} />}
      <View className="gap-3 wide:flex-row wide:flex-wrap wide:gap-x-6 wide:gap-y-4">
        {buildEvidenceSections(approval, approval).map((section) => (
          <PhotoSection key={section.key} section={section} />
        ))}
      </View>
      {visit && <CheckInSummary visit={visit} />}
    </>
  );
}
