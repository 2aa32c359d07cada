import type { ImportResult } from '@/domain/api/siteImport';
import type { Site } from '@/domain/api/sites';
import { diffAuditValues, type AuditChange } from '@/domain/auditValues';
import type { Database } from '@/server/database/query';

import { planRow, type PlanningContext } from './planning';
import { findSitesByStoreKey } from './queries';
import { decodeBatch, listStoreKeys, type StoreList } from './storeList';

const SAMPLE_ROW_COUNT = 100;

/** A new site has neither `previous` nor `auditChange`. */
export type SiteChange = { site: Site; previous?: Site; auditChange?: AuditChange | null };

/** Plans every row of `list`, and passes each batch's changes to `saveChanges`, which a dry run omits. */
export async function processBatches(
  database: Database,
  context: PlanningContext,
  list: StoreList,
  saveChanges?: (changes: SiteChange[]) => Promise<void>,
): Promise<ImportResult> {
  const result: ImportResult = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    missingLocationCount: 0,
    errors: [],
    sampleRows: [],
  };

  for (const batch of list.batches) {
    const rows = decodeBatch(batch);
    const existingSites = await findSitesByStoreKey(database, context.member, context.projectId, listStoreKeys(rows));
    const changes: SiteChange[] = [];
    for (const row of rows) {
      const { rowNumber, values } = row;
      const previous = 'storeKey' in row ? existingSites.get(row.storeKey) : undefined;
      const plan = 'problem' in row ? row : planRow(context, row, previous);
      if ('problem' in plan) {
        result.errors.push({ rowNumber, values, storeId: values.storeId ?? '', message: plan.problem });
        continue;
      }

      const { site } = plan;
      result[previous ? 'updatedCount' : 'createdCount'] += 1;
      if (!site.location) result.missingLocationCount += 1;
      if (result.sampleRows.length < SAMPLE_ROW_COUNT) result.sampleRows.push({ rowNumber, values });

      const auditChange = previous && diffAuditValues(previous, site);
      // Two people can share a name, so a new assignee does not always show in the audited values.
      if (previous && !auditChange && site.assigneeId === previous.assigneeId) result.unchangedCount += 1;
      else changes.push({ site, previous, auditChange });
    }
    await saveChanges?.(changes);
  }
  return result;
}
