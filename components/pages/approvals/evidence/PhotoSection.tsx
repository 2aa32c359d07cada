import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { joinClassNames } from '@/components/common/classNames';
import { Icon } from '@/components/common/Icon';
import { PhotoGridCell } from '@/components/common/PhotoGrid';
import { PhotoImage } from '@/components/common/PhotoImage';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';
import { formatShortDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { EvidenceBlock } from './EvidenceBlock';
import { LEAD_PHOTO_COUNT, type EvidencePhoto, type EvidenceSection } from './evidenceSections';

type PhotoTileProps = { photo: EvidencePhoto; isLead?: boolean; onPress: () => void };

function WarningMark({ warning, isLead }: { warning: string; isLead?: boolean }) {
  return (
    <View className="absolute right-1.5 top-1.5">
      {isLead ? (
        <Badge label={warning} tone="amber" icon="warning" />
      ) : (
        <View className="rounded-badge bg-amber-background p-1">
          <Icon name="warning" size={14} tone="amber" />
        </View>
      )}
    </View>
  );
}

/** A lead photo is never cropped, because the element can be at its edge. */
function PhotoTile({ photo, isLead, onPress }: PhotoTileProps) {
  const hasRoomForDate = useIsWide() && isLead;
  return (
    <Pressable
      role="button"
      aria-label={`View photo: ${photo.title}`}
      onPress={onPress}
      className={joinClassNames(
        'overflow-hidden rounded-photo hover:opacity-90 active:opacity-70',
        isLead ? 'aspect-[4/3] max-h-[504px] w-full' : 'flex-1',
      )}
    >
      <PhotoImage
        photo={photo}
        isFullSize={isLead}
        contentFit={isLead ? 'contain' : 'cover'}
        className="flex-1 border border-divider"
      />
      {photo.warning ? <WarningMark warning={photo.warning} isLead={isLead} /> : null}
      <View
        className={joinClassNames(
          'absolute bg-black/75',
          isLead ? 'bottom-1.5 left-1.5 rounded-badge px-2 py-1' : 'inset-x-0 bottom-0 items-center',
        )}
      >
        <Text variant="caption" weight="medium" color="white" maxFontSizeMultiplier={1.1}>
          {joinDetails(photo.label, hasRoomForDate && formatShortDate(photo.takenAt))}
        </Text>
      </View>
    </Pressable>
  );
}

export function PhotoSection({ section }: { section: EvidenceSection }) {
  const { title, summary, note, warning, photos } = section;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const hasOnePhoto = photos.length === 1;

  return (
    <EvidenceBlock title={title} summary={summary} wideLayout={hasOnePhoto ? 'half' : 'full'}>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) =>
          index < LEAD_PHOTO_COUNT ? (
            <View key={index} className={hasOnePhoto ? 'w-full p-1' : 'w-1/2 p-1'}>
              <PhotoTile isLead photo={photo} onPress={() => setViewerIndex(index)} />
            </View>
          ) : (
            <PhotoGridCell key={index}>
              <PhotoTile photo={photo} onPress={() => setViewerIndex(index)} />
            </PhotoGridCell>
          ),
        )}
      </View>
      {warning ? (
        <Text variant="label" tone="amber">
          {warning}
        </Text>
      ) : null}
      {note ? <Text color="muted">{note}</Text> : null}
      <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </EvidenceBlock>
  );
}
