import type { ScopeOptions } from '@/domain/api/memberships';
import type { Role } from '@/domain/api/roles';
import { useScopeOptions } from '@/services/api/memberships';
import { useRoles } from '@/services/api/roles';

export type AccessOptions = ScopeOptions & { roles: Role[] };

/** Combines the two reads that the access form needs into one result. */
export function useAccessOptions() {
  const roles = useRoles();
  const scopeOptions = useScopeOptions({});
  const data: AccessOptions | undefined = roles.data &&
    scopeOptions.data && { ...scopeOptions.data, roles: roles.data };

  async function refetchOptions() {
    await Promise.all([roles.refetch(), scopeOptions.refetch()]);
  }

  return { data, error: roles.error ?? scopeOptions.error, refetch: refetchOptions };
}
