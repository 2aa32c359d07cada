import type { CellObject, Row } from 'write-excel-file/node';

import { colors } from '@/constants/theme';
import { RATE_UNIT_LABELS } from '@/domain/api/rates';
import { formatElementSize } from '@/domain/elements';
import { groupByLabel, sumQuantities } from '@/server/features/reports/totals';

import {
  buildAmountCell,
  buildAreaCell,
  buildEstimateCell,
  buildHeadingRow,
  buildListSheet,
  type Column,
  type TrackerSheet,
} from './cells';
import type { PricedElement, PricedSite, TrackerContent } from './content';

type Line = { site: PricedSite; element: PricedElement };

const SUBTOTAL_STYLE = { fontWeight: 'bold', backgroundColor: colors.tint } as const;

const PRODUCTION_COLUMNS: Column<Line>[] = [
  { heading: 'Store ID', width: 14, getCell: ({ site }) => site.storeId },
  { heading: 'Name', width: 30, getCell: ({ site }) => site.name },
  { heading: 'City', width: 16, getCell: ({ site }) => site.city },
  { heading: 'Vendor', width: 24, getCell: ({ site }) => site.vendorName },
  { heading: 'Element type', width: 22, getCell: ({ element }) => element.type },
  { heading: 'Size as measured', width: 19, getCell: ({ element }) => formatElementSize(element) },
  { heading: 'Width (cm)', width: 13, align: 'right', getCell: ({ element }) => element.widthCm },
  { heading: 'Height (cm)', width: 13, align: 'right', getCell: ({ element }) => element.heightCm },
  { heading: 'Quantity', width: 11, align: 'right', getCell: ({ element }) => element.qty },
  { heading: 'Area (sq ft)', width: 14, align: 'right', getCell: ({ element }) => buildAreaCell([element]) },
];

function buildEstimateColumns(currency: string): Column<Line>[] {
  return [
    {
      heading: `Rate (${currency})`,
      width: 13,
      align: 'right',
      getCell: ({ element }) => element.rate && buildAmountCell(element.rate, currency),
    },
    { heading: 'Per', width: 8, getCell: ({ element }) => element.rate && RATE_UNIT_LABELS[element.unit] },
    {
      heading: `Estimate (${currency})`,
      width: 17,
      align: 'right',
      getCell: ({ element }) => buildEstimateCell([element], currency),
    },
  ];
}

export function buildElementsSheet({ sites, hasEstimates, currency }: TrackerContent): TrackerSheet {
  const columns: Column<Line>[] = [
    ...PRODUCTION_COLUMNS,
    ...(hasEstimates ? buildEstimateColumns(currency) : []),
    { heading: 'Notes', width: 50, getCell: ({ element }) => element.notes },
  ];
  const lines = sites.flatMap((site) => site.elements.map((element) => ({ site, element })));
  return buildListSheet('Elements', columns, lines);
}

/** Totals each element type, first for all vendors together and then for each vendor. */
export function buildElementTotalsSheet({ sites, hasEstimates, currency }: TrackerContent): TrackerSheet {
  const columns: Omit<Column<never>, 'getCell'>[] = [
    { heading: 'Vendor', width: 30 },
    { heading: 'Element type', width: 26 },
    { heading: 'Quantity', width: 12, align: 'right' },
    { heading: 'Area (sq ft)', width: 16, align: 'right' },
  ];
  if (hasEstimates) columns.push({ heading: `Estimate (${currency})`, width: 20, align: 'right' });

  function buildTotalRow(vendorLabel: string, typeLabel: string, elements: PricedElement[]): CellObject[] {
    const cells = [
      { value: vendorLabel },
      { value: typeLabel },
      { value: sumQuantities(elements) },
      buildAreaCell(elements),
    ];
    return hasEstimates ? [...cells, buildEstimateCell(elements, currency)] : cells;
  }

  function buildVendorRows(vendorLabel: string, vendorSites: PricedSite[]): Row[] {
    const elements = vendorSites.flatMap((site) => site.elements);
    const typeGroups = groupByLabel(elements, (element) => element.type);
    const typeRows = typeGroups.map(({ label, items }) => buildTotalRow(vendorLabel, label, items));
    const subtotalRow = buildTotalRow(vendorLabel, 'Total', elements).map((cell) => ({ ...cell, ...SUBTOTAL_STYLE }));
    return [...typeRows, subtotalRow, []];
  }

  const producedSites = sites.filter((site) => site.elements.length > 0);
  const vendorGroups = groupByLabel(producedSites, (site) => site.vendorName ?? 'No vendor');
  return {
    sheet: 'Element totals',
    data: [
      buildHeadingRow(columns),
      ...buildVendorRows('All vendors', producedSites),
      ...vendorGroups.flatMap(({ label, items }) => buildVendorRows(label, items)),
    ],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    orientation: 'landscape',
  };
}
