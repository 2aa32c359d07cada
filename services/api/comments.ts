import { createListHook } from './readHooks';

export const useComments = createListHook('listComments');
