import { createListHook, createReadHook } from './readHooks';

export const useCostList = createListHook('listCosts');
export const useCostSummary = createReadHook('getCostSummary');
export const useCapChangeList = createListHook('listCapChanges');
