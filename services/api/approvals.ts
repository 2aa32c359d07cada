import { createListHook, createReadHook } from './readHooks';

export const useApprovalList = createListHook('listApprovals');
export const useApprovalRegions = createListHook('listApprovalRegions');
export const useApproval = createReadHook('getApproval');
