import { z } from 'zod';

import type { ImportLayout, ImportRow } from '@/domain/api/siteImport';
import { siteInputSchema } from '@/domain/api/sites';
import type { Point } from '@/domain/geo';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS, type ImportField, type ImportValues } from '@/domain/importFields';
import { LIMITS } from '@/domain/limits';
import { formatQuantity, toComparisonKey } from '@/domain/text';

import { parseLocation } from './coordinates';
import type { SheetRow } from './sheet';

export type ValidRow = ImportRow & { storeId: string; storeKey: string; location: Point | null };
export type ParsedRow = ValidRow | (ImportRow & { problem: string });

const GENERATED_ID_DIGIT_COUNT = 4;
// A spreadsheet shortens a long number to this form when it saves a CSV file, and its last digits are lost.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const LINE_BREAK_OR_TAB = /[\r\n\t]/;

const rowSchema = z.compile(siteInputSchema.partial({ name: true }));

/** Joins the lines of a cell, so that a site's fields are single lines. */
function joinLines(field: ImportField, cell: string): string {
  if (!LINE_BREAK_OR_TAB.test(cell)) return cell;
  const lines = cell
    .split(LINE_BREAK_OR_TAB)
    .map((line) => line.trim())
    .filter(Boolean);
  return field === 'address' ? lines.join(', ').replaceAll(',,', ',') : lines.join(' ');
}

function findValueProblem(values: ImportValues, layout: ImportLayout): string | undefined {
  if (values.storeId === layout.columnMapping.storeId && values.name === layout.columnMapping.name) {
    return 'This row repeats the headings';
  }
  const overlongField = IMPORT_FIELDS.find((field) => (values[field]?.length ?? 0) > LIMITS.textLength);
  if (overlongField) {
    return `${IMPORT_FIELD_LABELS[overlongField]} has more than ${formatQuantity(LIMITS.textLength, 'character')}`;
  }
  if (SCIENTIFIC_NOTATION.test(values.storeId ?? '')) {
    return `Store ID ${values.storeId} was shortened by a spreadsheet. Format its column as text, or upload the workbook`;
  }
  return rowSchema.safeParse(values).error?.issues[0]?.message;
}

/** Returns a function that parses the data rows of one file, which must be passed to it in order. */
export function createRowParser(layout: ImportLayout, storeIdPrefix?: string): (row: SheetRow) => ParsedRow {
  const { headings, columnMapping } = layout;
  const columns = IMPORT_FIELDS.map((field) => ({ field, index: headings.indexOf(columnMapping[field] ?? '') })).filter(
    ({ index }) => index >= 0,
  );
  const rowNumbersByStoreKey = new Map<string, number>();
  let sequenceNumber = 0;

  return function parseRow({ rowNumber, cells }) {
    sequenceNumber += 1;
    const values: ImportValues = {};
    for (const { field, index } of columns) values[field] = joinLines(field, cells[index] ?? '');
    // The same list always gets the same IDs, so importing it twice flags its rows instead of doubling the sites.
    if (storeIdPrefix) {
      values.storeId ||= storeIdPrefix + String(sequenceNumber).padStart(GENERATED_ID_DIGIT_COUNT, '0');
    }

    const hasExtraCells = cells.slice(headings.length).some(Boolean);
    const problem = hasExtraCells
      ? 'This row has more cells than there are headings. Put quotes around any value that contains the separator'
      : findValueProblem(values, layout);
    if (problem) return { rowNumber, values, problem };

    const location = parseLocation(values);
    if (location && 'problem' in location) return { rowNumber, values, problem: location.problem };

    const { storeId = '' } = values;
    const storeKey = toComparisonKey(storeId);
    const firstRowNumber = rowNumbersByStoreKey.get(storeKey);
    if (firstRowNumber) return { rowNumber, values, problem: `Duplicate store ID: row ${firstRowNumber} has it too` };
    rowNumbersByStoreKey.set(storeKey, rowNumber);
    return { rowNumber, values, storeId, storeKey, location };
  };
}
