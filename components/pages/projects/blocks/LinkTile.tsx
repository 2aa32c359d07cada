import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

export function LinkTile({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }) {
  return (
    <Card accessibilityLabel={label} onPress={onPress} className="flex-1 flex-row items-center justify-between">
      <Text variant="title" className="shrink">
        {label}
      </Text>
      <Icon name={icon} color="accent" />
    </Card>
  );
}
