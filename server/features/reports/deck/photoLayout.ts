import type { Box } from './geometry';

const PHOTO_GAP = 0.1;

type Shaped = { aspectRatio: number };
type Positioned<Item> = Item & { box: Box };

/** Splits `items`, in order, into `groupCount` groups whose sizes differ by at most one. Larger groups come first. */
export function splitEvenly<Item>(items: Item[], groupCount: number): Item[][] {
  const minSize = Math.floor(items.length / groupCount);
  const getStartIndex = (groupIndex: number) => groupIndex * minSize + Math.min(groupIndex, items.length % groupCount);
  return Array.from({ length: groupCount }, (_, index) => items.slice(getStartIndex(index), getStartIndex(index + 1)));
}

function sumAspectRatios(photos: Shaped[]): number {
  return photos.reduce((total, photo) => total + photo.aspectRatio, 0);
}

function sumGaps(itemCount: number): number {
  return PHOTO_GAP * (itemCount - 1);
}

/** The greatest height at which the photos of every row fit in `area`. */
function getRowHeight(rows: Shaped[][], area: Box): number {
  const widthLimitedHeights = rows.map((row) => (area.w - sumGaps(row.length)) / sumAspectRatios(row));
  return Math.min((area.h - sumGaps(rows.length)) / rows.length, ...widthLimitedHeights);
}

/** Centres `photos` in `area`, uncropped and equally high, in the number of rows that shows them largest. */
export function arrangePhotos<Item extends Shaped>(photos: Item[], area: Box): Positioned<Item>[] {
  const candidates = photos.map((_, index) => splitEvenly(photos, index + 1));
  const [rows = []] = candidates.sort((first, second) => getRowHeight(second, area) - getRowHeight(first, area));
  const height = getRowHeight(rows, area);
  const top = area.y + (area.h - rows.length * height - sumGaps(rows.length)) / 2;

  return rows.flatMap((row, rowIndex) => {
    const left = area.x + (area.w - sumAspectRatios(row) * height - sumGaps(row.length)) / 2;
    return row.map((photo, index) => {
      const x = left + sumAspectRatios(row.slice(0, index)) * height + index * PHOTO_GAP;
      const y = top + rowIndex * (height + PHOTO_GAP);
      return { ...photo, box: { x, y, w: photo.aspectRatio * height, h: height } };
    });
  });
}
