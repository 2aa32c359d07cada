import { createReadHook } from './readHooks';

export const useProjectMap = createReadHook('getProjectMap');
export const useMapArea = createReadHook('getMapArea');
