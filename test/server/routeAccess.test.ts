import type { FastifyInstance } from 'fastify';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';

import { createApiClient } from '@/dev/apiClient';
import { type EndpointName, endpoints } from '@/domain/api';
import type { Endpoint } from '@/domain/api/endpoint';
import { RIGHTS } from '@/domain/rights';
import { createRecords, MARKERS } from '@/test/support/access/records';
import { ROUTES, type RouteSubject, sendRouteRequest } from '@/test/support/access/routeTable';
import { type Actor, createMember, createOrganisation, createRole } from '@/test/support/actors';
import { createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const PUBLIC_ENDPOINT_NAMES: EndpointName[] = ['requestCode', 'verifyCode'];
const DATALESS_ROUTES = ['GET /api/health', 'GET /api/openapi.json'];

// Fastify publishes each instance here before any route is added, so the hook also sees routes outside `endpoints`.
const registeredRoutes: string[] = [];
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
  });
});

const server = await setUpServer();
const administrator = await createOrganisation(server);
const records = await createRecords(administrator);

function listRoutes(...subjects: RouteSubject[]) {
  return ROUTES.filter((route) => subjects.includes(route.subject));
}

function needsMembership(endpoint: Endpoint): boolean {
  return endpoint.access === undefined;
}

async function findRevealedTexts(actor: Actor, name: EndpointName, hiddenTexts: string[]): Promise<string[]> {
  const { statusCode, text } = await sendRouteRequest(actor, name, records);
  expect(statusCode).toBeLessThan(500);
  return hiddenTexts.filter((hiddenText) => text.includes(hiddenText));
}

test('the table has a row for every registered route', () => {
  const tableRoutes = ROUTES.map(({ name }) => `${endpoints[name].method} /api${endpoints[name].path}`);

  expect([...tableRoutes, ...DATALESS_ROUTES].sort()).toEqual(registeredRoutes.sort());
});

describe('with every right and in scope', async () => {
  const owner = await createOrganisation(server);
  const ownRecords = await createRecords(owner);

  test.each(listRoutes('none', 'administration', 'project', 'site'))(
    '$name passes the access checks',
    async ({ name }) => {
      const caller = name === 'withdrawCost' ? ownRecords.installer : owner;

      const { statusCode } = await sendRouteRequest(caller, name, ownRecords);

      expect(statusCode).toBeOneOf([200, 204, 409]);
    },
  );
});

describe('without a token', () => {
  const client = createApiClient(server.transport, { orgId: administrator.orgId });

  test.each(ROUTES.filter(({ name }) => !PUBLIC_ENDPOINT_NAMES.includes(name)))(
    '$name answers 401',
    async ({ name }) => {
      expect(await sendRouteRequest(client, name, records)).toMatchObject({ statusCode: 401 });
    },
  );
});

describe('from another organisation', async () => {
  const outsider = await createOrganisation(server);
  const client = createApiClient(server.transport, { token: outsider.token, orgId: administrator.orgId });

  test.each(ROUTES.filter(({ name }) => needsMembership(endpoints[name])))(
    '$name refuses its X-Org-Id with 403',
    async ({ name }) => {
      expect(await sendRouteRequest(client, name, records)).toMatchObject({ statusCode: 403 });
    },
  );

  test.each(listRoutes('administration', 'project', 'site'))('$name answers 404', async ({ name }) => {
    expect(await sendRouteRequest(outsider, name, records)).toMatchObject({ statusCode: 404 });
  });

  test.each(listRoutes('none'))('$name reveals no record', async ({ name }) => {
    const hiddenTexts = [...Object.values(MARKERS), administrator.orgId, records.site.id];

    expect(await findRevealedTexts(outsider, name, hiddenTexts)).toEqual([]);
  });
});

describe('with every right but the required ones', async () => {
  const role = await createRole(administrator, []);
  const member = await createMember(administrator, [], { roleId: role.id });

  test.each(ROUTES.filter(({ rights }) => rights.length > 0))('$name answers 403', async ({ name, rights }) => {
    const otherRights = RIGHTS.filter((right) => !rights.includes(right));
    await administrator.call('updateRole', { id: role.id, body: { rights: otherRights } });

    expect(await sendRouteRequest(member, name, records)).toMatchObject({ statusCode: 403 });
  });
});

describe('in a closed project', async () => {
  const owner = await createOrganisation(server);
  const closedRecords = await createRecords(owner);
  await owner.call('updateProject', { id: closedRecords.project.id, body: { status: 'closed' } });
  const writes = listRoutes('project', 'site').filter(({ name }) => endpoints[name].method !== 'GET');

  test.each(writes.filter(({ name }) => name !== 'createReport'))('$name is refused', async ({ name }) => {
    expect((await sendRouteRequest(owner, name, closedRecords)).text).toContain('project_not_active');
  });
});

describe('restricted to another project', async () => {
  const otherProject = await createProject(administrator);
  const member = await createMember(administrator, 'Administrator', { projectIds: [otherProject.id] });

  test.each(listRoutes('project', 'site'))('$name answers $outOfScopeStatus', async ({ name, outOfScopeStatus }) => {
    expect(await sendRouteRequest(member, name, records)).toMatchObject({ statusCode: outOfScopeStatus });
  });

  test.each(listRoutes('none'))('$name reveals nothing of the project', async ({ name }) => {
    const { project, site, costCap, costAmount, rate } = MARKERS;

    expect(
      await findRevealedTexts(member, name, [project, site, costCap, costAmount, rate, records.project.id]),
    ).toEqual([]);
  });
});

describe('restricted to other sites of the project', async () => {
  const otherVendor = await createVendor(administrator);
  const otherSite = await createSite(administrator, records.project, { region: 'North', vendorId: otherVendor.id });
  const members = {
    region: await createMember(administrator, 'Administrator', { scopeType: 'region', scopeIds: ['North'] }),
    sites: await createMember(administrator, 'Administrator', { scopeType: 'sites', scopeIds: [otherSite.id] }),
    vendor: await createMember(administrator, 'Administrator', { scopeType: 'vendor', scopeIds: [otherVendor.id] }),
    employer: await createMember(administrator, 'Administrator', { vendorId: otherVendor.id }),
  };

  describe.each(Object.entries(members))('by %s', (_restriction, member) => {
    test.each(listRoutes('site'))('$name answers $outOfScopeStatus', async ({ name, outOfScopeStatus }) => {
      expect(await sendRouteRequest(member, name, records)).toMatchObject({ statusCode: outOfScopeStatus });
    });

    test.each(listRoutes('none', 'project'))('$name reveals nothing of the site', async ({ name }) => {
      expect(await findRevealedTexts(member, name, [MARKERS.site, MARKERS.costAmount, records.site.id])).toEqual([]);
    });

    test.each<EndpointName>(['assignSites', 'cancelSites', 'approveSelected'])(
      '%s leaves the site unchanged',
      async (name) => {
        await sendRouteRequest(member, name, records);

        const timeline = await administrator.call('listSiteTimeline', { id: records.site.id });
        expect(timeline.items.filter((entry) => entry.userId === member.userId)).toEqual([]);
      },
    );
  });

  test.each(listRoutes('administration'))(
    '$name answers $outOfScopeStatus to another vendor',
    async ({ name, outOfScopeStatus }) => {
      expect(await sendRouteRequest(members.employer, name, records)).toMatchObject({ statusCode: outOfScopeStatus });
    },
  );
});
