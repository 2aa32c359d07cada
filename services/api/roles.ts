import { LIMITS } from '@/domain/limits';

import { createListHook } from './readHooks';

const useRolePages = createListHook('listRoles');

export function useRoles() {
  return useRolePages({ query: { limit: LIMITS.pageSize } });
}
