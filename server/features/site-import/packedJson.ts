import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

const FASTEST_COMPRESSION = { params: { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MIN_QUALITY } };

/**
 * Returns the compressed JSON of `value`. The rows and errors of an import are kept in this form, one value for each
 * batch, because 100,000 of them take about ten times as much memory as objects.
 */
export function packJson(value: unknown): Buffer {
  return brotliCompressSync(JSON.stringify(value), FASTEST_COMPRESSION);
}

/** Returns the UTF-8 bytes of the JSON. */
export function unpackJson(packedJson: Uint8Array): Buffer {
  return brotliDecompressSync(packedJson);
}
