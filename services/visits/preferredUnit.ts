import { buildKey, readRecord, saveRecord } from '@/services/storage/records';

import { type SizeUnit, sizeUnitSchema } from './visitDraft';

function buildUnitKey(userId: string): string {
  return buildKey('user', userId, 'size-unit');
}

/** Resolves to the unit that `userId` last chose on this device. */
export async function readPreferredUnit(userId: string): Promise<SizeUnit> {
  return (await readRecord(buildUnitKey(userId), sizeUnitSchema)) ?? 'metric';
}

export function savePreferredUnit(userId: string, unit: SizeUnit): void {
  saveRecord(buildUnitKey(userId), unit).catch((error: unknown) => console.warn('Failed to save the size unit', error));
}
