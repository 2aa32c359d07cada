import { DomainError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { formatQuantity } from '@/domain/text';

/** A row with at least one value. Its cells are trimmed, and `rowNumber` counts the empty rows above it. */
export type SheetRow = { rowNumber: number; cells: string[] };

type SheetRows = Iterable<SheetRow> | AsyncIterable<SheetRow>;

/** Each call of `readRows` starts at the first row. */
export type Sheet = { sheetNames: string[]; sheetName: string | null; readRows: () => SheetRows };

/** The heading row is one of the first rows. */
const TOP_ROW_COUNT = 30;

const MAX_COLUMN_COUNT = 500;
// Control characters other than tab and line breaks, and the zero-width space.
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n\r]|\u200b/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;

function cleanCell(cell: string): string {
  if (PRINTABLE_ASCII.test(cell)) return cell.trim();
  return cell.replace(INVISIBLE_CHARACTERS, '').replaceAll('\u00a0', ' ').trim();
}

/** Returns null for an empty row. */
export function buildSheetRow(rowNumber: number, rawCells: string[]): SheetRow | null {
  const cells = rawCells.map(cleanCell);
  const columnCount = cells.findLastIndex(Boolean) + 1;
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new DomainError('limit_exceeded', `Row ${rowNumber} has more than the limit of ${MAX_COLUMN_COUNT} columns.`);
  }
  return columnCount === 0 ? null : { rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) };
}

export async function readTopRows(rows: SheetRows): Promise<SheetRow[]> {
  const topRows: SheetRow[] = [];
  for await (const row of rows) {
    if (topRows.push(row) === TOP_ROW_COUNT) break;
  }
  return topRows;
}

export async function findRow(rows: SheetRows, rowNumber: number): Promise<SheetRow | undefined> {
  for await (const row of rows) {
    if (row.rowNumber >= rowNumber) return row.rowNumber === rowNumber ? row : undefined;
  }
  return undefined;
}

export function assertWithinRowLimit(dataRowCount: number): void {
  if (dataRowCount > LIMITS.importRowCount) {
    const limit = formatQuantity(LIMITS.importRowCount, 'row');
    throw new DomainError(
      'limit_exceeded',
      `This list has more than the limit of ${limit}. Split it into several files.`,
    );
  }
}
