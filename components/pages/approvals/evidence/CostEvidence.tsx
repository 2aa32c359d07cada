import Big from 'big.js';
import { View } from 'react-native';

import { DocumentRow } from '@/components/common/DocumentRow';
import { LabelledValue } from '@/components/common/LabelledValue';
import { Text } from '@/components/common/Text';
import { SpentBar } from '@/components/pages/projects/blocks/SpentBar';
import { COST_CATEGORY_LABELS, type CostItem } from '@/domain/api/costs';
import type { Budget } from '@/domain/cap';
import { formatMoney } from '@/utils/formatMoney';

import { EvidenceBlock } from './EvidenceBlock';

function CapEffect({ amount, budget }: { amount: string; budget: Budget }) {
  const remainingAmount = Big(budget.costCap).minus(budget.committedCost);
  return (
    <EvidenceBlock title="Effect on the cap">
      <SpentBar budget={budget} />
      <View className="flex-row gap-3">
        <LabelledValue
          label="Left if approved"
          value={formatMoney(remainingAmount.toFixed(), budget.currency)}
          className="flex-1"
        />
        <LabelledValue
          label="Left if rejected"
          value={formatMoney(remainingAmount.plus(amount).toFixed(), budget.currency)}
          className="flex-1"
        />
      </View>
      <Text color="muted">A pending cost already counts as spent. Rejecting it releases the amount.</Text>
    </EvidenceBlock>
  );
}

export function CostEvidence({ cost, budget }: { cost: CostItem; budget: Budget | null }) {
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
      {budget && status === 'pending' && <CapEffect amount={amount} budget={budget} />}
    </>
  );
}
