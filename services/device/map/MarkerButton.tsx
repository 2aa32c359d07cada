import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker } from './types';

/** Returns the position and size of a marker's square, relative to its location. */
export function getMarkerFrame({ size, anchorY }: MapMarker) {
  return { left: -size / 2, top: -size * anchorY, width: size, height: size };
}

type MarkerButtonProps = { marker: MapMarker; isFocusable?: boolean };

/** Fills its parent with the icon of `marker`. A marker without `onPress` is an image. */
export function MarkerButton({ marker: { accessibilityLabel, icon, onPress }, isFocusable = true }: MarkerButtonProps) {
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        {icon}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onPress()}
      // On the phone, nativewind would drop the style callback.
      cssInterop={false}
      style={({ pressed }) => [StyleSheet.absoluteFill, { opacity: pressed ? 0.6 : 1 }]}
    >
      {icon}
    </Pressable>
  );
}
