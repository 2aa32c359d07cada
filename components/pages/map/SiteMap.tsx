import { useState } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/common/Spinner';
import { useAppNavigation } from '@/components/layout/navigation';
import { useOwnLocation } from '@/components/pages/sites/useOwnLocation';
import type { MapSite } from '@/domain/api/map';
import { isConnectionError } from '@/services/api/apiError';
import { MAX_ZOOM } from '@/services/device/map/camera';
import type { MapCamera } from '@/services/device/map/types';

import { MapControls } from './blocks/MapControls';
import { MapMessage, type MapMessageProps } from './blocks/MapMessage';
import { MapSurface } from './blocks/MapSurface';
import { SharedPointSheet } from './blocks/SharedPointSheet';
import { createGroupMarker, createOwnLocationMarker } from './markers';
import { clampZoom, fitBounds, isInView, type Size } from './projection';
import { getOnlySite, isSinglePoint, type SiteGroup } from './siteGroups';
import { type MapSource, useMapGroups } from './useMapGroups';

/** Spans a few kilometres on a phone. */
const DISTRICT_ZOOM = 13;

type SiteMapProps = {
  source: MapSource;
  size: Size;
  /** Takes precedence over the map's own messages. */
  message?: MapMessageProps;
};

export function SiteMap({ source, size, ...props }: SiteMapProps) {
  const navigation = useAppNavigation();
  const [camera, setCamera] = useState<MapCamera>(() => fitBounds(source.projectBounds, size));
  const [listedGroup, setListedGroup] = useState<SiteGroup>();
  const { groups, area } = useMapGroups(source, camera, size);
  const { ownLocation, requestPosition, isLocating } = useOwnLocation((center) =>
    setCamera(({ zoom }) => ({ center, zoom: Math.max(zoom, DISTRICT_ZOOM) })),
  );

  function fitSites() {
    setCamera(fitBounds(source.projectBounds, size));
  }

  function openSite(site: MapSite) {
    setListedGroup(undefined);
    navigation.navigate('Site', { siteId: site.id });
  }

  function openGroup(group: SiteGroup) {
    const site = getOnlySite(group);
    if (site) return openSite(site);
    if (isSinglePoint(group.bounds) || camera.zoom >= MAX_ZOOM) return setListedGroup(group);
    const { center, zoom } = fitBounds(group.bounds, size);
    setCamera({ center, zoom: clampZoom(Math.max(zoom, camera.zoom + 1)) });
  }

  function getMessage(): MapMessageProps | undefined {
    if (area.error) {
      const text = isConnectionError(area.error) ? 'More detail needs a connection' : area.error.message;
      return { text, action: { label: 'Retry', onPress: area.refetch } };
    }
    if (area.isFetching || groups.some((group) => isInView(group.location, camera, size))) return undefined;
    return { text: 'No sites in this area', action: { label: 'Show all', onPress: fitSites } };
  }

  const message = props.message ?? getMessage();
  const markers = groups.map((group) => createGroupMarker(group, () => openGroup(group)));
  // First, so that it is drawn under the sites.
  if (ownLocation) markers.unshift(createOwnLocationMarker(ownLocation));

  // The controls precede the markers, so that the Tab key reaches them first.
  return (
    <>
      {message && <MapMessage {...message} className="z-10 mx-4 mt-[60px] wide:self-start" />}
      <MapControls
        zoom={camera.zoom}
        isLocating={isLocating}
        onZoomChange={(zoom) => setCamera({ ...camera, zoom: clampZoom(zoom) })}
        onFitSites={fitSites}
        onLocate={requestPosition}
      />
      <MapSurface camera={camera} onCameraChange={setCamera} markers={markers} groups={groups} size={size} />
      {(area.isFetching || isLocating) && (
        <View className="pointer-events-none absolute right-4 top-[60px] rounded-full bg-card p-1.5 wide:top-4">
          <Spinner />
        </View>
      )}
      {listedGroup && (
        <SharedPointSheet
          source={source}
          group={listedGroup}
          onOpenSite={openSite}
          onClose={() => setListedGroup(undefined)}
        />
      )}
    </>
  );
}
