import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PhotoImage } from '@/components/common/PhotoImage';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import { Text } from '@/components/common/Text';
import { useDisclosure } from '@/components/common/useDisclosure';
import { DesignPreview } from '@/components/pages/designs/DesignPreview';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import type { SiteElement } from '@/domain/api/visits';
import { findApprovedDesign } from '@/domain/designs';
import { formatDateTime } from '@/utils/formatDate';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

/** What the installer works from: the recce's photos and notes, and the approved design. */
export function ElementBrief({ element }: { element: SiteElement }) {
  const { site } = useVisitForm();
  const viewer = useDisclosure();
  const design = findApprovedDesign(site.designs, element.id);
  const photos = element.photos.map(({ fileUrl, takenAt }) => ({
    fileUrl,
    title: joinDetails(element.type, 'Before'),
    caption: joinDetails(site.recce?.userName, formatDateTime(takenAt)),
  }));

  return (
    <View className="gap-2 rounded-card bg-page p-2.5">
      <ListRow
        isFlush
        title="From the recce"
        subtitle={joinDetails(formatQuantity(photos.length, 'photo'), site.recce?.userName)}
        accessibilityLabel="View the photos from the recce"
        leading={photos[0] && <PhotoImage photo={photos[0]} className="h-12 w-16" />}
        trailing={<Icon name="zoomIn" color="accent" />}
        hasChevron={false}
        onPress={viewer.open}
      />
      {design && <DesignPreview design={design} title="Approved design" />}
      {element.notes ? <Text>{element.notes}</Text> : null}
      <PhotoViewer photos={photos} initialIndex={viewer.isOpen ? 0 : null} onClose={viewer.close} />
    </View>
  );
}
