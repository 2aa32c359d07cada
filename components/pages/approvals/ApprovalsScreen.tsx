import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useIsWide } from '@/components/common/useIsWide';
import { Screen } from '@/components/layout/Screen';
import { useMember } from '@/services/session/hooks';

import { ApprovalInbox } from './ApprovalInbox';
import { useApprovalParams } from './useApprovalParams';

const STATUS_TABS = [
  { value: 'pending', label: 'Pending' },
  { value: 'decided', label: 'Decided' },
] as const;

export function ApprovalsScreen() {
  const isWide = useIsWide();
  const { orgName } = useMember();
  const { filter, changeFilter } = useApprovalParams();
  const isPending = (filter.status ?? 'pending') === 'pending';
  const statusTabs = (
    <SegmentedTabs
      accessibilityLabel="Approval status"
      tabs={STATUS_TABS}
      value={isPending ? 'pending' : 'decided'}
      onChange={(status) => changeFilter({ status })}
    />
  );

  return (
    <Screen isFixed title="Approvals" subtitle={orgName} breadcrumbs={[]} headerAccessory={statusTabs}>
      {!isWide && statusTabs}
      <ApprovalInbox fixedFilter={{ isReviewer: 'true' }} />
    </Screen>
  );
}
