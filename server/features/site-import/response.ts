import type { ImportResult } from '@/domain/api/siteImport';

import { unpackJson } from './packedJson';
import type { StoreList } from './storeList';

/** Each of `errorBatches` is a packed, non-empty `ImportError[]`, in base64 so that it can be stored as JSON. */
export type PackedImportResult = Omit<ImportResult, 'errors'> & { errorBatches: string[] };

export type JsonChunks = Iterable<string | Buffer>;

/** Serialises the non-empty `fields`, followed by the field `lastKey`. */
function* serialiseObject(fields: object, lastKey: string, lastValue: JsonChunks): JsonChunks {
  yield `${JSON.stringify(fields).slice(0, -1)},"${lastKey}":`;
  yield* lastValue;
  yield '}';
}

function* concatenateArrays(packedArrays: string[]): JsonChunks {
  yield '[';
  for (const [index, packedArray] of packedArrays.entries()) {
    if (index > 0) yield ',';
    yield unpackJson(Buffer.from(packedArray, 'base64')).subarray(1, -1);
  }
  yield ']';
}

/** Serialises an `ImportResult` one batch of errors at a time. It can exceed 30 MB. */
export function serialiseResult({ errorBatches, ...fields }: PackedImportResult): JsonChunks {
  return serialiseObject(fields, 'errors', concatenateArrays(errorBatches));
}

/** Serialises an `ImportPreview`. */
export function serialisePreview({ layout, mappingProblem }: StoreList, result: PackedImportResult | null): JsonChunks {
  return serialiseObject({ layout, mappingProblem }, 'result', result ? serialiseResult(result) : ['null']);
}
