import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import type { ImportOptions } from '@/domain/api/siteImport';
import { LIMITS } from '@/domain/limits';
import { decodeBatch } from '@/server/features/site-import/rowBatch';
import { parseStoreList } from '@/server/features/site-import/storeList';
import { createWorkbook } from '@/test/support/storeLists';

function parseList(content: string | Uint8Array, options: ImportOptions = {}) {
  return parseStoreList(Buffer.from(content), options);
}

async function parseRows(content: string | Uint8Array, options?: ImportOptions) {
  return (await parseList(content, options)).batches.flatMap(decodeBatch);
}

describe('a list as people save it', () => {
  test.each([
    ['commas', 'Store ID,Name,Lat,Long\n007,Café One,18.5,73.8\n'],
    ['semicolons and decimal commas', 'Store ID;Name;Lat;Long\n007;Café One;18,5;73,8'],
    ['tabs', 'Store ID\tName\tLat\tLong\n007\tCafé One\t18.5\t73.8'],
    ['a byte order mark and CRLF', '\ufeff"Store ID",Name,Lat,Long\r\n007,Café One,18.5,73.8\r\n'],
    ['coordinates with exponents', 'Store ID,Name,Lat,Long\n007,Café One,1.85E+01,7.38E+01'],
    ['CR line ends', 'Store ID,Name,Lat,Long\r007,Café One,18.5,73.8'],
    ['a delimiter hint', 'sep=;\nStore ID;Name;Lat;Long\n007;Café One;18.5;73.8'],
    [
      'title rows and empty rows',
      'Stores, west, 2027\nRegion;West\n\nStore ID;Name;Lat;Long\n;;;\n007;Café One;18.5;73.8',
    ],
    ['spaces around cells', 'STORE_ID , outlet  name,LAT.,Lng\n\u00a0007 , "Café\u00a0One" , 18.5,73.8'],
    ['trade headings beside a serial number', "Sr. No.,Dealer Code,Dealer's Name,Long,Lat\n1,007,Café One,73.8,18.5"],
    ['one coordinates column', 'Site Code,Shop Name,Coordinates\n007,Café One,"18.5, 73.8"'],
    ['separate and combined coordinates', 'ID,Name,GPS,Lat,Lng\n007,Café One,"1, 2",18.5,73.8'],
  ])('gives the same site with %s', async (_description, content) => {
    expect(await parseRows(content)).toMatchObject([
      { storeId: '007', values: { name: 'Café One' }, location: { latitude: 18.5, longitude: 73.8 } },
    ]);
  });

  test('keeps the rows after an unclosed quote', async () => {
    const rows = await parseRows('Store ID,Name,City\n1,"Big store,Pune\n2,24" Mart,Agra\n3,"Last, store",Goa');

    expect(rows.map((row) => row.values.name)).toEqual(['"Big store', '24" Mart', 'Last, store']);
  });

  test('keeps the non-ASCII text around an unclosed quote', async () => {
    const rows = await parseRows('Store ID,Name,City\n1,दुकान,Pune\n2,"Café,Agra');

    expect(rows.map((row) => row.values.name)).toEqual(['दुकान', '"Café']);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const rows = await parseRows('\nStore ID,Name,Address\n1,One,"Shop 4\nMain Road"\n\n,,\n2,Two,Lane');

    expect(rows.map((row) => row.rowNumber)).toEqual([3, 6]);
  });

  test('joins the lines of an address', async () => {
    const [row] = await parseRows('Store ID,Name,Address\n1,One,"Shop 4,\n Main Road\n\nFort"');

    expect(row?.values.address).toBe('Shop 4, Main Road, Fort');
  });
});

describe('columns', () => {
  test('never takes a serial number as the store ID', async () => {
    const list = await parseList('Sr. No.,Name,City\n1,One,Pune');

    expect(list.mappingProblem).toContain('No store ID column');
  });

  test('prefers a mapped column to a recognised one', async () => {
    const rows = await parseRows('Store ID,SAP ref,Name\n1,S-9,One', { columnMapping: { storeId: 'sap ref' } });

    expect(rows).toMatchObject([{ storeId: 'S-9' }]);
  });

  test('names a mapped column that the file lacks', async () => {
    const list = await parseList('Store ID,Name\n1,One', { columnMapping: { city: 'Taluka' } });

    expect(list.mappingProblem).toBe('Row 1 has no column named “Taluka”.');
  });

  test('finds unknown headings under a title', async () => {
    const list = await parseList('Filialliste\nStand;Januar\nKennung;Filiale;Ort;Land;Telefon\n1;Mitte;Bonn;NRW;1');

    expect(list.layout.headingRowNumber).toBe(3);
  });

  test('uses the chosen heading row', async () => {
    const list = await parseList('Store ID,Name,City\nCode,Shop\n1,One', { headingRowNumber: 2 });

    expect(list.layout.headings).toEqual(['Code', 'Shop']);
  });

  test('generates store IDs from a prefix', async () => {
    const rows = await parseRows('Name\nOne\nTwo', { storeIdPrefix: 'LK-' });

    expect(rows).toMatchObject([{ storeId: 'LK-0001' }, { storeId: 'LK-0002' }]);
  });
});

