import { Pressable, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { CheckboxMark } from '@/components/common/ChoiceRows';
import { joinClassNames } from '@/components/common/classNames';
import { Icon } from '@/components/common/Icon';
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
import { useOutboxStatus } from '@/services/outbox/hooks';
import { formatRelativeTime } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

const COVER_SIZE = 52;
const ROW_CLASS_NAME = 'flex-row items-center gap-3 px-4 py-3.5 active:bg-tint web:-outline-offset-2';

/** Shows the flag until there is a decision, and then the decision, with the flag as an icon. */
function RowBadge({ approval }: { approval: Approval }) {
  const hasUnsentDecision = useOutboxStatus(approval.id) !== null;
  const isPending = approval.status === 'pending';
  const flagLabel = getFlagBadgeLabel(approval);

  if (isPending && !hasUnsentDecision) return flagLabel !== null && <Badge label={flagLabel} tone="amber" />;
  return (
    <>
      {flagLabel !== null && <Icon name="warning" size={16} tone="amber" />}
      {isPending ? <QueuedBadge targetId={approval.id} /> : <StatusBadge status={approval.status} />}
    </>
  );
}

function RowContent({ approval }: { approval: Approval }) {
  const { coverFileUrl, targetType, amount, currency, submittedAt, decidedAt } = approval;
  const submitterName = approval.restriction === 'own_submission' ? 'You' : approval.submittedByName;

  return (
    <>
      {coverFileUrl ? (
        <PhotoImage photo={{ fileUrl: coverFileUrl }} className="h-[52px] w-[52px] border border-divider" />
      ) : (
        <IconTile icon={targetType === 'cost' ? 'money' : 'design'} size={COVER_SIZE} />
      )}
      <View className="flex-1">
        <View className="min-h-6 flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {getSubjectName(approval)}
          </Text>
          {amount !== null && <Text variant="label">{formatMoney(amount, currency)}</Text>}
          <RowBadge approval={approval} />
        </View>
        <View className="mt-0.5 flex-row gap-1">
          <Text variant="caption" numberOfLines={1} className="shrink">
            {joinDetails(TARGET_TYPE_LABELS[targetType], submitterName)}
          </Text>
          <Text variant="caption" className="shrink-0">
            · {formatRelativeTime(decidedAt ?? submittedAt)}
          </Text>
        </View>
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
      className={joinClassNames(ROW_CLASS_NAME, isChecked && 'bg-tile wide:bg-tint', isDisabled && 'opacity-50')}
    >
      <CheckboxMark isChecked={isChecked} />
      <RowContent approval={approval} />
    </Pressable>
  );
}
