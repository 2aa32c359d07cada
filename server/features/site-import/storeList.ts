import type { ImportLayout, ImportOptions } from '@/domain/api/siteImport';
import { DomainError } from '@/domain/errors';

import { readCsv } from './csv';
import { buildLayout, findMappingProblem } from './layout';
import { BATCH_ROW_COUNT, encodeBatch, type RowBatch } from './rowBatch';
import { createRowParser, type ParsedRow } from './rows';
import { assertWithinRowLimit, type Sheet } from './sheet';
import { readWorkbook } from './workbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF';

export type StoreList = { layout: ImportLayout; mappingProblem: string | null; batches: RowBatch[] };

async function readSheet(bytes: Buffer, options: ImportOptions): Promise<Sheet> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === PDF_SIGNATURE) {
    throw new DomainError(
      'unreadable_file',
      'This file is a PDF. Upload the store list as a CSV file or an XLSX workbook.',
    );
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes, options.sheetName) : readCsv(bytes, options.columnMapping);
}

/** Applies every check that needs only the file. */
export async function parseStoreList(bytes: Buffer, options: ImportOptions): Promise<StoreList> {
  const sheet = await readSheet(bytes, options);
  const layout = await buildLayout(sheet, options);
  const mappingProblem = findMappingProblem(layout, options);
  const parseRow = createRowParser(layout, options.storeIdPrefix);

  const batches: RowBatch[] = [];
  const pendingRows: ParsedRow[] = [];
  for await (const row of sheet.readRows()) {
    if (row.rowNumber <= layout.headingRowNumber) continue;
    layout.rowCount += 1;
    assertWithinRowLimit(layout.rowCount);
    if (!mappingProblem) pendingRows.push(parseRow(row));
    if (pendingRows.length === BATCH_ROW_COUNT) batches.push(encodeBatch(pendingRows.splice(0)));
  }
  if (pendingRows.length > 0) batches.push(encodeBatch(pendingRows));
  return { layout, mappingProblem, batches };
}
