import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/services/connection/hooks';

import { joinClassNames } from './classNames';
import { Icon } from './Icon';
import { getPhotoKey, type PhotoLocation, usePhotoSource } from './usePhotoSource';

type PhotoImageProps = {
  photo: PhotoLocation;
  /** Gives the size. */
  className: string;
  /** Loads the original instead of the thumbnail. */
  isFullSize?: boolean;
  contentFit?: 'cover' | 'contain';
};

/** Decorative: the enclosing control or the adjacent text names the photo. */
export function PhotoImage({ photo, className, isFullSize, contentFit = 'cover' }: PhotoImageProps) {
  const { full, thumbnail, isMissing } = usePhotoSource(photo);
  const isOnline = useIsOnline();
  // A failed load is repeated when the connection changes, or when a recycled list row gets another photo.
  const attemptKey = `${getPhotoKey(photo)}:${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View className={joinClassNames('items-center justify-center overflow-hidden rounded-photo bg-track', className)}>
      {isMissing || failedAttemptKey === attemptKey ? (
        <Icon name="imageOff" color="muted" />
      ) : (
        <Image
          key={getPhotoKey(photo)}
          source={isFullSize ? full : thumbnail}
          contentFit={contentFit}
          accessible={false}
          accessibilityLabel=""
          onLoad={() => setFailedAttemptKey(undefined)}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
