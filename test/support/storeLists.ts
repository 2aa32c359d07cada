import writeWorkbook from 'write-excel-file/node';

import type { ApiClient } from '@/dev/apiClient';
import type { ImportOptions } from '@/domain/api/siteImport';

type SheetCells = (string | number | null)[][];

export function createWorkbook(cellsBySheetName: Record<string, SheetCells>): Promise<Buffer> {
  return writeWorkbook(Object.entries(cellsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

export function sendImport(
  client: ApiClient,
  project: { id: string },
  content: string | Uint8Array,
  options?: ImportOptions,
  clientRef?: string,
) {
  const file = { fileName: 'stores.csv', bytes: Buffer.from(content) };
  return client.send('importSites', { id: project.id, body: { options, clientRef }, file });
}
