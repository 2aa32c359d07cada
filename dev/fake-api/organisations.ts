import { randomUUID } from 'node:crypto';

import type { Profile } from '@/domain/api/account';
import type { Role } from '@/domain/api/roles';
import { DomainError, requireRecord } from '@/domain/errors';
import {
  assertCanGrantScope,
  assertHoldsAllRights,
  getOwnVendorIds,
  normaliseRights,
  normaliseScope,
  UNRESTRICTED_SCOPE,
} from '@/domain/grants';
import { assertRight, type Right, ROLE_TEMPLATES } from '@/domain/rights';
import type { Scope } from '@/domain/scope';

import { findOrCreateUser } from './account';
import { type Handlers, paginateItems } from './handler';
import { findSite } from './lookups';
import { createStoredOrganisation, type StoredMember, type StoredOrganisation } from './store';

export function getVendorName(organisation: StoredOrganisation, vendorId: string | null): string | null {
  return vendorId && requireRecord(organisation.vendors.get(vendorId), 'vendor').name;
}

function insertRole(organisation: StoredOrganisation, name: string, rights: readonly Right[]): Role {
  const role = { id: randomUUID(), orgId: organisation.id, name, rights: normaliseRights(rights), memberCount: 0 };
  organisation.roles.set(role.id, role);
  return role;
}

function insertMember(organisation: StoredOrganisation, user: Profile, role: Role, scope: Scope): StoredMember {
  const member = {
    ...scope,
    id: randomUUID(),
    user,
    userId: user.id,
    orgId: organisation.id,
    orgName: organisation.name,
    orgCurrency: organisation.currency,
    roleName: role.name,
    rights: role.rights,
    vendorName: getVendorName(organisation, scope.vendorId),
    notifications: [],
  };
  organisation.members.set(user.id, member);
  role.memberCount += 1;
  return member;
}

export const organisationHandlers: Handlers = {
  createOrganisation({ store, user, body }) {
    const organisation = createStoredOrganisation({ ...body, id: randomUUID(), createdAt: new Date().toISOString() });
    store.organisations.set(organisation.id, organisation);
    for (const [name, rights] of Object.entries(ROLE_TEMPLATES)) {
      const role = insertRole(organisation, name, rights);
      if (name === 'Administrator') insertMember(organisation, user, role, UNRESTRICTED_SCOPE);
    }
    return organisation;
  },

  listRoles({ organisation, member, query }) {
    assertRight(member, 'user.manage');
    return paginateItems([...organisation.roles.values()], query);
  },

  createRole({ organisation, member, body }) {
    assertRight(member, 'role.manage');
    assertHoldsAllRights(member, body.rights);
    return insertRole(organisation, body.name, body.rights);
  },

  listVendors({ organisation, member, query }) {
    const vendors = [...organisation.vendors.values()].filter(
      ({ id }) => getOwnVendorIds(member)?.includes(id) ?? true,
    );
    return paginateItems(vendors, query);
  },

  createVendor({ organisation, member, body }) {
    assertRight(member, 'user.manage');
    const vendor = { id: randomUUID(), orgId: organisation.id, name: body.name, region: body.region ?? '' };
    organisation.vendors.set(vendor.id, vendor);
    return vendor;
  },

  createInvite({ store, body, ...caller }) {
    const { organisation, member } = caller;
    assertRight(member, 'user.manage');
    const scope = normaliseScope({ ...UNRESTRICTED_SCOPE, ...body });
    const role = requireRecord(organisation.roles.get(body.roleId), 'role');
    assertHoldsAllRights(member, role.rights);
    assertCanGrantScope(member, scope, new Set(scope.scopeIds.filter((id) => !findSite(caller, id))), null);
    const user = findOrCreateUser(store, body.email, body.displayName);
    if (organisation.members.has(user.id)) {
      throw new DomainError('already_member', `${user.email} is already a stakeholder.`);
    }

    return {
      ...user,
      ...insertMember(organisation, user, role, scope),
      roleId: role.id,
      scopeNames: scope.scopeIds.map(
        (id) => organisation.sites.get(id)?.storeId ?? organisation.vendors.get(id)?.name ?? id,
      ),
      projectNames: scope.projectIds.flatMap((id) => organisation.projects.get(id)?.name ?? []),
      active: true,
      status: 'invited',
      invitedAt: new Date().toISOString(),
      lastCheckIn: null,
    };
  },
};
