import writeWorkbook from 'write-excel-file/node';

import { createPool } from '@/server/database/pool';
import type { ReportSelection } from '@/server/features/reports/selection';

import { loadTrackerContent } from './content';
import { buildCostsSheet } from './costsSheet';
import { buildElementsSheet, buildElementTotalsSheet } from './elementSheets';
import { buildSitesSheet } from './sitesSheet';

export type TrackerRequest = { databaseUrl: string; selection: ReportSelection; timeZone: string };

/** Reads through its own connection, because copying a large project's rows to the worker would block the main thread. */
export async function writeTracker(request: TrackerRequest, outputPath: string): Promise<void> {
  const { databaseUrl, selection, timeZone } = request;
  const pool = createPool(databaseUrl, 1);
  const content = await loadTrackerContent(pool, selection, timeZone).finally(() => pool.end());

  const sheets = [buildSitesSheet(content), buildElementsSheet(content), buildElementTotalsSheet(content)];
  if (content.costs) sheets.push(buildCostsSheet(content.costs, content));
  await writeWorkbook(sheets, { fontFamily: 'Arial', fontSize: 10 }).toFile(outputPath);
}
