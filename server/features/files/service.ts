import { randomUUID } from 'node:crypto';

import { createClientRefReusedError } from '@/domain/clientRef';
import { DomainError, requireRecord } from '@/domain/errors';
import { findMembers, type Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Dependencies } from '@/server/dependencies';
import type { ReceivedFile } from '@/server/http/multipart';

import { ensureExtension, isImageType, requireFileType, throwUnreadableFile, type UploadKind } from './contentType';
import { countBytes, type FileStore } from './fileStore';
import {
  deleteUnattachedUploadRows,
  findFile,
  isFileVisible,
  upsertUpload,
  type FileRow,
  type UploadedFile,
} from './queries';
import { resizeToJpeg } from './resize';

const THUMBNAIL_LONG_EDGE_PIXELS = 480;

type Upload = ReceivedFile & { kind: UploadKind; clientRef: string };

/** Makes the bytes durable before it inserts their row, so a row always has its file. It needs no transaction. */
export async function storeUpload(
  { pool, fileStore }: Dependencies,
  member: Member,
  { chunks, ...upload }: Upload,
): Promise<UploadedFile> {
  const fileType = await requireFileType(chunks, upload.kind);
  const id = randomUUID();
  await fileStore.createFile(id, chunks);

  const uploadedFile = await upsertUpload(pool, member, {
    ...upload,
    id,
    fileName: ensureExtension(upload.fileName, fileType),
    contentType: fileType.mime,
    byteCount: countBytes(chunks),
  });
  if (uploadedFile?.id !== id) await fileStore.deleteFile(id);
  if (!uploadedFile) throw createClientRefReusedError();
  return uploadedFile;
}

/** A download carries no X-Org-Id, so the file's own organisation selects the membership. */
export async function getVisibleFile(database: Database, userId: string, fileId: string): Promise<FileRow> {
  const file = requireRecord(await findFile(database, fileId), 'file');
  const [member] = await findMembers(database, file.orgId, [userId]);
  const isVisible = member !== undefined && (await isFileVisible(database, member, fileId));
  return requireRecord(isVisible ? file : null, 'file');
}

function getThumbnailKey(fileId: string): string {
  return `${fileId}.thumbnail`;
}

/** Returns the JPEG thumbnail of `file`, which is made on its first request and then kept. */
export async function getThumbnail(fileStore: FileStore, file: FileRow): Promise<Buffer> {
  if (!isImageType(file.contentType)) throw new DomainError('unsupported_file_type', 'Only an image has a thumbnail.');
  const thumbnailKey = getThumbnailKey(file.id);
  const storedThumbnail = await fileStore.readFile(thumbnailKey);
  if (storedThumbnail) return storedThumbnail;

  const original = requireRecord(await fileStore.readFile(file.id), 'file');
  const { data: thumbnail } = await resizeToJpeg(original, THUMBNAIL_LONG_EDGE_PIXELS).catch(throwUnreadableFile);
  await fileStore.replaceFile(thumbnailKey, thumbnail);
  return thumbnail;
}

export async function deleteUnattachedUploads({ pool, fileStore }: Dependencies): Promise<void> {
  for (const fileId of await deleteUnattachedUploadRows(pool)) {
    await Promise.all([fileStore.deleteFile(fileId), fileStore.deleteFile(getThumbnailKey(fileId))]);
  }
}
