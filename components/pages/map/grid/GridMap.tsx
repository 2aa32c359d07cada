import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/common/Text';
import { isInView, projectPoint, type Size } from '@/components/pages/map/projection';
import type { SiteGroup } from '@/components/pages/map/siteGroups';
import type { Point } from '@/domain/geo';
import { getMarkerFrame, MarkerButton } from '@/services/device/map/MarkerButton';
import type { MapViewProps } from '@/services/device/map/types';

import { GridLines } from './GridLines';
import { layOutLabels } from './labels';
import { ScaleBar } from './ScaleBar';
import { useBrowserInput } from './useBrowserInput';
import { useGridGestures } from './useGridGestures';
import { useViewport } from './useViewport';
import type { Viewport } from './viewport';

const KEYBOARD_PROPS = Platform.select({
  web: { role: 'application', tabIndex: 0, 'aria-label': 'Map. Arrow keys move it, plus and minus zoom.' } as const,
});

type AnchoredViewProps = {
  viewport: SharedValue<Viewport>;
  viewSize: Size;
  location: Point;
  /** Relative to `location`. */
  frame: { left: number; top: number; width: number; height: number };
  isTouchable?: boolean;
  children: ReactNode;
};

/** Keeps `children` at `location` while the viewport moves. */
function AnchoredView({ viewport, viewSize, location, frame, isTouchable, children }: AnchoredViewProps) {
  const { x, y } = projectPoint(location);
  const animatedStyle = useAnimatedStyle(() => {
    const current = viewport.get();
    const translateX = Math.round((x - current.x) / current.resolution);
    const translateY = Math.round((y - current.y) / current.resolution);
    return { transform: [{ translateX }, { translateY }] };
  });
  const style = {
    ...frame,
    position: 'absolute',
    left: Math.round(viewSize.width / 2 + frame.left),
    top: Math.round(viewSize.height / 2 + frame.top),
    pointerEvents: isTouchable ? 'auto' : 'none',
  } as const;

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

export type GridMapProps = MapViewProps & { groups: SiteGroup[]; size: Size };

/** The map without tiles: markers on a plain grid, with labels taken from `groups`. Its parent must clip it. */
export function GridMap(props: GridMapProps) {
  const { camera, markers, groups, size } = props;
  const { fontScale } = useWindowDimensions();
  const viewport = useViewport(props);
  const gesture = useGridGestures(viewport, size);
  const viewRef = useBrowserInput(viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        <View
          ref={viewRef}
          {...KEYBOARD_PROPS}
          className="flex-1 web:cursor-grab web:-outline-offset-2 wide:rounded-card"
        >
          <GridLines viewport={viewport} size={size} />
          {layOutLabels(groups, camera, size, fontScale).map(({ key, kind, text, location, box }) => (
            <AnchoredView
              key={`${key} ${location.latitude} ${location.longitude}`}
              viewport={viewport}
              viewSize={size}
              location={location}
              frame={{ left: box.left, top: box.top, width: box.right - box.left, height: box.bottom - box.top }}
            >
              <Text
                aria-hidden
                variant="caption"
                weight={kind === 'city' ? 'medium' : 'regular'}
                color={kind === 'city' ? 'muted' : 'ink'}
                numberOfLines={1}
                className="text-center"
              >
                {text}
              </Text>
            </AnchoredView>
          ))}
          {markers.map((marker) => (
            <AnchoredView
              key={marker.key}
              viewport={viewport}
              viewSize={size}
              location={marker.location}
              frame={getMarkerFrame(marker)}
              isTouchable={Boolean(marker.onPress)}
            >
              <MarkerButton marker={marker} isFocusable={isInView(marker.location, camera, size)} />
            </AnchoredView>
          ))}
          <ScaleBar viewport={viewport} />
        </View>
      </View>
    </GestureDetector>
  );
}
