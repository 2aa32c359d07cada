import { View } from 'react-native';

import { Text } from './Text';

/** A grey caption over a dark value. */
export function LabelledValue({ label, value, className }: { label: string; value: string; className?: string }) {
  return (
    <View className={className}>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}
