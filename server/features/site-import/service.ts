import { DomainError } from '@/domain/errors';
import { assertProjectOpen } from '@/domain/projectStatus';
import { assertRight } from '@/domain/rights';
import { getVisibleProject, lockOpenProject } from '@/server/access/locks';
import { isUniqueViolation, type Database } from '@/server/database/query';
import type { Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildAuditEntriesInsert, insertAuditEntry } from '@/server/features/audit/writer';
import { enqueueVacuumIfLarge } from '@/server/features/sites/vacuum';
import type { ReceivedFile } from '@/server/http/multipart';

import { createAssignmentNotices } from './assignmentNotices';
import { processBatches, type SiteChange } from './batches';
import { parseInWorker } from './parser';
import { buildSiteInsert, buildSiteUpdate, getDirectory, lockImportedSites, type ImportTarget } from './queries';
import type { PackedImportResult } from './response';
import type { StoreList } from './storeList';

type ImportRequest = ImportTarget & { file: ReceivedFile };
type ParsedImport = ImportRequest & { list: StoreList };

export async function parseImport(database: Database, request: ImportRequest): Promise<ParsedImport> {
  assertRight(request.member, 'site.import');
  await getVisibleProject(database, request.member, request.projectId);
  return { ...request, list: await parseInWorker(request.file.chunks, request.options) };
}

function assertMapped(list: StoreList): void {
  if (list.mappingProblem) throw new DomainError('unreadable_file', list.mappingProblem);
}

export async function simulateImport(
  database: Database,
  { list, ...request }: ParsedImport,
): Promise<PackedImportResult> {
  assertProjectOpen(await getVisibleProject(database, request.member, request.projectId));
  assertMapped(list);
  return processBatches(database, { ...request, ...(await getDirectory(database, request.member)) }, list, () => []);
}

function buildWrites({ member, projectId }: ImportTarget, changes: SiteChange[]): Sql[] {
  const writes: Sql[] = [];
  const newSites = changes.filter(({ previous }) => !previous).map(({ site }) => site);
  if (newSites.length > 0) writes.push(buildSiteInsert(projectId, newSites));

  const updates = changes.filter(({ previous }) => previous);
  const auditEntries = updates.map(({ site, auditChange }) => ({
    action: 'site.update' as const,
    targetId: site.id,
    projectId,
    siteId: site.id,
    ...auditChange,
  }));
  if (updates.length > 0) {
    writes.push(buildSiteUpdate(updates.map(({ site }) => site)), buildAuditEntriesInsert(member, auditEntries));
  }
  return writes;
}

function refuseConcurrentDuplicate(error: unknown): never {
  if (!isUniqueViolation(error, 'sites_store_key_unique')) throw error;
  throw new DomainError(
    'duplicate_store_id',
    'Someone added one of these store IDs during the import. Nothing was saved, so import the file again.',
  );
}

export async function importSites(
  transaction: Transaction,
  { list, ...request }: ParsedImport,
): Promise<PackedImportResult> {
  const { member, projectId, file } = request;
  const project = await lockOpenProject(transaction, member, projectId);
  assertMapped(list);
  await lockImportedSites(transaction, request, list.batches);

  const context = { ...request, ...(await getDirectory(transaction, member)) };
  const notices = createAssignmentNotices(context, project);
  const result = await processBatches(transaction, context, list, (changes) => {
    changes.forEach(notices.recordChange);
    return buildWrites(request, changes);
  }).catch(refuseConcurrentDuplicate);

  const { createdCount, updatedCount } = result;
  const errorCount = list.layout.rowCount - createdCount - updatedCount;
  const newValues = { fileName: file.fileName, createdCount, updatedCount, errorCount };
  await insertAuditEntry(transaction, member, { action: 'site.import', targetId: projectId, projectId, newValues });
  await notices.sendNotices(transaction);
  await enqueueVacuumIfLarge(transaction, createdCount + updatedCount);
  return result;
}
