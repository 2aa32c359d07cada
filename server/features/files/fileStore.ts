import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export class FileStoreError extends Error {}

type FileContent = Uint8Array[] | Readable;

/** Stores bytes by key. A key starts with the ID of its `files` row. Every I/O failure is a `FileStoreError`. */
export type FileStore = {
  /** Resolves once the file is durable. `key` must be new, and unknown to readers until then. */
  createFile: (key: string, content: FileContent) => Promise<void>;
  /** Writes atomically, so a concurrent reader of `key` never sees a partial file. */
  replaceFile: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readFile: (key: string) => Promise<Buffer | null>;
  /** Resolves to null when `key` does not exist. */
  openFile: (key: string) => Promise<Readable | null>;
  deleteFile: (key: string) => Promise<void>;
};

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function throwStoreError(cause: unknown): never {
  throw new FileStoreError('An operation in FILE_DIRECTORY failed', { cause });
}

function mapMissingPathToNull(error: unknown): null {
  return hasErrorCode(error, 'ENOENT') ? null : throwStoreError(error);
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Not recursive, so that a missing file directory, such as an unmounted volume, fails instead of being replaced. */
async function createShardDirectory(shardDirectory: string): Promise<void> {
  await mkdir(shardDirectory).catch((error: unknown) => {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  });
  await syncDirectory(path.dirname(shardDirectory));
}

async function openNewFile(filePath: string): Promise<FileHandle> {
  try {
    return await open(filePath, 'w');
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) throw error;
    await createShardDirectory(path.dirname(filePath));
    return open(filePath, 'w');
  }
}

export function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

async function writeChunks(handle: FileHandle, chunks: Uint8Array[]): Promise<void> {
  // writev reports a full disk as a short write, not as an error.
  const { bytesWritten } = await handle.writev(chunks);
  if (bytesWritten < countBytes(chunks)) throw new Error(`writev wrote ${bytesWritten} of ${countBytes(chunks)} bytes`);
}

async function writeAndSync(handle: FileHandle, content: FileContent): Promise<void> {
  await (Array.isArray(content) ? writeChunks(handle, content) : writeFile(handle, content));
  await handle.sync();
}

async function writeFileDurably(filePath: string, content: FileContent): Promise<void> {
  const handle = await openNewFile(filePath);
  try {
    await Promise.all([writeAndSync(handle, content), syncDirectory(path.dirname(filePath))]);
  } catch (error) {
    // A full disk leaves a partial file.
    await rm(filePath, { force: true });
    throw error;
  } finally {
    await handle.close();
  }
}

/** Stores each file in a subdirectory of `fileDirectory` named after the first two characters of its key. */
export async function createDiskFileStore(fileDirectory: string): Promise<FileStore> {
  const rootDirectory = path.resolve(fileDirectory);
  await mkdir(rootDirectory, { recursive: true }).catch(throwStoreError);

  function getPath(key: string): string {
    return path.join(rootDirectory, key.slice(0, 2), key);
  }

  return {
    createFile: (key, content) => writeFileDurably(getPath(key), content).catch(throwStoreError),
    async replaceFile(key, bytes) {
      const temporaryPath = getPath(`${randomUUID()}.tmp`);
      await writeFileDurably(temporaryPath, [bytes]).catch(throwStoreError);
      await rename(temporaryPath, getPath(key)).catch(throwStoreError);
    },
    readFile: (key) => readFile(getPath(key)).catch(mapMissingPathToNull),
    async openFile(key) {
      const handle = await open(getPath(key), 'r').catch(mapMissingPathToNull);
      return handle?.createReadStream() ?? null;
    },
    deleteFile: (key) => rm(getPath(key), { force: true }).catch(throwStoreError),
  };
}
