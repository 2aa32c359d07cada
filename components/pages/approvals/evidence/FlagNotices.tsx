import { CheckboxRow } from '@/components/common/ChoiceRows';
import { Notice } from '@/components/common/Notice';
import type { Review } from '@/components/pages/approvals/useReview';
import type { ApprovalDetail } from '@/domain/api/approvals';
import type { Submission } from '@/domain/api/visits';

import { explainFlag } from './flagText';

type FlagNoticesProps = { approval: ApprovalDetail; visit: Submission; review: Review };

export function FlagNotices({ approval, visit, review }: FlagNoticesProps) {
  return approval.flags.map((flag) => (
    <Notice key={flag} tone="amber" {...explainFlag(flag, approval, visit)}>
      {flag === 'distant_check_in' && review.canDecide && (
        <CheckboxRow
          label="Move the pin here"
          description="Approving then sets the site’s location to this check-in."
          isChecked={review.isPinMoveChecked}
          onChange={review.setPinMoveChecked}
          className="-mb-2"
        />
      )}
    </Notice>
  ));
}
