import { randomUUID } from 'node:crypto';

// A plain blue image of 16 × 12 pixels.
const JPEG_BASE64 =
  '/9j/2wBDABAQEBAREBIUFBIZGxgbGSUiHx8iJTgoKygrKDhVNT41NT41VUtbSkVKW0uHal5eaoecg3yDnL2pqb3u4u7/////2wBDARAQEBAREBIUFBIZGxgbGSUiHx8iJTgoKygrKDhVNT41NT41VUtbSkVKW0uHal5eaoecg3yDnL2pqb3u4u7/////wgARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAVAQEBAAAAAAAAAAAAAAAAAAAEBf/aAAwDAQACEAMQAAAAkKQP/8QAFBABAAAAAAAAAAAAAAAAAAAAIP/aAAgBAQABPwAf/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAgBAgEBPwB//8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAgBAwEBPwB//9k=';

/** Returns a JPEG with a new content hash. Decoders ignore the random bytes after its end marker. */
export function createUniqueJpeg(): Buffer {
  return Buffer.concat([Buffer.from(JPEG_BASE64, 'base64'), Buffer.from(randomUUID())]);
}

export function createUniquePdf(): Buffer {
  return Buffer.from(`%PDF-1.4\n% ${randomUUID()}\n%%EOF\n`);
}
