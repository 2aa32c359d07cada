import type { Row } from 'write-excel-file/node';

import { COST_CATEGORY_LABELS, type CostItem } from '@/domain/api/costs';
import { sumAmounts } from '@/domain/money';
import { STATUS_LABELS, type CostStatus } from '@/domain/statuses';
import { getCalendarDate } from '@/server/features/reports/timeZone';

import { buildAmountCell, buildDateCell, buildListSheet, type Column, type TrackerSheet } from './cells';
import type { TrackerContent } from './content';

export function buildCostsSheet(costs: CostItem[], { currency, timeZone }: TrackerContent): TrackerSheet {
  const amountColumn: Column<CostItem> = {
    heading: `Amount (${currency})`,
    width: 17,
    align: 'right',
    getCell: (cost) => buildAmountCell(cost.amount, currency),
  };
  const columns: Column<CostItem>[] = [
    { heading: 'Store ID', width: 14, getCell: (cost) => cost.storeId },
    { heading: 'Name', width: 30, getCell: (cost) => cost.siteName ?? 'Whole project' },
    { heading: 'Category', width: 13, getCell: (cost) => COST_CATEGORY_LABELS[cost.category] },
    { heading: 'Description', width: 40, getCell: (cost) => cost.description },
    { heading: 'Status', width: 16, getCell: (cost) => STATUS_LABELS[cost.status] },
    amountColumn,
    {
      heading: 'Date',
      width: 14,
      align: 'right',
      getCell: (cost) => buildDateCell(getCalendarDate(cost.createdAt, timeZone)),
    },
    { heading: 'Vendor', width: 24, getCell: (cost) => cost.vendorName },
    { heading: 'Submitted by', width: 20, getCell: (cost) => cost.createdByName },
    { heading: 'Comment', width: 40, getCell: (cost) => cost.comment },
  ];

  function buildTotalRow(status: CostStatus): Row {
    const total = sumAmounts(costs.filter((cost) => cost.status === status).map((cost) => cost.amount));
    return [
      ...Array<null>(columns.indexOf(amountColumn) - 1).fill(null),
      { value: `Total ${STATUS_LABELS[status].toLowerCase()}`, fontWeight: 'bold' },
      { ...buildAmountCell(total, currency), fontWeight: 'bold' },
    ];
  }

  return buildListSheet('Costs', columns, costs, [[], buildTotalRow('approved'), buildTotalRow('pending')]);
}
