import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a `count` of zero. The parent control includes the count in its accessible name. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-red-solid px-1">
      <Text variant="caption" weight="bold" color="white" maxFontSizeMultiplier={1.1} style={{ fontSize: 11 }}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
