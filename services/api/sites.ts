import { createListHook, createReadHook } from './readHooks';

export const useSiteList = createListHook('listSites');
export const useSiteSearch = createListHook('searchSites');
export const useAssignees = createListHook('listAssignees');

/** Screens call `useSite` in `services/sites`, which also answers from the device. */
export const useServerSite = createReadHook('getSite');
