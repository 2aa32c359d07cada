import { View } from 'react-native';

import { LabelledValue } from '@/components/common/LabelledValue';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { findInstallation } from '@/components/pages/sites/findInstallation';
import type { SiteDetail } from '@/domain/api/sites';
import type { Installation, SiteElement } from '@/domain/api/visits';
import { formatArea, formatConvertedSize, formatElementSize, getElementArea } from '@/domain/elements';
import { formatDate } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { PhotoGroups } from './PhotosCard';
import { groupElementPhotos } from './sitePhotos';

function InstallationNotice({ installDate, notInstalledReason, remarks }: Installation) {
  if (installDate) return <Notice tone="green" title={`Installed on ${formatDate(installDate)}`} message={remarks} />;
  return <Notice tone="amber" title="Not installed" message={joinDetails(notInstalledReason, remarks)} />;
}

type ElementSheetProps = { site: SiteDetail; element: SiteElement; onClose: () => void };

export function ElementSheet({ site, element, onClose }: ElementSheetProps) {
  const installation = findInstallation(site.deployment, element);
  return (
    <Sheet isOpen onClose={onClose} title={element.type}>
      <View className="flex-row flex-wrap justify-between gap-3">
        <View>
          <LabelledValue label="Size" value={formatElementSize(element)} />
          <Text variant="caption">{formatConvertedSize(element)}</Text>
        </View>
        <LabelledValue label="Quantity" value={formatCount(element.qty)} />
        <LabelledValue label="Total area" value={formatArea(getElementArea(element))} />
      </View>
      {element.notes ? <Text>{element.notes}</Text> : null}
      {installation && <InstallationNotice {...installation} />}
      <PhotoGroups groups={groupElementPhotos(site, [element])} />
    </Sheet>
  );
}
