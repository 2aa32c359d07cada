import { randomUUID } from 'node:crypto';

/**
 * Creates a version 7 UUID (RFC 9562), which starts with the time in milliseconds. Rows with such IDs are appended to
 * the primary key's index, and locking them in ID order reads the table sequentially.
 */
export function createOrderedUuid(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  const digitsAfterVersion = randomUUID().slice(15);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${digitsAfterVersion}`;
}
