import { createListHook, createReadHook } from './readHooks';

export const useMemberships = createListHook('listMemberships');
export const useMembership = createReadHook('getMembership');
export const useScopeOptions = createReadHook('getScopeOptions');
