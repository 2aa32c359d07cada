import { useState } from 'react';

import { useDevice } from '@/services/device/context';
import { useAuthHeaders } from '@/services/session/hooks';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ErrorNotice } from './Notice';
import { Spinner } from './Spinner';

type DocumentRowProps = { fileUrl: string; fileName: string; title?: string; subtitle?: string };

/** A row for a padded card. It opens a server file in the phone's share sheet, or downloads it in the browser. */
export function DocumentRow({ fileUrl, fileName, title = fileName, subtitle }: DocumentRowProps) {
  const { apiOrigin, documents } = useDevice();
  const headers = useAuthHeaders();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  function exportFile() {
    setStatus('exporting');
    documents.exportRemoteFile({ url: apiOrigin + fileUrl, headers, fileName }).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <ListRow
        isFlush
        icon="attach"
        title={title}
        subtitle={subtitle}
        accessibilityLabel={`Open ${fileName}`}
        trailing={status === 'exporting' ? <Spinner /> : <Icon name="download" color="accent" />}
        hasChevron={false}
        isDisabled={status === 'exporting'}
        onPress={exportFile}
      />
      {/* Not a toast, which an enclosing sheet would cover. */}
      {status === 'failed' && (
        <ErrorNotice message="The file could not be downloaded. Check your connection and try again." />
      )}
    </>
  );
}
