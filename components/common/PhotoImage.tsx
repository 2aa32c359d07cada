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
  /** Omit it when the enclosing control or the adjacent text names the photo. */
  accessibilityLabel?: string;
};

function LoadedImage({ photo, isFullSize, contentFit = 'cover', accessibilityLabel = '' }: PhotoImageProps) {
  const { full, thumbnail, isMissing } = usePhotoSource(photo);
  const [hasFailed, setHasFailed] = useState(false);

  if (isMissing || hasFailed) return <Icon name="imageOff" color="muted" />;
  return (
    <Image
      source={isFullSize ? full : thumbnail}
      contentFit={contentFit}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhotoImage(props: PhotoImageProps) {
  const isOnline = useIsOnline();
  return (
    <View
      className={joinClassNames('items-center justify-center overflow-hidden rounded-photo bg-track', props.className)}
    >
      {/* The key retries a failed load when the connection returns, and resets a recycled list row. */}
      <LoadedImage key={`${getPhotoKey(props.photo)}:${isOnline}`} {...props} />
    </View>
  );
}
