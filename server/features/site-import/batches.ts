import type { ImportError } from '@/domain/api/siteImport';
import type { Site } from '@/domain/api/sites';
import { diffAuditValues, type AuditChange } from '@/domain/auditValues';
import { executeSql, type Database } from '@/server/database/query';
import type { Sql } from '@/server/database/sql';

import { packJson } from './packedJson';
import { planRow, type PlanningContext } from './planning';
import { findExistingSites, hasSites, type ExistingSites } from './queries';
import type { PackedImportResult } from './response';
import { decodeBatch, type RowBatch } from './rowBatch';
import type { StoreList } from './storeList';

const SAMPLE_ROW_COUNT = 100;

/** A new site has neither `previous` nor `auditChange`. */
export type SiteChange = { site: Site; previous?: Site | null; auditChange?: AuditChange | null };

/** Adds the outcome of each row of `batch` to `result`, and returns the changes to save. */
function planBatch(
  context: PlanningContext,
  batch: RowBatch,
  existingSites: ExistingSites,
  result: PackedImportResult,
): SiteChange[] {
  const changes: SiteChange[] = [];
  const errors: ImportError[] = [];
  for (const row of decodeBatch(batch)) {
    const { rowNumber, values } = row;
    const previous = 'storeKey' in row ? existingSites.get(row.storeKey) : undefined;
    const plan = 'problem' in row ? row : planRow(context, row, previous);
    if ('problem' in plan) {
      errors.push({ rowNumber, values, storeId: values.storeId ?? '', message: plan.problem });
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
  if (errors.length > 0) result.errorBatches.push(packJson(errors).toString('base64'));
  return changes;
}

async function executeStatements(database: Database, statements: Sql[]): Promise<void> {
  for (const statement of statements) await executeSql(database, statement);
}

/** Plans every row of `list`, and executes the statements that `buildWrites` returns for each batch's changes. */
export async function processBatches(
  database: Database,
  context: PlanningContext,
  list: StoreList,
  buildWrites: (changes: SiteChange[]) => Sql[],
): Promise<PackedImportResult> {
  const result: PackedImportResult = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    missingLocationCount: 0,
    sampleRows: [],
    errorBatches: [],
  };

  const isProjectEmpty = !(await hasSites(database, context.projectId));
  let writes: Sql[] = [];
  for (const batch of list.batches) {
    const existingSites = isProjectEmpty ? new Map() : await findExistingSites(database, context, batch.storeKeysJson);
    // PostgreSQL saves the previous batch while this one is planned. No store ID is in two batches.
    const previousWrites = executeStatements(database, writes);
    try {
      writes = buildWrites(planBatch(context, batch, existingSites, result));
    } finally {
      // Also after a failure, so that no statement follows the rollback.
      await previousWrites;
    }
  }
  await executeStatements(database, writes);
  return result;
}
