import readWorkbookSheets from 'read-excel-file/node';
import { Parse, type Entry } from 'unzipper-esm';

import { DomainError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE, LIMITS } from '@/domain/limits';

import { buildSheetRow, type Sheet, type SheetRow } from './sheet';

/** Counts bytes while inflating, with the zip reader that read-excel-file uses. Declared sizes can be false. */
function assertWithinInflatedLimit(bytes: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    let inflatedByteCount = 0;
    let declaredByteCount = 0;
    const zipParser = Parse();

    function enforceLimit(entry: Entry, byteCount: number): void {
      if (byteCount <= LIMITS.importInflatedBytes) return;
      const limitMb = LIMITS.importInflatedBytes / BYTES_PER_MEGABYTE;
      reject(
        new DomainError('limit_exceeded', `This workbook is larger than the limit of ${limitMb} MB when unzipped.`),
      );
      entry.destroy();
      zipParser.destroy();
    }

    function countEntryBytes(entry: Entry): void {
      entry.on('error', reject).on('data', (chunk: Buffer) => {
        inflatedByteCount += chunk.length;
        enforceLimit(entry, inflatedByteCount);
      });
      // read-excel-file allocates the declared size, however few bytes follow.
      if ('uncompressedSize' in entry.vars) declaredByteCount += Number(entry.vars.uncompressedSize);
      enforceLimit(entry, declaredByteCount);
    }

    zipParser.on('entry', countEntryBytes).on('error', reject).on('finish', resolve).end(bytes);
  });
}

async function readSheets(bytes: Buffer) {
  try {
    await assertWithinInflatedLimit(bytes);
    return await readWorkbookSheets(bytes);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError(
      'unreadable_file',
      'This file is damaged or is not an XLSX workbook. Save it as XLSX or “CSV UTF-8”.',
    );
  }
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? '');
}

function* buildSheetRows(data: unknown[][]): Generator<SheetRow> {
  for (const [index, cells] of data.entries()) {
    const row = buildSheetRow(index + 1, cells.map(formatCell));
    if (row) yield row;
  }
}

/** Reads the sheet named `sheetName`, or the first sheet that has any rows. */
export async function readWorkbook(bytes: Buffer, sheetName?: string): Promise<Sheet> {
  const sheets = (await readSheets(bytes)).filter(({ data }) => data.length > 0);
  const chosenSheet = sheetName === undefined ? sheets[0] : sheets.find(({ sheet }) => sheet.trim() === sheetName);
  if (!chosenSheet) {
    const message =
      sheetName === undefined
        ? 'This workbook has no rows.'
        : `This workbook has no rows in a sheet named “${sheetName}”.`;
    throw new DomainError('unreadable_file', message);
  }
  return {
    sheetNames: sheets.map(({ sheet }) => sheet),
    sheetName: chosenSheet.sheet,
    readRows: () => buildSheetRows(chosenSheet.data),
  };
}
