import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from '@/domain/importFields';

import type { SheetRow } from './sheet';

const STORE_WORDS = ['store', 'outlet', 'dealer', 'dealers', 'site', 'shop', 'retailer', 'branch'];
const ID_WORDS = ['id', 'code', 'number', 'no'];

function combineWords(prefixes: string[], suffixes: string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
}

/** The heading keys of each field, best match first. A serial number is absent on purpose: it is never the ID. */
const HEADING_KEYS: Record<ImportField, string[]> = {
  storeId: [...combineWords(STORE_WORDS, ID_WORDS), 'id', 'code'],
  name: [
    ...combineWords(STORE_WORDS, ['name']),
    'name',
    ...combineWords(['nameof', 'nameofthe'], STORE_WORDS),
    'store',
    'shop',
    'outlet',
    'dealer',
  ],
  address: [
    'address',
    ...combineWords(['street', 'full', ...STORE_WORDS], ['address']),
    'address1',
    'addressline1',
    'street',
  ],
  city: ['city', 'town', 'citytown', 'towncity', 'cityname', 'townname'],
  region: ['region', 'zone', 'state', 'stateprovince', 'province'],
  latitude: ['latitude', 'lat', 'latitud'],
  longitude: ['longitude', 'lng', 'long', 'lon', 'longitud'],
  coordinates: [
    'coordinates',
    'latlong',
    'latlng',
    'latlon',
    'latitudelongitude',
    'gps',
    'gpscoordinates',
    'gpslocation',
    'geolocation',
  ],
  contactRole: ['contactrole', 'designation'],
  contactPhone: [
    'contactphone',
    ...combineWords(['mobile', 'phone', 'telephone'], ['', 'number', 'no']),
    'contactnumber',
    'contactno',
  ],
  assigneeEmail: ['assigneeemail', 'fieldexecutiveemail', 'surveyoremail'],
  vendor: ['vendor', 'vendorname'],
};

/** Reduces a heading to its lower-case letters and digits. "Store #" reads as "Store No". */
function toHeadingKey(heading: string): string {
  return heading
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('#', 'no')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

type HeadingCandidate = { row: SheetRow; matchCount: number; filledCellCount: number };

function compareCandidates(first: HeadingCandidate, second: HeadingCandidate): number {
  return second.matchCount - first.matchCount || second.filledCellCount - first.filledCellCount;
}

/**
 * Finds the row with the most known or mapped headings. Rows with less than half the cells of the widest row are
 * titles, and a single match can be a value, so without two matches the first other row is the heading row.
 */
export function findHeadingRow(topRows: SheetRow[], columnMapping: ColumnMapping = {}): HeadingCandidate | undefined {
  const knownKeys = new Set([...Object.values(HEADING_KEYS).flat(), ...Object.values(columnMapping).map(toHeadingKey)]);
  const candidates = topRows.map((row) => {
    const filledCells = row.cells.filter(Boolean);
    const matches = new Set(filledCells.map(toHeadingKey).filter((key) => key && knownKeys.has(key)));
    return { row, matchCount: matches.size, filledCellCount: filledCells.length };
  });
  const [bestMatch] = candidates.toSorted(compareCandidates);
  if (bestMatch && bestMatch.matchCount >= 2) return bestMatch;
  const maxCellCount = Math.max(...candidates.map((candidate) => candidate.filledCellCount));
  return candidates.find((candidate) => candidate.filledCellCount > maxCellCount / 2);
}

/** Returns the key of the reading of a file that has the best-matching heading row. */
export function chooseReading<Key>(readings: [Key, SheetRow[]][], columnMapping?: ColumnMapping): Key | undefined {
  const candidates = readings.flatMap(([key, topRows]) => {
    const candidate = findHeadingRow(topRows, columnMapping);
    return candidate ? [{ ...candidate, key }] : [];
  });
  return candidates.sort(compareCandidates)[0]?.key;
}

/** Gives an empty or repeated heading a unique name, so that every column can be mapped. */
export function nameColumns(cells: string[]): string[] {
  return cells.map((cell, index) => {
    if (!cell) return `Column ${index + 1}`;
    const heading = cell.replace(/\s+/g, ' ');
    return cells.indexOf(cell) === index ? heading : `${heading} (column ${index + 1})`;
  });
}

export function findHeading(headings: string[], text: string): string | undefined {
  const key = toHeadingKey(text);
  return headings.includes(text) ? text : headings.find((heading) => key && toHeadingKey(heading) === key);
}

/** Maps each field to the heading that `overrides` names or, without an override, to a recognised heading. */
export function resolveColumnMapping(headings: string[], overrides: ColumnMapping = {}): ColumnMapping {
  const chosenHeadings = Object.values(overrides).map((text) => findHeading(headings, text));
  const freeHeadings = headings.filter((heading) => !chosenHeadings.includes(heading));
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const override = overrides[field];
    const heading =
      override === undefined
        ? HEADING_KEYS[field].map((key) => findHeading(freeHeadings, key)).find(Boolean)
        : findHeading(headings, override);
    if (heading) mapping[field] = heading;
  }

  if (overrides.coordinates) {
    delete mapping.latitude;
    delete mapping.longitude;
  } else if (mapping.latitude && mapping.longitude) {
    delete mapping.coordinates;
  }
  return mapping;
}
