import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { useIsWide } from './useIsWide';
import type { PhotoLocation } from './usePhotoSource';
import { ZoomablePhoto, type ZoomHandle } from './ZoomablePhoto';

const TOOLBAR_HEIGHT = 56;
const ZOOM_STEP = 1.6;
const ZOOM_PER_WHEEL_PIXEL = 0.003;

export type CaptionedPhoto = PhotoLocation & { title?: string; caption?: string };

type PhotoViewerProps = {
  photos: readonly CaptionedPhoto[];
  /** Null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
  /** Adds a Remove button, which also closes the viewer. */
  onRemove?: (index: number) => void;
};

function OpenPhotoViewer({ photos, initialIndex, onClose, onRemove }: PhotoViewerProps & { initialIndex: number }) {
  const [index, setIndex] = useState(initialIndex);
  const zoomRef = useRef<ZoomHandle>(null);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  const showPrevious = () => setIndex(Math.max(0, index - 1));
  const showNext = () => setIndex(Math.min(photos.length - 1, index + 1));
  const zoomIn = () => zoomRef.current?.zoomBy(ZOOM_STEP);
  const zoomOut = () => zoomRef.current?.zoomBy(1 / ZOOM_STEP);

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'left') showNext();
    else if (direction === 'right') showPrevious();
    else onClose();
  }

  function removePhoto() {
    onClose();
    onRemove?.(index);
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // Keeps the keyboard shortcuts of the screen behind the viewer from firing. Buttons need Enter and Space.
    if (event.key !== 'Enter' && event.key !== ' ') event.stopPropagation();
    if (event.key === 'ArrowLeft') showPrevious();
    if (event.key === 'ArrowRight') showNext();
    if (event.key === '+' || event.key === '=') zoomIn();
    if (event.key === '-') zoomOut();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleWheel(event: WheelEvent) {
      event.preventDefault();
      zoomRef.current?.zoomBy(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL), {
        x: event.clientX,
        y: event.clientY - TOOLBAR_HEIGHT,
      });
    }
    const controller = new AbortController();
    window.addEventListener('keydown', handleKeyDown, { capture: true, signal: controller.signal });
    window.addEventListener('wheel', handleWheel, { passive: false, signal: controller.signal });
    return () => controller.abort();
  }, []);

  const photo = photos[index];
  if (!photo) return null;
  const positionText = `${index + 1} of ${photos.length}`;
  const hasPaging = photos.length > 1;

  return (
    <ModalLayer label="Photo viewer" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-black">
        <View style={{ paddingTop: insets.top }}>
          <View className="flex-row items-center gap-2 px-2" style={{ height: TOOLBAR_HEIGHT }}>
            <IconButton icon="close" color="white" label="Close photo viewer" onPress={onClose} />
            <Text variant="title" color="white" aria-live="polite" className="flex-1">
              {positionText}
            </Text>
            {isWide && <IconButton icon="zoomOut" color="white" label="Zoom out" onPress={zoomOut} />}
            {isWide && <IconButton icon="zoomIn" color="white" label="Zoom in" onPress={zoomIn} />}
            {onRemove && <IconButton icon="delete" color="white" label="Remove photo" onPress={removePhoto} />}
          </View>
        </View>
        <ZoomablePhoto
          key={index}
          ref={zoomRef}
          photo={photo}
          accessibilityLabel={photo.title ?? `Photo ${positionText}`}
          onSwipe={handleSwipe}
        />
        <View style={{ paddingBottom: insets.bottom }}>
          <View className="w-full max-w-form flex-row items-center gap-1 self-center px-2 py-3">
            {hasPaging && (
              <IconButton
                icon="chevronLeft"
                color="white"
                label="Previous photo"
                isDisabled={index === 0}
                onPress={showPrevious}
              />
            )}
            <View className="flex-1 gap-0.5">
              {photo.title ? (
                <Text variant="title" color="white" numberOfLines={2} className="text-center">
                  {photo.title}
                </Text>
              ) : null}
              {photo.caption ? (
                <Text color="mutedInverse" className="text-center">
                  {photo.caption}
                </Text>
              ) : null}
            </View>
            {hasPaging && (
              <IconButton
                icon="chevronRight"
                color="white"
                label="Next photo"
                isDisabled={index === photos.length - 1}
                onPress={showNext}
              />
            )}
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}

/** A full-screen viewer. Swipes and arrow keys change the photo; pinching and the mouse wheel zoom it. */
export function PhotoViewer({ initialIndex, ...props }: PhotoViewerProps) {
  return initialIndex === null ? null : <OpenPhotoViewer {...props} initialIndex={initialIndex} />;
}
