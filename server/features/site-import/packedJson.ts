import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

/**
 * Compressed JSON, in base64. The rows and errors of an import are kept in this form, one value for each batch,
 * because 100,000 of them take about ten times as much memory as objects.
 */
export type PackedJson = string;

export function packJson(value: unknown): PackedJson {
  return deflateRawSync(JSON.stringify(value), { level: constants.Z_BEST_SPEED }).toString('base64');
}

/** Returns the UTF-8 bytes of the JSON. */
export function unpackJson(packedJson: PackedJson): Buffer {
  return inflateRawSync(Buffer.from(packedJson, 'base64'));
}
