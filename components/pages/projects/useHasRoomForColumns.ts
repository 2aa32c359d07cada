import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 1240;

/** True when three cards, or a table and a card, fit beside the sidebar. */
export function useHasRoomForColumns(): boolean {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH;
}
