import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '@/components/common/FieldFrame';
import { Icon } from '@/components/common/Icon';
import { PhotoGrid, PhotoGridCell } from '@/components/common/PhotoGrid';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { LIMITS } from '@/domain/limits';
import type { PhotoFieldName } from '@/services/visits/visitDraft';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { PermissionNotice } from './PermissionNotice';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera' },
  { source: 'gallery', label: 'Gallery', icon: 'image' },
] as const;

type PhotoFieldProps = {
  name: PhotoFieldName;
  label: string;
  /** Displayed opposite the label. */
  accessory?: string;
};

export function PhotoField({ name, label, accessory }: PhotoFieldProps) {
  const { form, capture } = useVisitForm();
  const {
    field: { value: photos, onChange, ref },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const activeSource = capture.activeTarget?.fieldName === name ? capture.activeTarget.source : null;
  const captionedPhotos = photos.map((photo) => ({
    ...photo,
    caption: joinDetails(formatDateTime(photo.takenAt), photo.source === 'gallery' && 'From the gallery'),
  }));

  function removePhoto(index: number) {
    onChange(photos.filter((_, otherIndex) => otherIndex !== index));
    capture.deletePhotoFiles(photos.slice(index, index + 1));
  }

  return (
    <FieldFrame ref={ref} error={error?.message}>
      <View className="mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">
          {label} <Text color="muted">{`${photos.length} of ${LIMITS.photosPerElement}`}</Text>
        </Text>
        {accessory ? <Text variant="caption">{accessory}</Text> : null}
      </View>
      <PhotoGrid photos={captionedPhotos} onRemove={removePhoto}>
        {photos.length < LIMITS.photosPerElement &&
          SOURCES.map(({ source, label: sourceLabel, icon }) => (
            <PhotoGridCell key={source}>
              <Pressable
                role="button"
                aria-label={sourceLabel}
                disabled={capture.isBusy}
                onPress={() => capture.addPhotos({ fieldName: name, source })}
                className="flex-1 items-center justify-center gap-1 rounded-photo bg-tint hover:bg-tile active:opacity-70"
              >
                {activeSource === source ? <Spinner color="accent" /> : <Icon name={icon} size={24} color="accent" />}
                <Text variant="caption" weight="medium" tone="blue" numberOfLines={1}>
                  {sourceLabel}
                </Text>
              </Pressable>
            </PhotoGridCell>
          ))}
      </PhotoGrid>
      {capture.isCameraDenied && (
        <View className="mt-1.5">
          <PermissionNotice
            title="The camera is needed to take photos"
            purpose="You can still choose photos from the gallery."
            permissionName="the camera"
          />
        </View>
      )}
    </FieldFrame>
  );
}
