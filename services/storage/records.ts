import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;

/** The user and organisation that a stored value belongs to. */
export type StorageOwner = { userId: string; orgId: string };

type Namespace = 'cache' | 'collection' | 'draft' | 'outbox' | 'session' | 'user';

/** Every key ends with a slash, so a key with fewer `segments` is the prefix of the keys below it. */
export function buildKey(namespace: Namespace, ...segments: string[]): string {
  return `${['frontage', namespace, ...segments.map(encodeURIComponent)].join('/')}/`;
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns null for a missing record. An unreadable one also reads as null, and stays in storage. */
export async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;
  try {
    return z.object({ version: z.literal(FORMAT_VERSION), value: schema }).parse(JSON.parse(text)).value;
  } catch (error) {
    console.warn(`The stored record "${key}" does not match format version ${FORMAT_VERSION}`, error);
    return null;
  }
}

export function saveRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

export async function deleteRecords(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Returns an upper bound of the UTF-8 size of `value` as JSON: a non-ASCII code unit takes at most 3 bytes. */
export function estimateSizeBytes(value: unknown): number {
  const text = JSON.stringify(value);
  const nonAsciiCount = text.replace(/[ -~]+/g, '').length;
  return text.length + 2 * nonAsciiCount;
}