describe('rows', () => {
  test.each(['NULL,NULL', 'N/A,n/a', '-,-', ',', '0,0'])('reads the coordinates "%s" as missing', async (cells) => {
    expect(await parseRows(`ID,Name,Lat,Lng\n1,One,${cells}`)).toMatchObject([{ location: null }]);
  });

  test.each(['-33.9,18.4', '-33,9 18,4', '-33,9; 18,4', '(33.9° S, 18.4° E)'])('reads the pair "%s"', async (pair) => {
    expect(await parseRows(`ID,Name,GPS\n1,One,"${pair}"`)).toMatchObject([
      { location: { latitude: -33.9, longitude: 18.4 } },
    ]);
  });

  test('does not read one number with a decimal comma as a pair', async () => {
    expect(await parseRows('ID,Name,GPS\n1,One,"18,52"')).toMatchObject([
      { problem: expect.stringContaining('“18,52”') },
    ]);
  });

  test.each([
    [',Two,1,2', 'Store ID is required'],
    ['B,,1,2', 'Name is required'],
    [' é-1 ,Two,1,2', 'row 2 has it too'],
    ['B,Two,190.5,2', 'Latitude must be between −90 and 90, but is 190.5'],
    ['B,Two,north,2', 'Latitude “north” is not a number'],
    ['B,Two,1,', 'a latitude but no longitude'],
    ['8.84912E+11,Two,1,2', 'shortened by a spreadsheet'],
    [`${'9'.repeat(65)},Two,1,2`, 'at most 64 characters'],
    ['B,Two,18,5,73,8', 'more cells than there are headings'],
    ['ID,Name,Lat,Lng', 'repeats the headings'],
  ])('flags the row "%s"', async (row, expectedProblem) => {
    const rows = await parseRows(`ID,Name,Lat,Lng\nÉ-1,One,1,2\n${row}`);

    expect(rows[1]).toMatchObject({ rowNumber: 3, problem: expect.stringContaining(expectedProblem) });
  });
});

describe('workbooks', () => {
  const sheets = {
    West: [['Rollout'], [null], ['Outlet Code', 'Outlet Name'], [884912129741, 'One'], ['0042', 'Two']],
    East: [
      ['Store No', 'Name'],
      ['E-1', 'Three'],
    ],
  };

  test('reads numeric and text store IDs from the first sheet', async () => {
    expect(await parseRows(await createWorkbook(sheets))).toMatchObject([
      { rowNumber: 4, storeId: '884912129741' },
      { rowNumber: 5, storeId: '0042' },
    ]);
  });

  test('reads the chosen sheet', async () => {
    expect(await parseRows(await createWorkbook(sheets), { sheetName: 'East' })).toMatchObject([{ storeId: 'E-1' }]);
  });

  test('refuses a zip that declares a size past the limit', async () => {
    const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(100) }));
    const uncompressedSizeOffset = 22;
    zip.writeUInt32LE(LIMITS.importInflatedBytes + 1, uncompressedSizeOffset);

    await expect(parseList(zip)).rejects.toThrow('limit of 100 MB when unzipped');
  });

  test('refuses a zip that inflates past the limit', async () => {
    const zip = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(LIMITS.importInflatedBytes + 1) }, { level: 1 });

    await expect(parseList(zip)).rejects.toThrow('limit of 100 MB when unzipped');
  });
});

test.each([
  ['Windows-1252 text', Buffer.from('Store ID,Name\n1,Café', 'latin1'), 'CSV UTF-8'],
  ['UTF-16 text', Buffer.from('Store ID,Name\n1,One', 'utf16le'), 'CSV UTF-8'],
  ['a PDF', '%PDF-1.7\n', 'is a PDF'],
  ['a zip that is not a workbook', zipSync({ 'notes.txt': Buffer.from('text') }), 'not an XLSX workbook'],
  ['a truncated zip', zipSync({ 'xl/workbook.xml': Buffer.from('text'.repeat(99)) }).slice(0, 50), 'damaged'],
  ['an empty file', '', 'no rows'],
  ['too many rows', `Store ID,Name\n${'1,One\n'.repeat(LIMITS.importRowCount + 1)}`, 'limit of 100,000 rows'],
])('refuses %s', async (_description, content, expectedMessage) => {
  await expect(parseList(content)).rejects.toThrow(expectedMessage);
});
