import { Image } from 'expo-image';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType, type SwipeDirection } from 'react-native-zoom-toolkit';

import { Text } from './Text';
import { type PhotoLocation, usePhotoSource } from './usePhotoSource';

const MAX_SCALE = 6;
const MAX_DECODED_EDGE_PIXELS = 3200;

/**
 * expo-image decodes to the size of its view, so the view is laid out larger and scaled back for a sharp zoom.
 * With `allowDownscaling={false}` instead, Android crashes when it draws artwork of more than 25 megapixels.
 */
function getImageStyle({ width, height }: { width: number; height: number }) {
  const factor = Math.max(1, MAX_DECODED_EDGE_PIXELS / PixelRatio.get() / Math.max(width, height, 1));
  return { width: width * factor, height: height * factor, transform: [{ scale: 1 / factor }] };
}

export type ZoomHandle = {
  /** Multiplies the scale by `factor`. `focus` is the point that stays fixed, relative to the top left corner. */
  zoomBy: (factor: number, focus?: { x: number; y: number }) => void;
};

type ZoomablePhotoProps = {
  photo: PhotoLocation;
  accessibilityLabel: string;
  onSwipe: (direction: SwipeDirection) => void;
  ref: Ref<ZoomHandle>;
};

/** Fills its parent with a photo that can be pinched, double-tapped and dragged. */
export function ZoomablePhoto({ photo, accessibilityLabel, onSwipe, ref }: ZoomablePhotoProps) {
  const { full, thumbnail, isMissing } = usePhotoSource(photo);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const imageSize = aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize;

  useImperativeHandle(ref, () => ({
    zoomBy(factor, focus) {
      if (!zoomRef.current) return;
      const current = zoomRef.current.getState();
      const scale = Math.min(MAX_SCALE, Math.max(1, current.scale * factor));
      const ratio = scale / current.scale;
      const offsetX = focus ? focus.x - containerSize.width / 2 : 0;
      const offsetY = focus ? focus.y - containerSize.height / 2 : 0;
      const translateX = offsetX + (current.translateX - offsetX) * ratio;
      const translateY = offsetY + (current.translateY - offsetY) * ratio;
      zoomRef.current.setTransformState({ scale, translateX, translateY }, !focus);
    },
  }));

  return (
    <View
      className="flex-1 justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setContainerSize({ width: layout.width, height: layout.height })}
    >
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures onSwipe={onSwipe}>
        <View className="items-center justify-center" style={imageSize}>
          <Image
            source={full}
            placeholder={'fileUrl' in photo ? thumbnail : undefined}
            placeholderContentFit="contain"
            contentFit="contain"
            draggable={false}
            accessible
            accessibilityLabel={accessibilityLabel}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={getImageStyle(imageSize)}
          />
        </View>
      </ResumableZoom>
      {(hasFailed || isMissing) && (
        <View role="alert" className="absolute mx-8 self-center rounded-card bg-banner px-4 py-3">
          <Text color="white" className="text-center">
            {isMissing ? 'This photo is no longer on this device.' : 'The full-size photo could not be loaded.'}
          </Text>
        </View>
      )}
    </View>
  );
}
