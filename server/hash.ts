import { createHash } from 'node:crypto';

/** An array is hashed as the concatenation of its chunks. */
export function computeSha256(content: string | Uint8Array | Uint8Array[]): Buffer {
  const hash = createHash('sha256');
  for (const chunk of Array.isArray(content) ? content : [content]) hash.update(chunk);
  return hash.digest();
}
