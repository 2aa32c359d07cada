import { createListenerMiddleware } from '@reduxjs/toolkit';

import { offlineProjectSchema, offlineSiteSchema, type MySitesManifest, type OfflineSite } from '@/domain/api/mySites';
import { LIMITS } from '@/domain/limits';
import { toApiError } from '@/services/api/apiError';
import { callApi } from '@/services/api/callApi';
import type { AppDispatch, AppThunk, RootState } from '@/services/redux/types';
import { selectStorageOwner } from '@/services/session/slice';
import { defineCollection } from '@/services/storage/collections';
import type { StorageOwner } from '@/services/storage/records';
import { splitIntoChunks } from '@/utils/chunks';

import { downloadLoaded, ownerChanged, revisionStored, syncEnded, syncStarted } from './slice';

const STORAGE_LOCK_NAME = 'frontage-my-sites';

const projectCollection = defineCollection('projects', offlineProjectSchema);
const siteCollection = defineCollection('sites', offlineSiteSchema);

/** A result that arrives after a sign-out or a change of organisation is discarded. */
function isCurrentOwner(state: RootState, owner: StorageOwner): boolean {
  return state.session.user?.id === owner.userId && state.session.orgId === owner.orgId;
}

function restoreDownload(owner: StorageOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [projects, sites] = await Promise.all([projectCollection.readItems(owner), siteCollection.readItems(owner)]);
    if (!projects || !sites || !isCurrentOwner(getState(), owner)) return;
    dispatch(downloadLoaded({ projects: projects.items, sites: sites.items }));
    dispatch(revisionStored({ revision: sites.revision, syncedAt: sites.savedAt }));
  };
}

/** Resolves to the sites of `manifest`, requesting only those that are new or have changed. */
function fetchManifestSites(owner: StorageOwner, manifest: MySitesManifest): AppThunk<Promise<OfflineSite[]>> {
  return async (dispatch, getState) => {
    const sitesById = new Map(getState().mySites.download?.sites.map((site) => [site.id, site]));
    const staleSites = manifest.sites.filter(({ id, updatedAt }) => sitesById.get(id)?.updatedAt !== updatedAt);

    for (const batch of splitIntoChunks(staleSites, LIMITS.siteDetailsPerRequest)) {
      const query = { ids: batch.map(({ id }) => id).join(',') };
      const { sites } = await dispatch(callApi('downloadSites', { query }, { owner }));
      sites.forEach((site) => sitesById.set(site.id, site));
    }
    return manifest.sites.flatMap(({ id }) => sitesById.get(id) ?? []);
  };
}

function refreshDownload(owner: StorageOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const query = { revision: getState().mySites.revision ?? undefined };
    const { revision, manifest } = await dispatch(callApi('getMySitesManifest', { query }, { owner }));

    if (manifest) {
      const sites = await dispatch(fetchManifestSites(owner, manifest));
      if (!isCurrentOwner(getState(), owner)) return;
      dispatch(downloadLoaded({ projects: manifest.projects, sites }));
      await device.runWithLock(STORAGE_LOCK_NAME, async () => {
        await projectCollection.replaceItems(owner, manifest.projects);
        if (isCurrentOwner(getState(), owner)) await siteCollection.replaceItems(owner, sites, revision);
      });
    }
    if (isCurrentOwner(getState(), owner)) dispatch(revisionStored({ revision, syncedAt: new Date().toISOString() }));
  };
}

function syncMySites(owner: StorageOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().mySites.download) await dispatch(restoreDownload(owner));
    await dispatch(refreshDownload(owner));
  };
}

/** Creates the middleware that keeps the member's sites on the device. It runs one sync at a time. */
export function createMySitesMiddleware() {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    predicate: (_action, state, previousState) => {
      const previousOwner = selectStorageOwner(previousState);
      return previousOwner !== null && !isCurrentOwner(state, previousOwner);
    },
    effect: (_action, { dispatch }) => void dispatch(ownerChanged()),
  });

  startListening({
    predicate: (_action, state) => state.mySites.needsSync,
    effect: async (_action, { dispatch, getState }) => {
      const owner = selectStorageOwner(getState());
      if (!owner || getState().mySites.isSyncing) return;

      dispatch(syncStarted());
      const error = await dispatch(syncMySites(owner)).then(() => null, toApiError);
      if (isCurrentOwner(getState(), owner)) dispatch(syncEnded(error));
    },
  });

  return middleware;
}
