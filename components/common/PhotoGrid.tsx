import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { PhotoImage } from './PhotoImage';
import { type CaptionedPhoto, PhotoViewer } from './PhotoViewer';
import { Text } from './Text';

// The grid is not virtualised, and one visit can have 500 photos.
const MAX_THUMBNAIL_COUNT = 20;

type PhotoGridProps = {
  photos: readonly CaptionedPhoto[];
  /** Lets the user remove a photo from the viewer. */
  onRemove?: (index: number) => void;
  /** Further `PhotoGridCell`s, placed after the photos. */
  children?: ReactNode;
};

export function PhotoGridCell({ children }: { children: ReactNode }) {
  return <View className="aspect-square w-1/4 max-w-[122px] p-1">{children}</View>;
}

/** Square thumbnails that open the viewer, which also has the photos past `MAX_THUMBNAIL_COUNT`. */
export function PhotoGrid({ photos, onRemove, children }: PhotoGridProps) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const overflowCount = photos.length - MAX_THUMBNAIL_COUNT;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
        <PhotoGridCell key={index}>
          <Pressable
            role="button"
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewerIndex(index)}
            className="flex-1 rounded-photo hover:opacity-90 active:opacity-70"
          >
            <PhotoImage photo={photo} className="flex-1" />
            {index === MAX_THUMBNAIL_COUNT - 1 && overflowCount > 0 && (
              <View className="absolute inset-0 items-center justify-center rounded-photo bg-black/60">
                <Text variant="title" color="white">
                  +{overflowCount}
                </Text>
              </View>
            )}
          </Pressable>
        </PhotoGridCell>
      ))}
      {children}
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
        onRemove={onRemove}
      />
    </View>
  );
}
