import { parse } from 'csv-parse/sync';

import { DomainError } from '@/domain/errors';
import type { ColumnMapping } from '@/domain/importFields';

import { chooseReading } from './headings';
import { assertWithinRowLimit, buildSheetRow, TOP_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
// Excel takes this line as the choice of delimiter, and does not show it as a row.
const DELIMITER_HINT = /^"?sep=."?(\r\n|\n|\r)/i;

function createEncodingError(): DomainError {
  return new DomainError(
    'unreadable_file',
    'This file is neither UTF-8 text nor an XLSX workbook. Save it as “CSV UTF-8”, or upload the workbook.',
  );
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

/** Escapes each field that starts with a quote but is not a quoted field. It would absorb the rows after it. */
function escapeStrayQuotes(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\r\\n]`;
  const quotedField = `("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`;
  const strayField = `("[^${delimiter}\\r\\n]*)`;
  return text.replace(
    new RegExp(`(?<=^|${boundary}) *(?:${quotedField}|${strayField})`, 'g'),
    (_match, quoted: string | undefined, stray: string) => quoted ?? `"${stray.replaceAll('"', '""')}"`,
  );
}

function parseRows(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(escapeStrayQuotes(text, delimiter), {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record(cells, info) {
      const row = buildSheetRow(info.records + info.empty_lines, cells);
      if (row) rows.push(row);
      assertWithinRowLimit(rows.length - TOP_ROW_COUNT);
      return null;
    },
  });
  return rows;
}

export function readCsv(bytes: Uint8Array, columnMapping?: ColumnMapping): Sheet {
  const text = decodeUtf8(bytes).replace(DELIMITER_HINT, '');
  if (text.includes('\0')) throw createEncodingError();

  const sample = text.slice(0, SAMPLE_LENGTH);
  const delimiter = chooseReading(
    DELIMITERS.map((candidate) => [candidate, parseRows(sample, candidate).slice(0, TOP_ROW_COUNT)]),
    columnMapping,
  );
  return { sheetNames: [], sheetName: null, rows: parseRows(text, delimiter ?? ',') };
}
