import { IMPORT_FIELD_LABELS } from '@/domain/importFields';
import { getSiteStatusLabel, OUTCOME_LABELS, STATUS_LABELS } from '@/domain/statuses';
import { getCalendarDate } from '@/server/features/reports/timeZone';
import { joinDetails } from '@/utils/formatText';

import {
  buildAreaCell,
  buildDateCell,
  buildEstimateCell,
  buildListSheet,
  type Column,
  type TrackerSheet,
} from './cells';
import type { PricedSite, TrackerContent } from './content';

/** These columns have the import's own headings, so the sheet imports without a mapping. */
const IMPORTED_COLUMNS: Column<PricedSite>[] = [
  { heading: IMPORT_FIELD_LABELS.storeId, width: 14, getCell: (site) => site.storeId },
  { heading: IMPORT_FIELD_LABELS.name, width: 30, getCell: (site) => site.name },
  { heading: IMPORT_FIELD_LABELS.address, width: 34, getCell: (site) => site.address },
  { heading: IMPORT_FIELD_LABELS.city, width: 16, getCell: (site) => site.city },
  { heading: IMPORT_FIELD_LABELS.region, width: 14, getCell: (site) => site.region },
  { heading: IMPORT_FIELD_LABELS.latitude, width: 12, align: 'right', getCell: (site) => site.location?.latitude },
  { heading: IMPORT_FIELD_LABELS.longitude, width: 12, align: 'right', getCell: (site) => site.location?.longitude },
  { heading: IMPORT_FIELD_LABELS.contactRole, width: 16, getCell: (site) => site.contactRole },
  { heading: IMPORT_FIELD_LABELS.contactPhone, width: 18, getCell: (site) => site.contactPhone },
  { heading: IMPORT_FIELD_LABELS.vendor, width: 24, getCell: (site) => site.vendorName },
];

function formatRemarks({ isCancelled, outcome, rejection }: PricedSite): string {
  return joinDetails(isCancelled && STATUS_LABELS.cancelled, outcome && OUTCOME_LABELS[outcome], rejection?.comment);
}

export function buildSitesSheet({ sites, hasEstimates, currency, timeZone }: TrackerContent): TrackerSheet {
  const estimateColumn: Column<PricedSite> = {
    heading: `Estimate (${currency})`,
    width: 17,
    align: 'right',
    getCell: ({ elements }) => (elements.length > 0 ? buildEstimateCell(elements, currency) : null),
  };
  const columns: Column<PricedSite>[] = [
    ...IMPORTED_COLUMNS,
    { heading: 'Assignee', width: 20, getCell: (site) => site.assigneeName },
    {
      heading: 'Recce',
      width: 16,
      getCell: (site) => getSiteStatusLabel(site.recceStatus, site.rejection?.kind === 'recce'),
    },
    {
      heading: 'Deployment',
      width: 21,
      getCell: (site) => getSiteStatusLabel(site.deployStatus, site.rejection?.kind === 'deploy'),
    },
    {
      heading: 'Recce date',
      width: 14,
      align: 'right',
      getCell: ({ surveyedAt }) => buildDateCell(surveyedAt && getCalendarDate(surveyedAt, timeZone)),
    },
    { heading: 'Install date', width: 14, align: 'right', getCell: (site) => buildDateCell(site.installDate) },
    {
      heading: 'Area (sq ft)',
      width: 14,
      align: 'right',
      getCell: ({ elements }) => (elements.length > 0 ? buildAreaCell(elements) : null),
    },
    ...(hasEstimates ? [estimateColumn] : []),
    { heading: 'Remarks', width: 40, getCell: formatRemarks },
  ];
  return buildListSheet('Sites', columns, sites);
}
