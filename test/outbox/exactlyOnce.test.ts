import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { NewOutboxItem, OutboxItem } from '@/services/outbox/item';
import {
  buildConnectionError,
  buildHttpError,
  buildItem,
  createMemoryStorage,
  startOutbox,
  USER_ID,
} from '@/test/support/outboxHarness';

const SITE_IDS = ['north', 'south', 'east'];
const REQUEST_FAULTS = ['none', 'lost_request', 'lost_response', 'unavailable', 'restart'] as const;
const ONE_DAY_MS = 86_400_000;

type RequestFault = (typeof REQUEST_FAULTS)[number];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A model of the server that applies each `clientRef` once, and only with all of its photos. */
function createServerModel() {
  const uploadedRefs = new Set<string>();
  const appliedItems: OutboxItem[] = [];

  function applyItem(item: OutboxItem): void {
    if (appliedItems.some(({ clientRef }) => clientRef === item.clientRef)) return;
    if (item.uploads.some(({ file }) => !uploadedRefs.has(file.fileRef))) throw buildHttpError(400);
    appliedItems.push(item);
  }

  return { uploadedRefs, appliedItems, applyItem };
}

/** Runs an outbox whose requests meet `requestFaults`, and which restarts after the storage writes in `restartFlags`. */
function startSimulation(requestFaults: RequestFault[], restartFlags: boolean[]) {
  const server = createServerModel();
  const storage = createMemoryStorage();

  /** Abandons the running outbox at the current step, as a killed process would, and starts another. */
  function restartApp(): Promise<never> {
    outbox.sender.stop();
    outbox = launchApp();
    return new Promise(() => undefined);
  }

  function launchApp() {
    const runStep = (step: () => Promise<void>) => (launch === outbox ? step() : new Promise<never>(() => undefined));

    const sendRequest = (applyOnServer: () => unknown) =>
      runStep(async () => {
        const fault = requestFaults.shift();
        if (fault === 'lost_request') throw buildConnectionError();
        if (fault === 'unavailable') throw buildHttpError(503);
        applyOnServer();
        if (fault === 'lost_response') throw buildConnectionError();
        if (fault === 'restart') await restartApp();
      });

    const writeStorage = (write: () => Promise<void>) =>
      runStep(async () => {
        await write();
        if (restartFlags.shift()) await restartApp();
      });

    const launch: ReturnType<typeof startOutbox> = startOutbox(
      {
        uploadFile: (_item, { file }) => sendRequest(() => server.uploadedRefs.add(file.fileRef)),
        sendRequest: (item) => sendRequest(() => server.applyItem(item)),
      },
      {
        listItems: storage.listItems,
        saveItem: (item) => writeStorage(() => storage.saveItem(item)),
        deleteItem: (item) => writeStorage(() => storage.deleteItem(item)),
      },
    );
    launch.sender.schedulePass();
    return launch;
  }

  let outbox = launchApp();

  return {
    appliedItems: server.appliedItems,
    listStoredItems: () => storage.listItems(USER_ID),
    enqueueItem: (item: NewOutboxItem) => void outbox.queue.putItem(item).then(outbox.sender.schedulePass),
  };
}

const writeArbitrary = fc.record({
  siteId: fc.constantFrom(...SITE_IDS),
  photoCount: fc.nat(3),
  delayMs: fc.nat(5_000),
});

test('applies each item once and in order per site, under disconnections, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, { minLength: 1, maxLength: 12 }),
    fc.array(fc.constantFrom(...REQUEST_FAULTS), { maxLength: 60, size: 'max' }),
    fc.array(fc.boolean(), { maxLength: 40, size: 'max' }),
    async (writes, requestFaults, restartFlags) => {
      const simulation = startSimulation([...requestFaults], [...restartFlags]);
      const enqueuedItems: NewOutboxItem[] = [];

      for (const [index, write] of writes.entries()) {
        const item = buildItem(`item-${index}`, write);
        enqueuedItems.push(item);
        simulation.enqueueItem(item);
        await vi.advanceTimersByTimeAsync(write.delayMs);
      }
      await vi.advanceTimersByTimeAsync(ONE_DAY_MS);

      const groupRefsBySite = (items: NewOutboxItem[]) =>
        SITE_IDS.map((siteId) =>
          items.filter((item) => item.subjectIds.includes(siteId)).map((item) => item.clientRef),
        );
      expect(groupRefsBySite(simulation.appliedItems)).toEqual(groupRefsBySite(enqueuedItems));
      expect(await simulation.listStoredItems()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 8, numRuns: 300 });
});
