import { createListHook } from './readHooks';

export const useVendors = createListHook('listVendors');
