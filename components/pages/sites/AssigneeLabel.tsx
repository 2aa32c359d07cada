import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';

export function AssigneeLabel({ name, variant }: { name: string | null; variant?: 'caption' }) {
  return (
    <View className="min-h-6 shrink flex-row items-center gap-1.5">
      {name !== null && <Avatar name={name} />}
      <Text variant={variant} color={name === null ? 'muted' : undefined} numberOfLines={1} className="shrink">
        {name ?? 'Unassigned'}
      </Text>
    </View>
  );
}
