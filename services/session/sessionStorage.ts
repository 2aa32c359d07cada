import { z } from 'zod';

import { ownMembershipSchema, profileSchema } from '@/domain/api/account';
import { clearCollections, defineCollection } from '@/services/storage/collections';
import { saveDurableRecord } from '@/services/storage/durableRecords';
import { clearReadCache } from '@/services/storage/readCache';
import { buildKey, deleteRecords, readRecord } from '@/services/storage/records';
import { createSerialQueue } from '@/services/storage/serialQueue';

import type { Account } from './slice';

export type StoredSession = Account & { orgId: string | null };

const SESSION_KEY = buildKey('session');

const sessionRecordSchema = z.object({ user: profileSchema, orgId: z.string().nullable() });
const membershipCollection = defineCollection('memberships', ownMembershipSchema);

// Keeps a save that is in progress at sign-out from restoring the deleted session.
const runSerially = createSerialQueue();

export function readStoredSession(): Promise<StoredSession | null> {
  return runSerially(async () => {
    const record = await readRecord(SESSION_KEY, sessionRecordSchema);
    if (!record) return null;
    const memberships = await membershipCollection.readItems({ userId: record.user.id });
    return { ...record, memberships: memberships?.items ?? [] };
  });
}

export function saveStoredSession({ user, memberships, orgId }: StoredSession): Promise<void> {
  return runSerially(async () => {
    await membershipCollection.replaceItems({ userId: user.id }, memberships);
    await saveDurableRecord(SESSION_KEY, { user, orgId });
  });
}

/** Deletes the session of `userId` and everything that was downloaded. Drafts and outbox items stay. */
export function deleteStoredSession(userId: string): Promise<void> {
  return runSerially(async () => {
    // In the browser, another tab may have stored a different user's session since.
    const record = await readRecord(SESSION_KEY, sessionRecordSchema);
    if (record && record.user.id !== userId) return;
    await Promise.all([deleteRecords([SESSION_KEY]), clearCollections(), clearReadCache()]);
  });
}
