import { Pressable, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { CheckboxMark } from '@/components/common/ChoiceRows';
import { joinClassNames } from '@/components/common/classNames';
import { IconTile } from '@/components/common/IconTile';
import { getSpaceKeyProps } from '@/components/common/keyboardActivation';
import { PhotoImage } from '@/components/common/PhotoImage';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { getSubjectName } from '@/components/pages/approvals/approvalText';
import { getFlagBadgeLabel } from '@/components/pages/approvals/evidence/flagText';
import type { Approval } from '@/domain/api/approvals';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { formatRelativeTime } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

const COVER_SIZE = 52;
const ROW_CLASS_NAME = 'flex-row items-center gap-3 px-4 py-3.5 active:bg-tint web:-outline-offset-2';

function RowContent({ approval }: { approval: Approval }) {
  const { id, coverFileUrl, targetType, status, amount, currency, submittedAt, decidedAt } = approval;
  const submitterName = approval.restriction === 'own_submission' ? 'You' : approval.submittedByName;
  const flagLabel = getFlagBadgeLabel(approval);

  return (
    <>
      {coverFileUrl ? (
        <PhotoImage photo={{ fileUrl: coverFileUrl }} className="h-[52px] w-[52px] border border-divider" />
      ) : (
        <IconTile icon={targetType === 'cost' ? 'money' : 'design'} size={COVER_SIZE} />
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {getSubjectName(approval)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(TARGET_TYPE_LABELS[targetType], submitterName, formatRelativeTime(decidedAt ?? submittedAt))}
        </Text>
      </View>
      <View className="items-end gap-1">
        {amount !== null && <Text variant="label">{formatMoney(amount, currency)}</Text>}
        {flagLabel !== null && <Badge label={flagLabel} tone="amber" />}
        {status === 'pending' ? <QueuedBadge targetId={id} /> : <StatusBadge status={status} />}
      </View>
    </>
  );
}

type ApprovalRowProps = { approval: Approval; isCurrent?: boolean; onPress: () => void; onLongPress?: () => void };

export function ApprovalRow({ approval, isCurrent = false, onPress, onLongPress }: ApprovalRowProps) {
  return (
    <Pressable
      role="button"
      aria-current={isCurrent}
      onPress={onPress}
      onLongPress={onLongPress}
      className={joinClassNames(ROW_CLASS_NAME, isCurrent ? 'bg-tint' : 'hover:bg-subtle')}
    >
      <RowContent approval={approval} />
    </Pressable>
  );
}

type SelectableApprovalRowProps = { approval: Approval; isChecked: boolean; isDisabled: boolean; onToggle: () => void };

export function SelectableApprovalRow({ approval, isChecked, isDisabled, onToggle }: SelectableApprovalRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onToggle}
      {...(isDisabled ? {} : getSpaceKeyProps(onToggle))}
      className={joinClassNames(ROW_CLASS_NAME, isChecked && 'bg-tint', isDisabled && 'opacity-50')}
    >
      <CheckboxMark isChecked={isChecked} />
      <RowContent approval={approval} />
    </Pressable>
  );
}
