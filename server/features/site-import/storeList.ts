import type { ImportLayout, ImportOptions } from '@/domain/api/siteImport';
import { DomainError } from '@/domain/errors';

import { readCsv } from './csv';
import { buildLayout, findMappingProblem } from './layout';
import { createRowParser, type ParsedRow } from './rows';
import type { Sheet } from './sheet';
import { readWorkbook } from './workbook';

const BATCH_ROW_COUNT = 2000;
const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF';

export type StoreList = {
  layout: ImportLayout;
  mappingProblem: string | null;
  /** Each is the JSON of a `ParsedRow[]`, so that the main thread deserialises one batch at a time. */
  batches: string[];
  /** The keys of the valid rows, when the import updates existing sites. */
  updatedStoreKeys: string[];
};

export function decodeBatch(batch: string): ParsedRow[] {
  return JSON.parse(batch);
}

async function readSheet(bytes: Buffer, options: ImportOptions): Promise<Sheet> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === PDF_SIGNATURE)
    throw new DomainError(
      'unreadable_file',
      'This file is a PDF. Upload the store list as a CSV file or an XLSX workbook.',
    );
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes, options.sheetName) : readCsv(bytes, options.columnMapping);
}

/** Applies every check that needs only the file. */
export async function parseStoreList(bytes: Buffer, options: ImportOptions): Promise<StoreList> {
  const sheet = await readSheet(bytes, options);
  const layout = buildLayout(sheet, options);
  const list: StoreList = {
    layout,
    mappingProblem: findMappingProblem(layout, options),
    batches: [],
    updatedStoreKeys: [],
  };
  if (list.mappingProblem) return list;

  const parseRow = createRowParser(layout, options.storeIdPrefix);
  for (
    let startIndex = sheet.rows.length - layout.rowCount;
    startIndex < sheet.rows.length;
    startIndex += BATCH_ROW_COUNT
  ) {
    const rows = sheet.rows.slice(startIndex, startIndex + BATCH_ROW_COUNT).map(parseRow);
    list.batches.push(JSON.stringify(rows));
    if (options.onDuplicate === 'update') list.updatedStoreKeys.push(...listStoreKeys(rows));
  }
  return list;
}

export function listStoreKeys(rows: ParsedRow[]): string[] {
  return rows.flatMap((row) => ('storeKey' in row ? row.storeKey : []));
}
