import { getOnlySite, PIN_SPACING, type SiteGroup } from './siteGroups';

export const PIN_WIDTH = 26;
export const PIN_HEIGHT = 31;
/** A pin is centred in a square touch target, and its tip is on the site. */
export const PIN_TARGET = { size: PIN_SPACING, anchorY: (PIN_SPACING + PIN_HEIGHT) / 2 / PIN_SPACING };

/** In pixels. */
export type Box = { left: number; top: number; right: number; bottom: number };

export function getRingDiameter(siteCount: number): number {
  if (siteCount < 10) return 40;
  return siteCount < 1000 ? 50 : 56;
}

/** Returns the painted extent of a group's marker, relative to the group's location. */
export function getMarkerBox(group: SiteGroup): Box {
  if (getOnlySite(group)) return { left: -PIN_WIDTH / 2, top: -PIN_HEIGHT, right: PIN_WIDTH / 2, bottom: 0 };
  const radius = getRingDiameter(group.siteCount) / 2;
  return { left: -radius, top: -radius, right: radius, bottom: radius };
}
