import { useLayoutSize } from '@/components/common/layoutSize';

const MIN_WINDOW_WIDTH = 1240;

/** True when three cards, or a table and a card, fit beside the sidebar. */
export function useHasRoomForColumns(): boolean {
  return useLayoutSize().width >= MIN_WINDOW_WIDTH;
}
