import type { ImportLayout, ImportOptions } from '@/domain/api/siteImport';
import { DomainError } from '@/domain/errors';

import { findHeading, findHeadingRow, nameColumns, resolveColumnMapping } from './headings';
import { findRow, readTopRows, type Sheet } from './sheet';

const ROW_SUMMARY_LENGTH = 80;

/** `rowCount` is 0: the caller counts the rows as it reads them. */
export async function buildLayout(
  { sheetNames, sheetName, readRows }: Sheet,
  options: ImportOptions,
): Promise<ImportLayout> {
  const { headingRowNumber, columnMapping } = options;
  const topRows = await readTopRows(readRows());
  const headingRow = headingRowNumber
    ? await findRow(readRows(), headingRowNumber)
    : findHeadingRow(topRows, columnMapping)?.row;
  if (!headingRow) {
    throw new DomainError(
      'unreadable_file',
      headingRowNumber ? `Row ${headingRowNumber} has no headings.` : 'This file has no rows.',
    );
  }

  const headings = nameColumns(headingRow.cells);
  return {
    sheetNames,
    sheetName,
    headingRowNumber: headingRow.rowNumber,
    topRows: topRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      text: cells.filter(Boolean).join(', ').slice(0, ROW_SUMMARY_LENGTH),
    })),
    headings,
    columnMapping: resolveColumnMapping(headings, columnMapping),
    rowCount: 0,
  };
}

/** Says why no row can be read with this layout, or returns null. */
export function findMappingProblem(
  { headings, headingRowNumber, columnMapping }: ImportLayout,
  options: ImportOptions,
): string | null {
  const unknownHeading = Object.values(options.columnMapping ?? {}).find(
    (text) => text && !findHeading(headings, text),
  );
  if (unknownHeading) return `Row ${headingRowNumber} has no column named “${unknownHeading}”.`;
  if (!columnMapping.storeId && !options.storeIdPrefix) {
    return `No store ID column was found in row ${headingRowNumber}. Choose its column, or have store IDs generated.`;
  }
  if (!columnMapping.name && options.onDuplicate !== 'update') {
    return `No name column was found in row ${headingRowNumber}. Choose the column with the store's name.`;
  }
  if (!columnMapping.coordinates && !columnMapping.latitude !== !columnMapping.longitude) {
    return 'Choose a column for both latitude and longitude, or for neither.';
  }
  return null;
}
