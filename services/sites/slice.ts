import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { OfflineProject, OfflineSite } from '@/domain/api/mySites';
import type { ApiError } from '@/services/api/apiError';
import { writeSucceeded } from '@/services/api/callApi';
import { accountRefreshed } from '@/services/session/slice';

type SiteDownload = { projects: OfflineProject[]; sites: OfflineSite[] };

export type MySitesState = {
  /** Null until a complete download has been made or restored. */
  download: SiteDownload | null;
  /** The revision of the download in storage. */
  revision: string | null;
  /** When `download` was last known to be current. */
  syncedAt: string | null;
  needsSync: boolean;
  isSyncing: boolean;
  error: ApiError | null;
};

const initialState: MySitesState = {
  download: null,
  revision: null,
  syncedAt: null,
  needsSync: true,
  isSyncing: false,
  error: null,
};

export const mySitesSlice = createSlice({
  name: 'mySites',
  initialState,
  reducers: {
    ownerChanged: () => initialState,
    syncRequested(state) {
      state.needsSync = true;
    },
    syncStarted(state) {
      state.needsSync = false;
      state.isSyncing = true;
    },
    downloadLoaded(state, { payload }: PayloadAction<SiteDownload>) {
      state.download = payload;
    },
    revisionStored(state, { payload }: PayloadAction<Pick<MySitesState, 'revision' | 'syncedAt'>>) {
      Object.assign(state, payload);
    },
    syncEnded(state, { payload: error }: PayloadAction<ApiError | null>) {
      state.isSyncing = false;
      state.error = error;
    },
  },
  extraReducers: (builder) => {
    // The account is refreshed on reconnection, on returning to the foreground and on a timer.
    builder.addMatcher(isAnyOf(writeSucceeded, accountRefreshed), (state) => {
      state.needsSync = true;
    });
  },
});

export const { ownerChanged, syncRequested, syncStarted, downloadLoaded, revisionStored, syncEnded } =
  mySitesSlice.actions;
