import { DocumentRow } from '@/components/common/DocumentRow';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PhotoImage } from '@/components/common/PhotoImage';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import { useDisclosure } from '@/components/common/useDisclosure';
import type { Design } from '@/domain/api/designs';
import { isImageArtwork } from '@/domain/designs';

import { describeDesign } from './designText';

type DesignPreviewProps = { design: Design; title: string; hasZoomIcon?: boolean };

/** A row that opens an image in the viewer, or a PDF outside the app. */
export function DesignPreview({ design, title, hasZoomIcon = true }: DesignPreviewProps) {
  const viewer = useDisclosure();
  const { fileUrl, fileName } = design;
  const caption = describeDesign(design);

  if (!isImageArtwork(design)) {
    return <DocumentRow fileUrl={fileUrl} fileName={fileName} title={title} subtitle={caption} />;
  }
  return (
    <>
      <ListRow
        isFlush
        title={title}
        subtitle={caption}
        accessibilityLabel={`View ${title}, version ${design.version}`}
        leading={<PhotoImage photo={{ fileUrl }} contentFit="contain" className="h-12 w-16 border border-divider" />}
        trailing={hasZoomIcon && <Icon name="zoomIn" color="accent" />}
        hasChevron={false}
        onPress={viewer.open}
      />
      <PhotoViewer
        photos={[{ fileUrl, title, caption }]}
        initialIndex={viewer.isOpen ? 0 : null}
        onClose={viewer.close}
      />
    </>
  );
}
