import { shallowEqual } from 'react-redux';

import type { EndpointRequest, WriteEndpointName } from '@/domain/api';
import { useAppSelector } from '@/services/redux/hooks';

import { concernsRecord, type OutboxItem } from './item';
import { selectOutboxItems } from './slice';

export type QueuedWrite<Name extends WriteEndpointName> = OutboxItem & {
  endpointName: Name;
  request: EndpointRequest<Name>;
};

/** Returns the user's unsent items across organisations, oldest first. An item with an `error` has failed. */
export function useOutboxItems(): OutboxItem[] {
  return useAppSelector(selectOutboxItems);
}

export function useOutboxCount(): number {
  return useAppSelector((state) => selectOutboxItems(state).length);
}

/** Returns undefined once the item has been sent or discarded. */
export function useOutboxItem(clientRef: string | undefined): OutboxItem | undefined {
  return useAppSelector((state) => selectOutboxItems(state).find((item) => item.clientRef === clientRef));
}

/** Returns the `formValues` that the same form submitted with the item `outboxRef`. */
export function useReopenedFormValues<Values>(outboxRef: string | undefined): Values | undefined {
  return useOutboxItem(outboxRef)?.formValues as Values | undefined;
}

/** `recordId` is a write's `siteId`, one of its `targetIds`, or the ID of the record that it creates. */
export function useOutboxItemsFor(recordId: string): OutboxItem[] {
  return useAppSelector(
    (state) => selectOutboxItems(state).filter((item) => concernsRecord(item, recordId)),
    shallowEqual,
  );
}

export function useOutboxStatus(recordId: string): 'queued' | 'failed' | null {
  const items = useOutboxItemsFor(recordId);
  if (items.length === 0) return null;
  return items.some((item) => item.error) ? 'failed' : 'queued';
}

/** Returns the selected organisation's unsent writes to the endpoint `name`, failed ones included. */
export function useQueuedWrites<Name extends WriteEndpointName>(name: Name): QueuedWrite<Name>[] {
  return useAppSelector((state) => {
    const items = selectOutboxItems(state).filter((item) => item.orgId === state.session.orgId);
    return items.filter((item): item is QueuedWrite<Name> => item.endpointName === name);
  }, shallowEqual);
}

/** False while offline, where an attempt only tests the connection. */
export function useIsSending(clientRef: string): boolean {
  return useAppSelector((state) => state.outbox.sendingRef === clientRef && state.connection.isOnline);
}

export function useIsDiscarded(clientRef: string): boolean {
  return useAppSelector((state) => state.outbox.discardedRefs.includes(clientRef));
}
