import { showToast } from '@/components/common/toasts';
import type { ImportError } from '@/domain/api/siteImport';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS } from '@/domain/importFields';

const COLUMN_WIDTH = 22;
const TEXT_FORMAT = '@';
const TEMPLATE_ROW_COUNT = 2000;

/** Every cell is formatted as text, so leading zeros stay and nothing is read as a formula. */
async function downloadWorkbook(fileName: string, headings: string[], rows: string[][]): Promise<void> {
  const headingCells = headings.map((value) => ({ value, fontWeight: 'bold' as const }));
  const dataCells = rows.map((row) => row.map((value) => ({ value, type: String, format: TEXT_FORMAT })));
  const sheetOptions = { sheet: 'Sites', stickyRowsCount: 1, columns: headings.map(() => ({ width: COLUMN_WIDTH })) };
  try {
    const { default: writeWorkbook } = await import('write-excel-file/browser');
    await writeWorkbook([headingCells, ...dataCells], sheetOptions).toFile(fileName);
  } catch (error) {
    console.error(`Could not write "${fileName}"`, error);
    showToast('The file could not be made. Check your connection and try again.', 'error');
  }
}

export function downloadTemplate(): Promise<void> {
  const headings = IMPORT_FIELDS.filter((field) => field !== 'coordinates').map((field) => IMPORT_FIELD_LABELS[field]);
  const emptyStoreIdCells = Array.from({ length: TEMPLATE_ROW_COUNT }, () => ['']);
  return downloadWorkbook('Store list template.xlsx', headings, emptyStoreIdCells);
}

/** The report has the template's headings, so it imports again with no mapping. */
export function downloadErrorReport(sourceFileName: string, errors: ImportError[]): Promise<void> {
  const fields = IMPORT_FIELDS.filter((field) => errors.some(({ values }) => field in values));
  const headings = ['Row', 'Problem', ...fields.map((field) => IMPORT_FIELD_LABELS[field])];
  const rows = errors.map(({ rowNumber, message, values }) => [
    String(rowNumber),
    message,
    ...fields.map((field) => values[field] ?? ''),
  ]);
  return downloadWorkbook(`${sourceFileName.replace(/\.\w+$/, '')} (rows to fix).xlsx`, headings, rows);
}
