import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/theme';
import type { ImportResult } from '@/domain/api/siteImport';
import { formatCount } from '@/utils/formatNumber';

type CountCardProps = { icon: IconName; tone: Tone; count: number; label: string; detail?: string };

function CountCard({ icon, tone, count, label, detail }: CountCardProps) {
  return (
    <Card className="min-w-56 flex-1 justify-center">
      <View role="group" aria-label={`${formatCount(count)} ${label}`} className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={count > 0 ? tone : 'grey'} />
        <Text variant="headline">{formatCount(count)}</Text>
        <View className="flex-1">
          <Text color="muted">{label}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </View>
    </Card>
  );
}

export function countAcceptedRows({ createdCount, updatedCount }: ImportResult): number {
  return createdCount + updatedCount;
}

function describeUpdates({ createdCount, updatedCount, unchangedCount }: ImportResult): string | undefined {
  if (updatedCount === 0) return undefined;
  return `${formatCount(createdCount)} new · ${formatCount(updatedCount - unchangedCount)} changed · ${formatCount(unchangedCount)} unchanged`;
}

export function ImportCounts({ result, isSaved }: { result: ImportResult; isSaved: boolean }) {
  return (
    <View className="flex-row flex-wrap gap-3 wide:gap-4">
      <CountCard
        icon="checkCircle"
        tone="green"
        count={countAcceptedRows(result)}
        label={isSaved ? 'imported' : 'ready to import'}
        detail={describeUpdates(result)}
      />
      <CountCard icon="warning" tone="amber" count={result.missingLocationCount} label="of them without coordinates" />
      <CountCard
        icon="error"
        tone="red"
        count={result.errors.length}
        label={isSaved ? 'not imported' : 'cannot be imported'}
      />
    </View>
  );
}
