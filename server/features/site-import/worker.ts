import type { ImportOptions } from '@/domain/api/siteImport';
import { DomainError } from '@/domain/errors';

import { parseStoreList, type StoreList } from './storeList';

export type ParseTask = { bytes: ArrayBuffer; options: ImportOptions };
export type ParseOutcome = { list: StoreList } | { refusal: Pick<DomainError, 'code' | 'message'> };

export async function runTask({ bytes, options }: ParseTask): Promise<ParseOutcome> {
  try {
    return { list: await parseStoreList(Buffer.from(bytes), options) };
  } catch (error) {
    if (error instanceof DomainError) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
