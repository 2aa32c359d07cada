import { createFieldError } from '@/domain/errors';
import type { Member } from '@/server/access/member';
import { buildCostScope, buildSiteScope } from '@/server/access/scope';
import { selectFileUrl } from '@/server/database/fragments';
import { queryOptionalRow, queryValues, type Database } from '@/server/database/query';
import { preparedSql, sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildReportFileAccess, buildReportScope } from '@/server/features/reports/access';

import type { UploadKind } from './contentType';

export type FileRow = { id: string; orgId: string; fileName: string; contentType: string; byteCount: number };
export type UploadedFile = { id: string; fileUrl: string };

type NewUpload = Omit<FileRow, 'orgId'> & { clientRef: string; kind: UploadKind; contentHash: Buffer };

const FILE_COLUMNS = sql`id, org_id, file_name, content_type, byte_count`;

const IS_UNATTACHED = sql`(
  files.report_id IS NULL
  AND NOT EXISTS (SELECT FROM photos WHERE photos.file_id = files.id)
  AND NOT EXISTS (SELECT FROM designs WHERE designs.file_id = files.id)
  AND NOT EXISTS (SELECT FROM costs WHERE costs.document_file_id = files.id))`;

/**
 * Inserts `upload`, or returns the earlier upload of the same `clientRef` and content and postpones its clean-up.
 * Returns null when the `clientRef` belongs to other content.
 */
export function upsertUpload(database: Database, member: Member, upload: NewUpload): Promise<UploadedFile | null> {
  return queryOptionalRow(
    database,
    preparedSql`
      INSERT INTO files (id, org_id, uploaded_by, client_ref, kind, file_name, content_type, byte_count, content_hash)
      VALUES (${upload.id}, ${member.orgId}, ${member.userId}, ${upload.clientRef}, ${upload.kind}, ${upload.fileName},
        ${upload.contentType}, ${upload.byteCount}, ${upload.contentHash})
      ON CONFLICT (client_ref, uploaded_by) DO UPDATE SET created_at = now()
        WHERE (files.org_id, files.kind, files.content_hash) = (excluded.org_id, excluded.kind, excluded.content_hash)
      RETURNING id, ${selectFileUrl('id')} AS file_url`,
  );
}

/** Returns the document that `member` uploaded as `documentRef`, and keeps the clean-up job from deleting it. */
export async function lockUploadedDocument(
  transaction: Transaction,
  member: Member,
  documentRef: string,
): Promise<FileRow> {
  const document = await queryOptionalRow<FileRow>(
    transaction,
    preparedSql`
      SELECT ${FILE_COLUMNS} FROM files
      WHERE client_ref = ${documentRef} AND uploaded_by = ${member.userId} AND org_id = ${member.orgId} AND kind = 'document'
      FOR KEY SHARE`,
  );
  if (!document) {
    throw createFieldError('documentRef', 'The attached file did not arrive. Attach it again.', 'photo_missing');
  }
  return document;
}

export function findFile(database: Database, fileId: string): Promise<FileRow | null> {
  return queryOptionalRow(database, preparedSql`SELECT ${FILE_COLUMNS} FROM files WHERE id = ${fileId}`);
}

/** A file is visible with any record that refers to it. Until one does, only its uploader sees it. */
export async function isFileVisible(database: Database, member: Member, fileId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    preparedSql`
      SELECT files.id FROM files
      WHERE files.id = ${fileId} AND (
        EXISTS (
          SELECT FROM photos JOIN visits ON visits.id = photos.visit_id JOIN sites ON sites.id = visits.site_id
          WHERE photos.file_id = ${fileId} AND ${buildSiteScope(member)})
        OR EXISTS (
          SELECT FROM designs JOIN sites ON sites.id = designs.site_id
          WHERE designs.file_id = ${fileId} AND ${buildSiteScope(member)})
        OR EXISTS (SELECT FROM costs WHERE costs.document_file_id = ${fileId} AND ${buildCostScope(member)})
        OR EXISTS (
          SELECT FROM reports
          WHERE reports.id = files.report_id AND ${buildReportScope(member)} AND ${buildReportFileAccess(member)})
        OR (files.uploaded_by = ${member.userId} AND ${IS_UNATTACHED}))`,
  );
  return row !== null;
}

/** Deletes the rows of week-old uploads that no record refers to or is attaching, and returns their IDs. */
export function deleteUnattachedUploadRows(database: Database): Promise<string[]> {
  return queryValues(
    database,
    sql`
      DELETE FROM files WHERE id IN (
        SELECT id FROM files WHERE created_at < now() - interval '7 days' AND ${IS_UNATTACHED} FOR UPDATE SKIP LOCKED)
      RETURNING id`,
  );
}
