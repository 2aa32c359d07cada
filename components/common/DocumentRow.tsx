import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';
import { useFileExport } from './useFileExport';

type DocumentRowProps = { fileUrl: string; fileName: string; title?: string; subtitle?: string };

/** A file on the server, as a row for a padded card. */
export function DocumentRow({ fileUrl, fileName, title = fileName, subtitle }: DocumentRowProps) {
  const { exportFile, isExporting } = useFileExport();
  return (
    <ListRow
      isFlush
      icon="attach"
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`Open ${fileName}`}
      trailing={isExporting ? <Spinner /> : <Icon name="download" color="accent" />}
      hasChevron={false}
      isDisabled={isExporting}
      onPress={() => exportFile({ fileUrl, fileName })}
    />
  );
}
