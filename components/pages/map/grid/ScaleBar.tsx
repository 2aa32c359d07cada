import { useState } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';
import { formatDistance } from '@/utils/formatNumber';

import { getScale, MAX_SCALE_BAR_WIDTH } from './scale';
import type { Viewport } from './viewport';

const BAR_STYLE = { width: MAX_SCALE_BAR_WIDTH, height: 2, backgroundColor: colors.muted, transformOrigin: 'left' };

export function ScaleBar({ viewport }: { viewport: SharedValue<Viewport> }) {
  const [distanceM, setDistanceM] = useState<number>();

  useAnimatedReaction(
    () => getScale(viewport.get()).distanceM,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDistanceM, current);
    },
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: getScale(viewport.get()).width / MAX_SCALE_BAR_WIDTH }],
  }));

  if (distanceM === undefined) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${formatDistance(distanceM)}`}
      className="pointer-events-none absolute bottom-4 left-4"
    >
      <Text variant="caption">{formatDistance(distanceM)}</Text>
      <Animated.View style={[BAR_STYLE, animatedStyle]} />
    </View>
  );
}
