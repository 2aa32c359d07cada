import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/components/common/toasts';
import type { Site } from '@/domain/api/sites';
import { useDevice } from '@/services/device/context';

import { formatAddress } from './formatAddress';

/** Call and Directions, each only when the site has what it needs. */
export function ContactButtons({ site }: { site: Site }) {
  const { links } = useDevice();
  const destination = site.location ?? formatAddress(site);

  function callSite() {
    links.openDialer(site.contactPhone).catch(() => showToast('This device cannot make calls.', 'error'));
  }

  function openDirections() {
    links.openDirections(destination).catch(() => showToast('No maps app could be opened.', 'error'));
  }

  return (
    <View className="-mr-1 flex-row">
      {site.contactPhone ? (
        <IconButton variant="tile" icon="call" label={`Call ${site.storeId}`} onPress={callSite} />
      ) : null}
      {destination ? (
        <IconButton variant="tile" icon="directions" label={`Directions to ${site.storeId}`} onPress={openDirections} />
      ) : null}
    </View>
  );
}
