import { deliverItem, type DeliveryResult, type Transport } from './delivery';
import { findBlockingItem, type OutboxItem } from './item';
import type { OutboxQueue } from './queue';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

type SenderDependencies = {
  queue: OutboxQueue;
  transport: Transport;
  /** Returns undefined while nobody is signed in, which pauses the sender. */
  getUserId(): string | undefined;
  /** Excludes the senders of other browser tabs while `task` runs. */
  runExclusively(task: () => Promise<boolean>): Promise<boolean>;
  /** Removes an item that got a 2xx from `queue`, with its draft and files. */
  completeItem(item: OutboxItem): Promise<void>;
  /** Receives the `clientRef` of each item as its attempt starts, and null when a pass ends. */
  onSendingChange?(clientRef: string | null): void;
};

type ResultListener = (result: DeliveryResult) => void;

export type OutboxSender = ReturnType<typeof createSender>;

export function createSender({
  queue,
  transport,
  getUserId,
  runExclusively,
  completeItem,
  onSendingChange,
}: SenderDependencies) {
  const listenersByClientRef = new Map<string, ResultListener>();
  let isRunning = false;
  let lastPass = Promise.resolve();
  let isPassScheduled = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function findNextItem(deferredRefs: Set<string>): Promise<OutboxItem | undefined> {
    const userId = getUserId();
    if (!isRunning || userId === undefined) return undefined;
    const items = await queue.listItems(userId);
    return items.find((item) => !item.error && !deferredRefs.has(item.clientRef) && !findBlockingItem(items, item));
  }

  /** Attempts each item once, oldest first. Returns whether any needs another attempt. */
  async function sendItems(): Promise<boolean> {
    const deferredRefs = new Set<string>();
    for (let item = await findNextItem(deferredRefs); item; item = await findNextItem(deferredRefs)) {
      onSendingChange?.(item.clientRef);
      const result = await deliverItem(queue, transport, item);
      if (result.status === 'sent') await completeItem(item);
      listenersByClientRef.get(item.clientRef)?.(result);
      if (result.status === 'unreachable') return true;
      if (result.status === 'deferred') deferredRefs.add(item.clientRef);
    }
    return deferredRefs.size > 0;
  }

  async function runPass(): Promise<void> {
    isPassScheduled = false;
    clearTimeout(retryTimer);
    const needsRetry = await runExclusively(sendItems).catch((error: unknown) => {
      console.warn('The outbox sender failed to access storage', error);
      return true;
    });
    onSendingChange?.(null);

    if (needsRetry && isRunning) retryTimer = setTimeout(schedulePass, retryDelayMs);
    retryDelayMs = needsRetry ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
  }

  /** Resolves at the end of a pass over the queue that starts after this call. Passes never overlap. */
  function schedulePass(): Promise<void> {
    if (!isPassScheduled) {
      isPassScheduled = true;
      lastPass = lastPass.then(runPass);
    }
    return lastPass;
  }

  return {
    schedulePass,
    start(): void {
      isRunning = true;
    },
    stop(): void {
      isRunning = false;
      clearTimeout(retryTimer);
    },
    /** Calls `listener` after each attempt to send the item `clientRef`. */
    subscribe(clientRef: string, listener: ResultListener): void {
      listenersByClientRef.set(clientRef, listener);
    },
    unsubscribe(clientRef: string): void {
      listenersByClientRef.delete(clientRef);
    },
    hasListener: (clientRef: string) => listenersByClientRef.has(clientRef),
  };
}
