import { type Box, getMarkerBox } from '@/components/pages/map/markerShapes';
import { getPixelPosition, isInView, type Size } from '@/components/pages/map/projection';
import { getOnlySite, type SiteGroup } from '@/components/pages/map/siteGroups';
import { typeScale } from '@/constants/theme';
import type { Point } from '@/domain/geo';
import { toComparisonKey } from '@/domain/text';
import type { MapCamera } from '@/services/device/map/types';

/** From this zoom the view spans about one city, and pins are labelled with their site's name. */
const MIN_SITE_NAME_ZOOM = 10;
/** Overestimates all but the widest text, because a label is truncated to its estimated width. */
const CHARACTER_WIDTH = { narrow: 6.5, capital: 8.5, fullWidth: 12 };
const LABEL_PADDING = 10;
const MAX_LABEL_WIDTH = 136;
const MARKER_GAP = 2;

/** `box` is relative to `location`. */
type MapLabel = { key: string; kind: 'city' | 'site'; text: string; location: Point; box: Box };

type Candidate = Pick<MapLabel, 'key' | 'kind' | 'text'> & { group: SiteGroup; side: 'above' | 'below' };

function getCharacterWidth(character: string): number {
  // The Chinese, Japanese and Korean blocks start at U+2E80.
  if (character >= '\u2e80') return CHARACTER_WIDTH.fullWidth;
  return character === character.toLowerCase() ? CHARACTER_WIDTH.narrow : CHARACTER_WIDTH.capital;
}

function getLabelBox({ text, group, side }: Candidate, fontScale: number): Box {
  const textWidth = [...text].reduce((total, character) => total + getCharacterWidth(character), LABEL_PADDING);
  const width = Math.min(textWidth, MAX_LABEL_WIDTH) * fontScale;
  const height = typeScale.caption.lineHeight * fontScale;
  const markerBox = getMarkerBox(group);
  const top = side === 'below' ? markerBox.bottom + MARKER_GAP : markerBox.top - MARKER_GAP - height;
  return { left: -width / 2, top, right: width / 2, bottom: top + height };
}

function toWorldBox(box: Box, location: Point, zoom: number): Box {
  const { x, y } = getPixelPosition(location, zoom);
  return { left: box.left + x, top: box.top + y, right: box.right + x, bottom: box.bottom + y };
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Lists the possible labels by priority: cities before sites, visible groups first, and then larger ones. */
function listCandidates(groups: SiteGroup[], camera: MapCamera, size: Size): Candidate[] {
  const sortedGroups = groups
    .map((group) => ({ group, isVisible: isInView(group.location, camera, size) }))
    .sort(
      (left, right) => Number(right.isVisible) - Number(left.isVisible) || right.group.siteCount - left.group.siteCount,
    );
  const cities: Candidate[] = [];
  const sites: Candidate[] = [];

  for (const { group } of sortedGroups) {
    const namedSite = camera.zoom >= MIN_SITE_NAME_ZOOM ? getOnlySite(group) : undefined;
    if (namedSite) sites.push({ key: namedSite.id, kind: 'site', text: namedSite.name, group, side: 'below' });
    if (!group.city) continue;
    const city = { key: toComparisonKey(group.city), kind: 'city', text: group.city, group } as const;
    if (!namedSite) cities.push({ ...city, side: 'below' });
    cities.push({ ...city, side: 'above' });
  }
  return [...cities, ...sites];
}

/** Labels each city once. A label that would overlap a marker or another label is omitted. */
export function layOutLabels(groups: SiteGroup[], camera: MapCamera, size: Size, fontScale: number): MapLabel[] {
  const occupiedBoxes = groups.map((group) => toWorldBox(getMarkerBox(group), group.location, camera.zoom));
  const labelsByKey = new Map<string, MapLabel>();

  for (const candidate of listCandidates(groups, camera, size)) {
    const { key, kind, text, group } = candidate;
    if (labelsByKey.has(key)) continue;
    const box = getLabelBox(candidate, fontScale);
    const worldBox = toWorldBox(box, group.location, camera.zoom);
    if (occupiedBoxes.some((occupiedBox) => hasOverlap(occupiedBox, worldBox))) continue;
    occupiedBoxes.push(worldBox);
    labelsByKey.set(key, { key, kind, text, location: group.location, box });
  }
  return [...labelsByKey.values()];
}
