import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type CachedCopy = { readId: string; routeKey: string | undefined; cachedAt: string };

export type ConnectionState = {
  isOnline: boolean;
  /** Set from a lost connection until `connectionRestored` has refetched the reads and retried the outbox. */
  needsResync: boolean;
  /** The mounted reads that show a copy from the read cache. */
  cachedCopies: CachedCopy[];
};

const initialState: ConnectionState = { isOnline: true, needsResync: false, cachedCopies: [] };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionLost(state) {
      state.isOnline = false;
      state.needsResync = true;
    },
    responseReceived(state) {
      state.isOnline = true;
    },
    connectionRestored(state) {
      state.isOnline = true;
      state.needsResync = false;
    },
    cachedCopyShown(state, { payload }: PayloadAction<CachedCopy>) {
      state.cachedCopies.push(payload);
    },
    cachedCopyHidden(state, { payload: readId }: PayloadAction<string>) {
      state.cachedCopies = state.cachedCopies.filter((copy) => copy.readId !== readId);
    },
  },
});

export const { connectionLost, responseReceived, connectionRestored, cachedCopyShown, cachedCopyHidden } =
  connectionSlice.actions;
