import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { RootState } from '@/services/redux/types';

import type { OutboxItem } from './item';

export type OutboxState = {
  /** A copy of the persisted queue, for screens. */
  itemsByUserId: Record<string, OutboxItem[]>;
  /** The `clientRef` of the item that has a request in flight. */
  sendingRef: string | null;
  /** The items discarded since launch, which a screen must not take for sent ones. */
  discardedRefs: string[];
};

const NO_ITEMS: OutboxItem[] = [];

const initialState: OutboxState = { itemsByUserId: {}, sendingRef: null, discardedRefs: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsLoaded(state, { payload: { userId, items } }: PayloadAction<{ userId: string; items: OutboxItem[] }>) {
      // Unchanged items keep their identity, so a pass over the queue does not render every badge again.
      state.itemsByUserId[userId] = copyWithStructuralSharing(state.itemsByUserId[userId], items);
    },
    sendingItemChanged(state, { payload: clientRef }: PayloadAction<string | null>) {
      state.sendingRef = clientRef;
    },
    itemDiscarded(state, { payload: clientRef }: PayloadAction<string>) {
      state.discardedRefs.push(clientRef);
    },
  },
});

export const { itemsLoaded, sendingItemChanged, itemDiscarded } = outboxSlice.actions;

/** Selects the signed-in user's items across organisations, oldest first. */
export function selectOutboxItems({ outbox, session }: RootState): OutboxItem[] {
  return (session.user && outbox.itemsByUserId[session.user.id]) ?? NO_ITEMS;
}
