import { memo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/components/pages/map/projection';
import { colors } from '@/constants/theme';

import type { Viewport } from './viewport';

/** Lines are between one and two times this many pixels apart. */
const MIN_SPACING = 36;
/** Every second line fades in over this many pixels of spacing, so that a change of level is not a jump. */
const FADE_SPACING = 10;
const LINE_OPACITY = 0.45;
/** The lines continue this far under the view, behind the footer. */
const BOTTOM_OVERFLOW = 160;

type GridLineProps = { viewport: SharedValue<Viewport>; size: Size; axis: 'x' | 'y'; index: number };

function GridLine({ viewport, size, axis, index }: GridLineProps) {
  const viewLength = axis === 'x' ? size.width : size.height;
  const lineSize =
    axis === 'x' ? { width: 1, height: size.height + BOTTOM_OVERFLOW } : { width: size.width, height: 1 };

  const animatedStyle = useAnimatedStyle(() => {
    const current = viewport.get();
    const spacing = 2 ** Math.ceil(Math.log2(MIN_SPACING * current.resolution)) / current.resolution;
    const viewStart = current[axis] / current.resolution - viewLength / 2;
    const lineNumber = Math.ceil(viewStart / spacing) + index;
    const offset = Math.round(lineNumber * spacing - viewStart);
    const fade = lineNumber % 2 === 0 ? 1 : Math.min(1, (spacing - MIN_SPACING) / FADE_SPACING);
    return {
      opacity: LINE_OPACITY * fade,
      transform: [axis === 'x' ? { translateX: offset } : { translateY: offset }],
    };
  });

  return (
    <Animated.View style={[{ position: 'absolute', backgroundColor: colors.input, ...lineSize }, animatedStyle]} />
  );
}

/** Each line is a view that only changes its transform, which costs less than redrawing a full-screen SVG. */
export const GridLines = memo(function GridLines(props: Pick<GridLineProps, 'viewport' | 'size'>) {
  function renderLines(axis: 'x' | 'y', length: number) {
    return Array.from({ length: Math.ceil(length / MIN_SPACING) }, (_, index) => (
      <GridLine key={index} {...props} axis={axis} index={index} />
    ));
  }

  return (
    <View className="pointer-events-none absolute inset-0">
      {renderLines('x', props.size.width)}
      {renderLines('y', props.size.height + BOTTOM_OVERFLOW)}
    </View>
  );
});
