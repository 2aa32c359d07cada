import { packJson, unpackJson } from './packedJson';
import type { ParsedRow } from './rows';

/** A packed `ParsedRow[]`, with the JSON array of the keys of its valid rows. */
export type RowBatch = { packedRows: Uint8Array; storeKeysJson: string };

// The main thread plans a batch of this size in about 15 ms, and serves other requests in between.
export const BATCH_ROW_COUNT = 500;

export function encodeBatch(rows: ParsedRow[]): RowBatch {
  const storeKeys = rows.flatMap((row) => ('storeKey' in row ? row.storeKey : []));
  return { packedRows: packJson(rows), storeKeysJson: JSON.stringify(storeKeys) };
}

export function decodeBatch(batch: RowBatch): ParsedRow[] {
  return JSON.parse(unpackJson(batch.packedRows).toString());
}
