import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Divider } from '@/components/common/Divider';
import { DocumentRow } from '@/components/common/DocumentRow';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useSheetResult } from '@/components/common/useSheetResult';
import { useAppNavigation } from '@/components/layout/navigation';
import { COST_CATEGORY_LABELS, type CostItem } from '@/domain/api/costs';
import { reasonSchema } from '@/domain/primitives';
import { hasRight } from '@/domain/rights';
import { useOnlineWrite } from '@/services/api/useOnlineWrite';
import { useMember } from '@/services/session/hooks';
import { formatDateTime } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

type ReleaseButtonProps = { cost: CostItem; disabledReason: string | null; onReleased: () => void };

/** Withdraws a pending cost, or voids an approved one. */
function ReleaseButton({ cost, disabledReason, onReleased }: ReleaseButtonProps) {
  const confirmation = useDisclosure();
  const { submit: withdrawCost } = useOnlineWrite('withdrawCost');
  const { submit: voidCost } = useOnlineWrite('voidCost');
  const { errorMessage, showResult } = useSheetResult(onReleased);
  const isPending = cost.status === 'pending';
  const verb = isPending ? 'Withdraw' : 'Void';

  async function releaseCost(reason: string) {
    const result = await (isPending
      ? withdrawCost({ id: cost.id, body: {} })
      : voidCost({ id: cost.id, body: { reason } }));
    showResult(result, isPending ? 'Cost withdrawn' : 'Cost voided');
  }

  return (
    <>
      <Button
        label={verb}
        variant="danger"
        disabledReason={disabledReason}
        onPress={confirmation.open}
        className="grow"
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={`${verb} this cost?`}
        message={`${formatMoney(cost.amount, cost.currency)} stops counting towards the cap. This cannot be undone.`}
        confirmLabel={`${verb} cost`}
        isDestructive
        reasonField={isPending ? undefined : { label: 'Reason', schema: reasonSchema }}
        onConfirm={releaseCost}
        errorMessage={errorMessage}
      />
    </>
  );
}

type CostSheetProps = { cost: CostItem; closedReason: string | null; onClose: () => void };

export function CostSheet({ cost, closedReason, onClose }: CostSheetProps) {
  const navigation = useAppNavigation();
  const member = useMember();
  const isOwnCost = cost.createdBy === member.userId;
  const canRelease =
    cost.status === 'pending' ? isOwnCost : cost.status === 'approved' && hasRight(member, 'budget.edit');
  const canReview = cost.status === 'pending' && !isOwnCost && hasRight(member, 'approve.cost');
  const { siteId, documentUrl, documentName } = cost;

  function openSite(id: string) {
    onClose();
    navigation.navigate('Site', { siteId: id });
  }

  function openApproval() {
    onClose();
    navigation.navigate('Approval', { approvalId: cost.approvalId });
  }

  const footer = canRelease ? (
    <ReleaseButton cost={cost} disabledReason={closedReason} onReleased={onClose} />
  ) : (
    canReview && <Button label="Review cost" disabledReason={closedReason} onPress={openApproval} className="grow" />
  );
  return (
    <Sheet isOpen onClose={onClose} title={`${COST_CATEGORY_LABELS[cost.category]} cost`} footer={footer}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="headline">{formatMoney(cost.amount, cost.currency)}</Text>
          <StatusBadge status={cost.status} />
        </View>
        <Text>{cost.description}</Text>
      </View>
      {cost.comment ? <Notice tone="grey" icon="comment" message={cost.comment} /> : null}
      <Divider />
      <ListRow
        isFlush
        icon="person"
        title={cost.createdByName}
        subtitle={joinDetails(cost.vendorName, formatDateTime(cost.createdAt))}
      />
      {siteId !== null && (
        <ListRow
          isFlush
          icon="store"
          title={cost.siteName ?? ''}
          subtitle={cost.storeId}
          onPress={() => openSite(siteId)}
        />
      )}
      {documentUrl && documentName ? (
        <DocumentRow fileUrl={documentUrl} fileName={documentName} subtitle="Quote" />
      ) : null}
    </Sheet>
  );
}
