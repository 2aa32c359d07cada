import type { FastifyRequest } from 'fastify';

import { createFieldError, DomainError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE, LIMITS } from '@/domain/limits';
import { computeSha256 } from '@/server/hash';

/** The content stays in the chunks in which it arrived: a copy of each photo doubles V8's full collections. */
export type ReceivedFile = { fileName: string; chunks: Buffer[]; contentHash: Buffer };

type MultipartBody = { fields: Record<string, unknown>; file: ReceivedFile };

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 64 * 1024;

/** React Native percent-encodes a part's file name. A browser does not, so `rawName` may have a literal "%". */
function decodeFileName(rawName: string): string {
  try {
    return decodeURIComponent(rawName).replace(/[/\\]/g, '_');
  } catch {
    return rawName;
  }
}

function sanitiseFileName(rawName = ''): string {
  // Truncating from the start keeps the extension.
  return (
    decodeFileName(rawName)
      .replace(/\p{Cc}/gu, '')
      .trim()
      .slice(-LIMITS.nameLength) || 'file'
  );
}

async function readParts(request: FastifyRequest, maxBytes: number): Promise<Partial<MultipartBody>> {
  // @fastify/multipart would wait for ever on a request that closed during authentication.
  if (request.raw.destroyed) throw new Error('The connection closed before the body was read');

  const limits = { files: 1, fileSize: maxBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  const fields: MultipartBody['fields'] = {};
  let file: ReceivedFile | undefined;
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
    } else {
      const chunks: Buffer[] = await part.file.toArray();
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
      file = { fileName: sanitiseFileName(part.filename), chunks, contentHash: computeSha256(chunks) };
    }
  }
  return { fields, file };
}

function createFileSizeError(maxBytes: number): DomainError {
  return new DomainError(
    'limit_exceeded',
    `This file is larger than the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB.`,
  );
}

/** Receives the whole body into memory, so an interrupted upload leaves nothing behind. */
export async function receiveMultipartBody(request: FastifyRequest, maxBytes: number): Promise<MultipartBody> {
  const maxBodyBytes = maxBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES;
  if (Number(request.headers['content-length']) > maxBodyBytes) throw createFileSizeError(maxBytes);

  const { fields = {}, file } = await readParts(request, maxBytes).catch((error: unknown) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw createFileSizeError(maxBytes);
    request.log.info({ err: error }, 'The multipart body is malformed or incomplete');
    throw createFieldError('file', 'The upload must be one complete file. Try again.');
  });
  if (!file) throw createFieldError('file', 'Choose a file');
  return { fields, file };
}
