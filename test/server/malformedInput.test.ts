import { expect, test } from 'vitest';
import { z } from 'zod';

import { endpoints } from '@/domain/api';
import { buildPath, type Endpoint, type HttpMethod } from '@/domain/api/endpoint';
import { LIMITS } from '@/domain/limits';
import { createOrganisation, findRoleId } from '@/test/support/actors';
import {
  buildCheckInBody,
  buildCostBody,
  buildProjectBody,
  buildRecceBody,
  buildSiteBody,
  createProject,
  createSite,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer({ environment: { LOG_LEVEL: 'silent' } });
const administrator = await createOrganisation(server);
const project = await createProject(administrator);
const site = await createSite(administrator, project);
const allEndpoints: Endpoint[] = Object.values(endpoints);

function sendRawRequest(method: HttpMethod, path: string, body?: string, contentType = 'application/json') {
  const credentials = { authorization: `Bearer ${administrator.token}`, 'x-org-id': administrator.orgId };
  const headers = { ...credentials, ...(body !== undefined && { 'content-type': contentType }) };
  return server.app.inject({ method, url: `/api${path}`, headers, body });
}

/** Returns one copy of `value` for each of its leaves, with that leaf replaced by `replacement`. */
function replaceEachLeaf(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [replacement];
  return Object.entries(value).flatMap(([key, child]) =>
    replaceEachLeaf(child, replacement).map((variant) => Object.assign(structuredClone(value), { [key]: variant })),
  );
}

function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const roleId = await findRoleId(administrator, 'Vendor');
const VALID_WRITES: [path: string, body: object][] = [
  ['/projects', buildProjectBody()],
  [`/projects/${project.id}/sites`, buildSiteBody({ address: '1 Janpath' })],
  ['/costs', buildCostBody(project, { siteId: site.id })],
  ['/invites', { email: 'ravi@example.com', roleId, scopeType: 'region', scopeIds: ['North'] }],
  ['/check-ins', buildCheckInBody(site, 'recce')],
  ['/visits', endpoints.submitVisit.body.parse(await buildRecceBody(administrator, site))],
];

test.each([
  ['a NUL byte', 'a\0b'],
  ['an unpaired surrogate', 'a\ud800b'],
  ['a huge number', 1e308],
  ['a huge numeric string', '9'.repeat(5000)],
  ['an object', { value: 1 }],
])('refuses %s in any field of the main writes', async (_, replacement) => {
  for (const [path, validBody] of VALID_WRITES) {
    for (const body of replaceEachLeaf(validBody, replacement)) {
      const response = await sendRawRequest('POST', path, JSON.stringify(body));

      expect.soft(response.statusCode, `${path} ${JSON.stringify(body).slice(0, 500)}`).toBe(400);
    }
  }
});

test('answers 404 to a malformed ID in any path', async () => {
  for (const endpoint of allEndpoints.filter(({ path }) => path.includes(':id'))) {
    const response = await sendRawRequest(endpoint.method, buildPath(endpoint, "1'\0"));

    expect.soft(response.statusCode, endpoint.path).toBe(404);
  }
});

test.each([
  ['is not encoded JSON', 'not-a-cursor'],
  ['holds a NUL byte', encodeCursor(['\0', '\0'])],
  ['holds a huge number', encodeCursor(1e308)],
])('refuses a cursor that %s, in any list', async (_, cursor) => {
  const listEndpoints = allEndpoints.filter(({ query }) => query instanceof z.ZodObject && 'cursor' in query.shape);
  for (const endpoint of listEndpoints) {
    const path = buildPath(endpoint, endpoint.path.startsWith('/sites') ? site.id : project.id);

    const response = await sendRawRequest('GET', `${path}?cursor=${cursor}`);

    expect.soft(response.statusCode, endpoint.path).toBe(400);
  }
});

test.each(['search=%00', 'limit=1e308', 'limit=-1', 'search=a&search=b'])('refuses the query %s', async (query) => {
  expect((await sendRawRequest('GET', `/projects/${project.id}/sites?${query}`)).statusCode).toBe(400);
});

test('refuses a path with invalid percent-encoding', async () => {
  expect((await sendRawRequest('GET', '/sites/%E0%A4%A')).json().code).toBe('validation_failed');
});

test.each([
  ['/projects', '{"name":', 'application/json'],
  ['/projects', '[]', 'application/json'],
  ['/projects', '<project/>', 'application/xml'],
  ['/photos', '{}', 'application/json'],
  ['/photos', 'no parts', 'multipart/form-data'],
  [
    '/photos',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    'multipart/form-data; boundary=b',
  ],
])('refuses a POST to %s with the body %j as %s', async (path, body, contentType) => {
  expect((await sendRawRequest('POST', path, body, contentType)).json().code).toBe('validation_failed');
});

test('reads an empty JSON body as one without fields', async () => {
  const { id } = await createSite(administrator, project);

  expect((await sendRawRequest('DELETE', `/sites/${id}`, '')).statusCode).toBe(204);
});

test('says that a null optional field must be text', async () => {
  const response = await sendRawRequest('PATCH', `/sites/${site.id}`, JSON.stringify({ address: null }));

  expect(response.json().message).toBe('Address must be text');
});

test('refuses a JSON body above 1 MB with that limit', async () => {
  const response = await sendRawRequest('POST', '/projects', JSON.stringify('a'.repeat(LIMITS.jsonBodyBytes)));

  expect(response.json()).toEqual({ code: 'limit_exceeded', message: expect.stringContaining('1 MB') });
});

test('names the invalid field of a nested union', async () => {
  const photos = [{ photoRef: site.id, takenAt: new Date().toISOString() }];
  const elements = [{ type: 'Vinyl', widthCm: 0, heightCm: 60, qty: 1, photos }];

  const { body } = await administrator.send('submitVisit', {
    body: await buildRecceBody(administrator, site, { elements }),
  });

  expect(Object.keys(body.fieldErrors ?? {})).toEqual(['elements.0.widthCm']);
});
