import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Approval } from '@/domain/api/approvals';
import { useApprovalList } from '@/services/api/approvals';

import { ApprovalRow } from './blocks/ApprovalRow';

const ROW_COUNT = 3;

export function ApprovalQueueCard({ projectId, onSeeAll }: { projectId: string; onSeeAll: () => void }) {
  const navigation = useAppNavigation();
  const result = useApprovalList({ query: { projectId, status: 'pending', limit: ROW_COUNT } });

  function renderRows(approvals: Approval[]) {
    if (approvals.length === 0) {
      return (
        <Text color="muted" className="px-4 pb-4">
          Nothing is waiting for a decision.
        </Text>
      );
    }
    return approvals.map((approval) => (
      <ApprovalRow
        key={approval.id}
        approval={approval}
        onPress={() =>
          navigation.navigate('Approval', { approvalId: approval.id, projectId, approvalStatus: 'pending' })
        }
      />
    ));
  }

  return (
    <Card
      isFlush
      title="Waiting for approval"
      accessory={<TextLink label="See all" accessibilityLabel="See all approvals" onPress={onSeeAll} />}
    >
      <QueryView isCompact result={result} skeleton={<RowsSkeleton count={ROW_COUNT} />}>
        {renderRows}
      </QueryView>
    </Card>
  );
}
