import type { Cell, CellObject, FileContent, Row, Sheet } from 'write-excel-file/node';

import { colors } from '@/constants/theme';
import { getDecimalCount, sumAmounts } from '@/domain/money';

import type { PricedElement } from './content';

export type TrackerSheet = Sheet<FileContent>;

export type Column<Item> = {
  heading: string;
  /** In characters. */
  width: number;
  align?: 'right';
  getCell: (item: Item) => Cell;
};

const DATE_FORMAT = 'd mmm yyyy';

// A spreadsheet converts such text to a formula or a number when its cell is edited, unless the cell's format is Text.
const CONVERTIBLE_TEXT = /^[=+\-@]|^[\d\s./E-]+$/;
const TEXT_FORMAT = '@';

function protectText(cell: Cell): Cell {
  return typeof cell === 'string' && CONVERTIBLE_TEXT.test(cell) ? { value: cell, format: TEXT_FORMAT } : cell;
}

/** `calendarDate` is YYYY-MM-DD. It is parsed as midnight UTC, which the workbook stores as a whole day. */
export function buildDateCell(calendarDate: string | null): Cell {
  return calendarDate ? new Date(calendarDate) : null;
}

/** The total area of `elements`. */
export function buildAreaCell(elements: PricedElement[]): CellObject {
  return { value: Number(sumAmounts(elements.map((element) => element.areaSqFt))), format: '#,##0.00' };
}

export function buildAmountCell(amount: string, currency: string): CellObject {
  const decimalCount = getDecimalCount(currency);
  return { value: Number(amount), format: decimalCount === 0 ? '#,##0' : `#,##0.${'0'.repeat(decimalCount)}` };
}

/** The total estimate of `elements`, which is unknown while one of them has no rate. */
export function buildEstimateCell(elements: PricedElement[], currency: string): CellObject {
  const amounts = elements.map((element) => element.amount);
  if (amounts.every((amount) => amount !== null)) return buildAmountCell(sumAmounts(amounts), currency);
  return { value: 'Rate missing', align: 'right', textColor: colors.warning };
}

export function buildHeadingRow(columns: Pick<Column<never>, 'heading' | 'align'>[]): Row {
  return columns.map(({ heading, align }) => ({
    value: heading,
    align,
    alignVertical: 'top',
    // Leaves room under the heading for its filter button.
    height: 32,
    fontWeight: 'bold',
    textColor: colors.white,
    backgroundColor: colors.primary,
  }));
}

/** Builds a filterable sheet with frozen headings, one row for each of `items`, and `footerRows` outside the filter. */
export function buildListSheet<Item>(
  name: string,
  columns: Column<Item>[],
  items: Item[],
  footerRows: Row[] = [],
): TrackerSheet {
  const itemRows = items.map((item) => columns.map((column) => protectText(column.getCell(item))));
  return {
    sheet: name,
    data: [buildHeadingRow(columns), ...itemRows, ...footerRows],
    columns: columns.map(({ width }) => ({ width })),
    autoFilter: { from: { row: 1, column: 1 }, to: { row: items.length + 1, column: columns.length } },
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    dateFormat: DATE_FORMAT,
    orientation: 'landscape',
  };
}
