import { useState } from 'react';

import { LIMITS } from '@/domain/limits';
import { useDevice } from '@/services/device/context';
import type { PickedDocument } from '@/services/device/types';
import { formatFileSize } from '@/utils/formatNumber';

import { Card } from './Card';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

type DocumentFieldProps = FieldFrameProps & {
  label: string;
  mimeTypes: string[];
  /** Names `mimeTypes` for the user, for example "PDF or image". */
  typeDescription: string;
  value: PickedDocument | null;
  onChange: (document: PickedDocument | null) => void;
};

/** Picks one document within the upload size limit. */
export function DocumentField({
  label,
  mimeTypes,
  typeDescription,
  value,
  onChange,
  ...frameProps
}: DocumentFieldProps) {
  const { documents } = useDevice();
  const [pickerError, setPickerError] = useState<string>();
  const maxSize = formatFileSize(LIMITS.uploadBytes);

  async function pickDocument() {
    try {
      const document = await documents.pickDocument(mimeTypes);
      const isTooLarge = (document?.sizeBytes ?? 0) > LIMITS.uploadBytes;
      setPickerError(isTooLarge ? `Choose a file of at most ${maxSize}` : undefined);
      if (document && !isTooLarge) onChange(document);
    } catch {
      setPickerError('This file could not be opened. Choose it again.');
    }
  }

  return (
    <FieldFrame {...frameProps} error={pickerError ?? frameProps.error}>
      <Card isFlush>
        {value ? (
          <ListRow
            icon="attach"
            title={value.name}
            subtitle={value.sizeBytes === null ? null : formatFileSize(value.sizeBytes)}
            trailing={
              <IconButton
                icon="close"
                iconSize={20}
                color="muted"
                label={`Remove ${value.name}`}
                onPress={() => onChange(null)}
                className="-my-1 -mr-3"
              />
            }
          />
        ) : (
          <ListRow
            icon="attach"
            title={label}
            subtitle={`${typeDescription}, up to ${maxSize}`}
            accessibilityLabel={label}
            onPress={pickDocument}
          />
        )}
      </Card>
    </FieldFrame>
  );
}
