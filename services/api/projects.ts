import { createListHook, createReadHook } from './readHooks';

export const useProjectList = createListHook('listProjects');
export const useProject = createReadHook('getProject');
export const useProjectProgress = createReadHook('getProjectProgress');
