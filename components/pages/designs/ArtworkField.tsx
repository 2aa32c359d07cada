import { Image } from 'expo-image';

import { Card } from '@/components/common/Card';
import { DocumentField } from '@/components/common/DocumentField';
import type { FieldFrameProps } from '@/components/common/FieldFrame';
import { PhotoImage } from '@/components/common/PhotoImage';
import { ARTWORK_CONTENT_TYPES } from '@/domain/contentTypes';
import { isImageArtwork } from '@/domain/designs';
import type { LocalFile, PickedDocument } from '@/services/device/types';

const PREVIEW_STYLE = { aspectRatio: 16 / 9 };

/** The first attempt to submit moves the picked file to `storedFile`, which later attempts reuse. */
export type Artwork = PickedDocument & { storedFile?: LocalFile };

function ArtworkPreview({ artwork: { uri, storedFile } }: { artwork: Artwork }) {
  return (
    <Card>
      {storedFile ? (
        <PhotoImage photo={{ file: storedFile }} contentFit="contain" className="aspect-video w-full" />
      ) : (
        <Image source={{ uri }} contentFit="contain" accessibilityLabel="Chosen artwork" style={PREVIEW_STYLE} />
      )}
    </Card>
  );
}

type ArtworkFieldProps = FieldFrameProps & { value: Artwork | null; onChange: (artwork: Artwork | null) => void };

export function ArtworkField({ value, ...fieldProps }: ArtworkFieldProps) {
  return (
    <>
      <DocumentField
        {...fieldProps}
        label="Choose artwork"
        mimeTypes={ARTWORK_CONTENT_TYPES}
        typeDescription="Image or PDF"
        value={value}
      />
      {value && isImageArtwork({ contentType: value.mimeType }) && <ArtworkPreview artwork={value} />}
    </>
  );
}
