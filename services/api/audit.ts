import { createListHook } from './readHooks';

export const useAuditEntries = createListHook('listAuditEntries');
export const useSiteTimeline = createListHook('listSiteTimeline');
