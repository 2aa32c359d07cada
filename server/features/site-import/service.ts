import type { ImportOptions, ImportPreview, ImportResult } from '@/domain/api/siteImport';
import { DomainError } from '@/domain/errors';
import { assertProjectOpen } from '@/domain/projectStatus';
import { assertRight } from '@/domain/rights';
import { getVisibleProject, lockOpenProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { isUniqueViolation, type Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntries, insertAuditEntry } from '@/server/features/audit/writer';
import type { ReceivedFile } from '@/server/http/multipart';
import { enqueueJobs } from '@/server/jobs/queue';

import { createAssignmentNotices } from './assignmentNotices';
import { processBatches, type SiteChange } from './batches';
import { parseInWorker } from './parser';
import type { PlanningContext } from './planning';
import { getDirectory, insertSites, lockImportedSites, updateSites } from './queries';
import type { StoreList } from './storeList';

// From this size, an import outdates the table's statistics before autovacuum notices.
const VACUUM_ROW_COUNT = 5000;

type ImportRequest = { member: Member; projectId: string; options: ImportOptions; file: ReceivedFile };
type ParsedImport = ImportRequest & { list: StoreList };

export async function parseImport(database: Database, request: ImportRequest): Promise<ParsedImport> {
  assertRight(request.member, 'site.import');
  await getVisibleProject(database, request.member, request.projectId);
  return { ...request, list: await parseInWorker({ bytes: request.file.bytes, options: request.options }) };
}

function assertMapped(list: StoreList): void {
  if (list.mappingProblem) throw new DomainError('unreadable_file', list.mappingProblem);
}

export async function simulateImport(database: Database, { list, ...request }: ParsedImport): Promise<ImportResult> {
  assertProjectOpen(await getVisibleProject(database, request.member, request.projectId));
  assertMapped(list);
  return processBatches(database, { ...request, ...(await getDirectory(database, request.member)) }, list);
}

export async function previewImport(database: Database, parsedImport: ParsedImport): Promise<ImportPreview> {
  const { layout, mappingProblem } = parsedImport.list;
  return { layout, mappingProblem, result: mappingProblem ? null : await simulateImport(database, parsedImport) };
}

async function saveChanges(
  transaction: Transaction,
  { member, projectId }: PlanningContext,
  changes: SiteChange[],
): Promise<void> {
  const newSites = changes.filter(({ previous }) => !previous).map(({ site }) => site);
  await insertSites(transaction, projectId, newSites).catch((error: unknown) => {
    if (!isUniqueViolation(error, 'sites_store_key_unique')) throw error;
    throw new DomainError(
      'duplicate_store_id',
      'Someone added one of these store IDs during the import. Nothing was saved, so import the file again.',
    );
  });

  const updates = changes.filter(({ previous }) => previous);
  await updateSites(
    transaction,
    updates.map(({ site }) => site),
  );
  await insertAuditEntries(
    transaction,
    member,
    updates.map(({ site, auditChange }) => ({
      action: 'site.update',
      targetId: site.id,
      projectId,
      siteId: site.id,
      ...auditChange,
    })),
  );
}

export async function importSites(transaction: Transaction, { list, ...request }: ParsedImport): Promise<ImportResult> {
  const { member, projectId, file } = request;
  const project = await lockOpenProject(transaction, member, projectId);
  assertMapped(list);
  await lockImportedSites(transaction, projectId, list.updatedStoreKeys);

  const context = { ...request, ...(await getDirectory(transaction, member)) };
  const notices = createAssignmentNotices(context, project);
  const result = await processBatches(transaction, context, list, (changes) => {
    changes.forEach(notices.recordChange);
    return saveChanges(transaction, context, changes);
  });

  const { createdCount, updatedCount, errors } = result;
  const newValues = { fileName: file.fileName, createdCount, updatedCount, errorCount: errors.length };
  await insertAuditEntry(transaction, member, { action: 'site.import', targetId: projectId, projectId, newValues });
  await notices.sendNotices(transaction);
  if (createdCount + updatedCount >= VACUUM_ROW_COUNT) await enqueueJobs(transaction, 'vacuum_sites', [{}]);
  return result;
}
