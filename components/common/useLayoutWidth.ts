import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the width of the view that receives `onLayout`. It ignores the zero that a covered screen reports. */
export function useLayoutWidth(initialWidth: number) {
  const [width, setWidth] = useState(initialWidth);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width || width);
  return { width, onLayout };
}
