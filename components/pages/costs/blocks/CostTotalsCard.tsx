import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { LabelledValue } from '@/components/common/LabelledValue';
import { Text } from '@/components/common/Text';
import { SpentBar } from '@/components/pages/projects/blocks/SpentBar';
import type { CostTotals } from '@/domain/api/costs';
import type { Project } from '@/domain/api/projects';
import { getBudget, getRemainingAmount } from '@/domain/cap';
import { hasSiteRestriction } from '@/domain/scope';
import { useMember } from '@/services/session/hooks';
import { formatMoney } from '@/utils/formatMoney';

export function CostTotalsCard({ project, totals }: { project: Project; totals: CostTotals }) {
  const member = useMember();
  const budget = getBudget(project);
  const { currency } = project;

  return (
    <Card className="grow justify-around">
      {budget && (
        <>
          <SpentBar budget={budget} />
          <Divider />
        </>
      )}
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <LabelledValue label="Approved" value={formatMoney(totals.approvedAmount, currency)} className="grow" />
        <LabelledValue label="Pending" value={formatMoney(totals.pendingAmount, currency)} className="grow" />
        {budget && <LabelledValue label="Remaining" value={formatMoney(getRemainingAmount(budget), currency)} />}
      </View>
      {budget && hasSiteRestriction(member) && (
        <Text variant="caption">Approved and pending cover only your sites.</Text>
      )}
    </Card>
  );
}
