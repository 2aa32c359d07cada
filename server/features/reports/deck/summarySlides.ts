import type PptxGenJS from 'pptxgenjs';

import { colors } from '@/constants/theme';
import type { SiteElement } from '@/domain/api/visits';
import { formatArea } from '@/domain/elements';
import { formatQuantity } from '@/domain/text';
import { groupByLabel, sumQuantities, sumRoundedAreas, type Group } from '@/server/features/reports/totals';
import { splitIntoChunks } from '@/utils/chunks';
import { joinDetails } from '@/utils/formatText';

import { addLabelledValue, addPanel, addTable, type TableColumn } from './drawing';
import { BODY, getColumn, insetBox, splitVertically } from './geometry';
import { formatApprovalStatus, formatCoverage, formatDeckDate } from './labels';
import { addContentSlide } from './layouts';
import type { Deck, DeckSite } from './types';

export type IndexEntry = { site: DeckSite; slideNumber: number };

const MAX_GROUP_COUNT = 9;
const INDEX_ROW_COUNT = 14;
const MAX_SUMMARY_ROW_HEIGHT = 0.58;
const SECTION_GAP = 0.3;

const TYPE_COLUMNS: TableColumn[] = [
  { heading: 'Element type', widthShare: 0.52 },
  { heading: 'Pieces', widthShare: 0.18, align: 'right' },
  { heading: 'Area (sq ft)', widthShare: 0.3, align: 'right' },
];
const REGION_COLUMNS: TableColumn[] = [
  { heading: 'Region', widthShare: 0.52 },
  { heading: 'Sites', widthShare: 0.18, align: 'right' },
  { heading: 'Area (sq ft)', widthShare: 0.3, align: 'right' },
];
const INDEX_COLUMNS: TableColumn[] = [
  { heading: 'Store ID', widthShare: 0.13 },
  { heading: 'Name', widthShare: 0.3 },
  { heading: 'City', widthShare: 0.14 },
  { heading: 'Visited', widthShare: 0.11 },
  { heading: 'Status', widthShare: 0.14 },
  { heading: 'Area (sq ft)', widthShare: 0.11, align: 'right' },
  { heading: 'Slide', widthShare: 0.07, align: 'right' },
];

/** Returns the elements that count towards totals: all but those marked "Not installed". */
function listCountedElements({ elements, submission }: DeckSite): SiteElement[] {
  const skippedInstallations = submission.installations.filter(({ installDate }) => installDate === null);
  return elements.filter(({ id }) => !skippedInstallations.some(({ elementId }) => elementId === id));
}

/** Always has two decimals, so that the figures of a column line up. */
function formatAreaCell(elements: SiteElement[]): string {
  return sumRoundedAreas(elements).toNumber().toLocaleString('en-GB', { minimumFractionDigits: 2 });
}

function formatPieceCount(elements: SiteElement[]): string {
  return sumQuantities(elements).toLocaleString('en-GB');
}

function formatVisitPeriod(deck: Deck): string {
  const checkInTimes = deck.sites.map((site) => site.submission.checkInAt).sort();
  const dates = [...checkInTimes.slice(0, 1), ...checkInTimes.slice(-1)].map((time) => formatDeckDate(deck, time));
  return `Visited ${[...new Set(dates)].join(' – ')}`;
}

/** Sorts the largest groups first, and merges those that do not fit in the table. */
function limitGroups<Item>(groups: Group<Item>[]): Group<Item>[] {
  const sortedGroups = groups.toSorted((first, second) => second.items.length - first.items.length);
  if (sortedGroups.length <= MAX_GROUP_COUNT) return sortedGroups;
  const mergedGroups = sortedGroups.splice(MAX_GROUP_COUNT - 1);
  return [
    ...sortedGroups,
    { label: `${mergedGroups.length} others`, items: mergedGroups.flatMap(({ items }) => items) },
  ];
}

function buildTypeRows(elements: SiteElement[]): string[][] {
  const groups = [
    ...limitGroups(groupByLabel(elements, (element) => element.type)),
    { label: 'Total', items: elements },
  ];
  return groups.map(({ label, items }) => [label, formatPieceCount(items), formatAreaCell(items)]);
}

function buildRegionRows(sites: DeckSite[]): string[][] {
  const groups = [
    ...limitGroups(groupByLabel(sites, (site) => site.region || 'No region')),
    { label: 'Total', items: sites },
  ];
  return groups.map(({ label, items }) => [
    label,
    String(items.length),
    formatAreaCell(items.flatMap(listCountedElements)),
  ]);
}

export function addSummarySlide(presentation: PptxGenJS, deck: Deck): void {
  const { sites } = deck;
  const elements = sites.flatMap(listCountedElements);
  const skippedCount = sites.flatMap((site) => site.elements).length - elements.length;
  const subtitle = joinDetails(
    formatCoverage(deck),
    formatVisitPeriod(deck),
    skippedCount > 0 && `The totals leave out ${formatQuantity(skippedCount, 'element')} that could not be installed`,
  );
  const slide = addContentSlide(presentation, { overline: deck.client, title: 'Summary', subtitle });
  const [figureRow, tableRow] = splitVertically(BODY, 1.08, SECTION_GAP);

  const workLabel = deck.kind === 'recce_deck' ? 'measured' : 'installed';
  const figures = [
    { label: 'Sites', value: String(sites.length) },
    { label: 'Approved', value: `${sites.filter((site) => site.isApproved).length} of ${sites.length}` },
    { label: `Pieces ${workLabel}`, value: formatPieceCount(elements) },
    { label: `Area ${workLabel}`, value: formatArea(sumRoundedAreas(elements)) },
  ];
  figures.forEach(({ label, value }, index) => {
    const box = getColumn(figureRow, index, figures.length, SECTION_GAP);
    addPanel(slide, box);
    addLabelledValue(slide, label, value, insetBox(box, 0.2), { fontSize: 24, bold: true, color: colors.primary });
  });

  const typeRows = buildTypeRows(elements);
  const regionRows = buildRegionRows(sites);
  const rowHeight = Math.min(MAX_SUMMARY_ROW_HEIGHT, tableRow.h / (Math.max(typeRows.length, regionRows.length) + 1));
  const style = { rowHeight, fontSize: 13, hasTotalRow: true };
  addTable(slide, { columns: TYPE_COLUMNS, rows: typeRows, ...style }, getColumn(tableRow, 0, 2, SECTION_GAP));
  addTable(slide, { columns: REGION_COLUMNS, rows: regionRows, ...style }, getColumn(tableRow, 1, 2, SECTION_GAP));
}

export function addIndexSlides(presentation: PptxGenJS, deck: Deck, entries: IndexEntry[]): void {
  const rows = entries.map(({ site, slideNumber }) => [
    site.storeId,
    site.name,
    site.city,
    formatDeckDate(deck, site.submission.checkInAt),
    formatApprovalStatus(site),
    formatAreaCell(listCountedElements(site)),
    String(slideNumber),
  ]);
  const header = { overline: deck.client, title: 'Site index', subtitle: formatCoverage(deck) };
  for (const slideRows of splitIntoChunks(rows, INDEX_ROW_COUNT)) {
    const table = { columns: INDEX_COLUMNS, rows: slideRows, rowHeight: BODY.h / (INDEX_ROW_COUNT + 1), fontSize: 11 };
    addTable(addContentSlide(presentation, header), table, BODY);
  }
}
