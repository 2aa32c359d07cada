import Big from 'big.js';
import { View } from 'react-native';

import { DocumentRow } from '@/components/common/DocumentRow';
import { LabelledValue } from '@/components/common/LabelledValue';
import { Text } from '@/components/common/Text';
import { SpentBar } from '@/components/pages/projects/blocks/SpentBar';
import { COST_CATEGORY_LABELS, type CostItem } from '@/domain/api/costs';
import { type Budget, getRemainingAmount } from '@/domain/cap';
import { formatMoney } from '@/utils/formatMoney';

import { EvidenceBlock } from './EvidenceBlock';

function CapEffect({ amount, budget, projectName }: { amount: string; budget: Budget; projectName: string }) {
  const remainingAmount = Big(getRemainingAmount(budget));
  return (
    <EvidenceBlock title="Effect on the cap" summary={projectName}>
      <SpentBar budget={budget} />
      <View className="flex-row gap-3">
        <LabelledValue
          label="Left if approved"
          value={formatMoney(remainingAmount, budget.currency)}
          className="flex-1"
        />
        <LabelledValue
          label="Left if rejected"
          value={formatMoney(remainingAmount.plus(amount), budget.currency)}
          className="flex-1"
        />
      </View>
      <Text color="muted">A pending cost already counts as spent. Rejecting it releases the amount.</Text>
    </EvidenceBlock>
  );
}

type CostEvidenceProps = { cost: CostItem; budget: Budget | null; projectName: string };

export function CostEvidence({ cost, budget, projectName }: CostEvidenceProps) {
  const { amount, currency, category, description, vendorName, documentUrl, documentName, status, comment } = cost;
  return (
    <>
      <EvidenceBlock title={COST_CATEGORY_LABELS[category]} summary={vendorName ?? undefined}>
        <View className="gap-1">
          <Text variant="headline">{formatMoney(amount, currency)}</Text>
          <Text>{description}</Text>
          {status === 'voided' && <Text color="danger">Voided after approval: “{comment}”</Text>}
        </View>
        {documentUrl && documentName ? (
          <DocumentRow fileUrl={documentUrl} fileName={documentName} subtitle="Quote" />
        ) : (
          <Text color="muted">No quote attached.</Text>
        )}
      </EvidenceBlock>
      {budget && status === 'pending' && <CapEffect amount={amount} budget={budget} projectName={projectName} />}
    </>
  );
}
