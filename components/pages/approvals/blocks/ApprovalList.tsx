import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ItemList } from '@/components/common/ItemList';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useIsWide } from '@/components/common/useIsWide';
import { getEmptyState } from '@/components/pages/approvals/emptyStates';
import type { ApprovalQueue } from '@/components/pages/approvals/useApprovalQueue';
import { useApprovalSelection, type ApprovalSelection } from '@/components/pages/approvals/useApprovalSelection';
import type { Approval } from '@/domain/api/approvals';
import { formatCount } from '@/utils/formatNumber';

import { ApprovalRow, SelectableApprovalRow } from './ApprovalRow';
import { ApproveSelected } from './ApproveSelected';

function ListToolbar({ summary, selection }: { summary: string; selection: ApprovalSelection }) {
  const { isActive, selectableApprovals, selectedApprovals, selectApprovals, stopSelecting } = selection;
  return (
    <View className="flex-row items-center gap-4 border-divider wide:border-b wide:px-4 wide:py-3">
      <Text color={isActive ? 'ink' : 'muted'} className="flex-1">
        {isActive ? `${formatCount(selectedApprovals.length)} selected` : summary}
      </Text>
      {isActive && (
        <TextLink
          label="All unflagged"
          accessibilityLabel="Select all unflagged"
          onPress={() => selectApprovals(selectableApprovals)}
        />
      )}
      {isActive && <TextLink label="Cancel" accessibilityLabel="Cancel selecting" onPress={stopSelecting} />}
      {!isActive && selectableApprovals.length > 0 && (
        <TextLink label="Select" icon="selectAll" onPress={() => selectApprovals([])} />
      )}
    </View>
  );
}

/** Returns the ref of a list that keeps the row at `index` in view. */
function useScrollToRow(index: number) {
  const listRef = useRef<FlashListRef<Approval>>(null);
  useEffect(() => {
    const list = listRef.current;
    const row = list?.getLayout(index);
    if (!list || !row) return;
    const scrollOffset = list.getAbsoluteLastScrollOffset();
    const bottomAlignedOffset = row.y + row.height - list.getWindowSize().height;
    if (scrollOffset > row.y) list.scrollToOffset({ offset: row.y, animated: false });
    else if (scrollOffset < bottomAlignedOffset) list.scrollToOffset({ offset: bottomAlignedOffset, animated: false });
  }, [index]);
  return listRef;
}

type ApprovalListProps = {
  queue: ApprovalQueue;
  isPending: boolean;
  isProjectClosed?: boolean;
  /** The approval that is open in the other pane. */
  currentId?: string;
  onOpen: (approvalId: string) => void;
  onClearFilters?: () => void;
};

/** Cards on a phone, and the rows of a flush card in the wide layout. */
export function ApprovalList({
  queue,
  isPending,
  isProjectClosed,
  currentId,
  onOpen,
  onClearFilters,
}: ApprovalListProps) {
  const isWide = useIsWide();
  const selection = useApprovalSelection(queue);
  const listRef = useScrollToRow(queue.approvals.findIndex(({ id }) => id === currentId));
  const summary = `${formatCount(queue.totalCount)} ${isPending ? 'waiting, oldest first' : 'decided, latest first'}`;

  function renderRow(approval: Approval) {
    const isSelectable = selection.isSelectable(approval);
    const toggleApproval = () => selection.toggleApproval(approval);
    return selection.isActive ? (
      <SelectableApprovalRow
        approval={approval}
        isChecked={selection.selectedApprovals.includes(approval)}
        isDisabled={!isSelectable}
        onToggle={toggleApproval}
      />
    ) : (
      <ApprovalRow
        approval={approval}
        isCurrent={approval.id === currentId}
        onPress={() => onOpen(approval.id)}
        onLongPress={isSelectable ? toggleApproval : undefined}
      />
    );
  }

  return (
    <>
      {queue.approvals.length > 0 && <ListToolbar summary={summary} selection={selection} />}
      <ItemList
        ref={listRef}
        variant={isWide ? 'rows' : 'cards'}
        result={queue.list}
        getKey={(approval) => approval.id}
        renderItem={(approval) => (isWide ? renderRow(approval) : <Card isFlush>{renderRow(approval)}</Card>)}
        skeleton={
          isWide ? undefined : (
            <Card isFlush>
              <RowsSkeleton />
            </Card>
          )
        }
        empty={getEmptyState({ isPending, isProjectClosed })}
        onClearFilters={onClearFilters}
      />
      <ApproveSelected queue={queue} selection={selection} />
    </>
  );
}
