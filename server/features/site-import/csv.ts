import { parse } from 'csv-parse';
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';

import { DomainError } from '@/domain/errors';
import type { ColumnMapping } from '@/domain/importFields';

import { chooseReading } from './headings';
import { buildSheetRow, readTopRows, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTE_COUNT = 64 * 1024;
// A byte order mark, and the line that Excel takes as the choice of delimiter and does not show as a row.
const PREAMBLE = /^\ufeff?("?sep=."?(\r\n|\n|\r))?/i;

function* splitBytes(bytes: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
  }
}

/**
 * Yields `bytes` in chunks. Removes the spaces around quoted fields, and escapes each field that starts with a quote
 * but is not a quoted field, because it would absorb the rows after it.
 */
function* repairQuotes(bytes: Buffer, delimiter: string): Generator<Buffer> {
  const boundary = `[${delimiter}\\r\\n]`;
  const quotedField = `("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`;
  const strayField = `("[^${delimiter}\\r\\n]*)`;
  const pattern = new RegExp(`(?<=^|${boundary}) *(?:${quotedField}|${strayField})`, 'g');

  let offset = 0;
  // Latin-1 gives each byte one character, so the index of a match is its offset in `bytes`.
  for (const match of bytes.toString('latin1').matchAll(pattern)) {
    const [field, quoted, stray = ''] = match;
    if (field === quoted) continue;
    yield* splitBytes(bytes.subarray(offset, match.index));
    yield Buffer.from(quoted ?? `"${stray.replaceAll('"', '""')}"`, 'latin1');
    offset = match.index + field.length;
  }
  yield* splitBytes(bytes.subarray(offset));
}

async function* parseRows(chunks: Iterable<Buffer>, delimiter: string): AsyncGenerator<SheetRow> {
  const records: AsyncIterable<string[]> = Readable.from(chunks).pipe(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_quotes: true,
      relax_column_count: true,
    }),
  );
  let rowNumber = 0;
  for await (const cells of records) {
    rowNumber += 1;
    const row = buildSheetRow(rowNumber, cells);
    if (row) yield row;
  }
}

async function detectDelimiter(bytes: Buffer, columnMapping?: ColumnMapping): Promise<string> {
  const sample = bytes.subarray(0, CHUNK_BYTE_COUNT);
  const readings: [string, SheetRow[]][] = [];
  for (const delimiter of DELIMITERS) {
    readings.push([delimiter, await readTopRows(parseRows(repairQuotes(sample, delimiter), delimiter))]);
  }
  return chooseReading(readings, columnMapping) ?? ',';
}

export async function readCsv(bytes: Buffer, columnMapping?: ColumnMapping): Promise<Sheet> {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new DomainError(
      'unreadable_file',
      'This file is neither UTF-8 text nor an XLSX workbook. Save it as “CSV UTF-8”, or upload the workbook.',
    );
  }

  const [preamble = ''] = PREAMBLE.exec(bytes.toString('utf8', 0, CHUNK_BYTE_COUNT)) ?? [];
  const content = bytes.subarray(Buffer.byteLength(preamble));
  const delimiter = await detectDelimiter(content, columnMapping);
  const chunks = [...repairQuotes(content, delimiter)];
  return { sheetNames: [], sheetName: null, readRows: () => parseRows(chunks, delimiter) };
}
