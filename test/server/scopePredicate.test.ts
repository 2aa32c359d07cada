import { assert, describe, expect, test } from 'vitest';

import { isSiteInScope, type Scope } from '@/domain/scope';
import { findMembers } from '@/server/access/member';
import { buildProjectScope, buildSiteScope, MEMBERSHIP_ROW } from '@/server/access/scope';
import { queryValues } from '@/server/database/query';
import { rawSql, sql, type Sql } from '@/server/database/sql';
import { createMember, createOrganisation } from '@/test/support/actors';
import { createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const [vendor, competitor] = [await createVendor(administrator), await createVendor(administrator)];
const projectA = await createProject(administrator, { name: 'A' });
const projectB = await createProject(administrator, { name: 'B' });
const southSite = await createSite(administrator, projectA, { name: 'A south', region: 'South' });
const sites = [
  await createSite(administrator, projectA, { name: 'A north', region: 'North', vendorId: vendor.id }),
  southSite,
  await createSite(administrator, projectB, { name: 'B north', region: 'north', vendorId: competitor.id }),
];

const otherAdministrator = await createOrganisation(server);
await createSite(otherAdministrator, await createProject(otherAdministrator), { region: 'North' });

describe.each<[description: string, scope: Partial<Scope>, siteNames: string[], projectNames: string[]]>([
  ['no restriction', {}, ['A north', 'A south', 'B north'], ['A', 'B']],
  ['a project list', { projectIds: [projectB.id] }, ['B north'], ['B']],
  ['a region in another case', { scopeType: 'region', scopeIds: [' NORTH '] }, ['A north', 'B north'], ['A', 'B']],
  ['several regions', { scopeType: 'region', scopeIds: ['South', 'East'] }, ['A south'], ['A']],
  ['a site list', { scopeType: 'sites', scopeIds: [southSite.id] }, ['A south'], ['A']],
  ['a vendor scope', { scopeType: 'vendor', scopeIds: [competitor.id] }, ['B north'], ['B']],
  ['an employing vendor', { vendorId: vendor.id }, ['A north'], ['A']],
  ['restrictions that no site passes together', { projectIds: [projectB.id], vendorId: vendor.id }, [], []],
])('a membership with %s', async (_, scope, expectedSiteNames, expectedProjectNames) => {
  const { orgId, userId, membershipId } = await createMember(administrator, 'Approver', scope);
  const [member] = await findMembers(server.pool, orgId, [userId]);
  assert(member);

  async function findNames(tableName: 'sites' | 'projects', condition: Sql): Promise<string[]> {
    const table = rawSql(tableName);
    const names = await queryValues<string>(
      server.pool,
      sql`
        SELECT ${table}.name FROM ${table}, memberships JOIN roles ON roles.id = memberships.role_id
        WHERE memberships.id = ${membershipId} AND ${condition}`,
    );
    return names.sort();
  }

  describe.each([
    ["the request's member", member],
    ['a memberships row', MEMBERSHIP_ROW],
  ] as const)('as %s', (_, viewer) => {
    test('sees its sites', async () => {
      expect(await findNames('sites', buildSiteScope(viewer))).toEqual(expectedSiteNames);
    });

    test('sees its projects', async () => {
      expect(await findNames('projects', buildProjectScope(viewer))).toEqual(expectedProjectNames);
    });
  });

  test('sees the same sites by the domain rule', () => {
    expect(sites.filter((site) => isSiteInScope(member, site)).map((site) => site.name)).toEqual(expectedSiteNames);
  });
});
