import type { Point } from '@/domain/geo';
import { STATUS_LABELS } from '@/domain/statuses';
import type { MapMarker } from '@/services/device/map/types';
import { formatCount, formatQuantity } from '@/utils/formatNumber';

import { ClusterIcon, OwnLocationIcon, PinIcon } from './blocks/MarkerIcons';
import { getRingDiameter, PIN_TARGET } from './markerShapes';
import { getOnlySite, MAP_STATUSES, type SiteGroup } from './siteGroups';

/** The native map clips an icon to its square, so the square includes the ring's shadow. */
const RING_SHADOW_MARGIN = 5;
/** The halo is wider than a ring, so it stays visible under one. */
const OWN_LOCATION_SIZE = 72;

/** "64 sites around New Delhi: 40 completed, 24 pending" */
function describeCluster({ siteCount, city, counts }: SiteGroup): string {
  const mix = MAP_STATUSES.flatMap((status) => {
    const count = counts[status];
    return count ? `${formatCount(count)} ${STATUS_LABELS[status].toLowerCase()}` : [];
  });
  return `${formatQuantity(siteCount, 'site')}${city ? ` around ${city}` : ''}: ${mix.join(', ')}`;
}

export function createGroupMarker(group: SiteGroup, onPress: () => void): MapMarker {
  const { location } = group;
  const site = getOnlySite(group);
  if (site) {
    return {
      ...PIN_TARGET,
      key: `${site.id} ${site.status}`,
      location,
      accessibilityLabel: `${site.name}, ${site.storeId}, ${STATUS_LABELS[site.status]}`,
      icon: <PinIcon status={site.status} />,
      onPress,
    };
  }

  const accessibilityLabel = describeCluster(group);
  return {
    key: `${location.latitude} ${location.longitude} ${accessibilityLabel}`,
    location,
    accessibilityLabel,
    icon: <ClusterIcon group={group} />,
    size: getRingDiameter(group.siteCount) + 2 * RING_SHADOW_MARGIN,
    anchorY: 0.5,
    onPress,
  };
}

export function createOwnLocationMarker(location: Point): MapMarker {
  return {
    key: 'own-location',
    location,
    accessibilityLabel: 'Your location',
    icon: <OwnLocationIcon />,
    size: OWN_LOCATION_SIZE,
    anchorY: 0.5,
  };
}
