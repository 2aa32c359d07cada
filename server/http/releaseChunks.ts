import { MessageChannel } from 'node:worker_threads';

// Transferring an ArrayBuffer to a closed port frees it. Node 20 lacks the direct way, ArrayBuffer.transfer(0).
const { port1: closedPort } = new MessageChannel();
closedPort.close();

function hasOwnArrayBuffer(chunk: Buffer): chunk is Buffer<ArrayBuffer> {
  return chunk.byteLength === chunk.buffer.byteLength;
}

/**
 * Frees the memory of `chunks`, which must not be read afterwards. A chunk that shares its memory is left to the garbage
 * collector. V8 counts unfreed buffers towards its heap limit, and would run a full collection every 15 MB of uploads.
 */
export function releaseChunks(chunks: Buffer[]): void {
  const arrayBuffers = chunks.filter(hasOwnArrayBuffer).map((chunk) => chunk.buffer);
  closedPort.postMessage(null, [...new Set(arrayBuffers)]);
}
