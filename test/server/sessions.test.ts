import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { createApiClient } from '@/dev/apiClient';
import { createUniqueEmail, signIn, type SignedInUser } from '@/test/support/actors';
import { setUpServer } from '@/test/support/setUpServer';

const PUBLIC_URL = 'https://frontage.test';
const server = await setUpServer({ environment: { PUBLIC_URL } });

async function getProfileStatus(user: SignedInUser): Promise<number> {
  return (await user.send('getProfile', {})).statusCode;
}

async function backdateSessions(user: SignedInUser, interval: string): Promise<void> {
  const statement = 'UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE user_id = $1';
  await server.pool.query(statement, [user.userId, interval]);
}

test('expires a session after 30 days without use', async () => {
  const user = await signIn(server);
  await backdateSessions(user, '30 days 1 second');

  expect(await getProfileStatus(user)).toBe(401);
});

test('extends a session when it is used', async () => {
  const user = await signIn(server);
  await backdateSessions(user, '20 days');
  await user.call('getProfile', {});
  await backdateSessions(user, '20 days');

  expect(await getProfileStatus(user)).toBe(200);
});

test('revokes only the current session at sign-out', async () => {
  const phoneUser = await signIn(server);
  const browserUser = await signIn(server, phoneUser.email);

  await phoneUser.call('signOut', { body: {} });

  expect([await getProfileStatus(phoneUser), await getProfileStatus(browserUser)]).toEqual([401, 200]);
});

test('revokes every session when signing out everywhere', async () => {
  const phoneUser = await signIn(server);
  const browserUser = await signIn(server, phoneUser.email);

  await phoneUser.call('signOutEverywhere', { body: {} });

  expect([await getProfileStatus(phoneUser), await getProfileStatus(browserUser)]).toEqual([401, 401]);
});

test("refuses a request whose X-User-Id is not the session's user", async () => {
  const { token } = await signIn(server);

  const response = await server.app.inject({
    url: '/api/me',
    headers: { authorization: `Bearer ${token}`, 'x-user-id': randomUUID() },
  });

  expect(response.statusCode).toBe(401);
});

test.each([
  ['missing', undefined],
  ['malformed', 'not-a-uuid'],
  ['unknown', randomUUID()],
])('refuses a request whose X-Org-Id is %s', async (_, orgId) => {
  const { token } = await signIn(server);

  const response = await createApiClient(server.transport, { token, orgId }).send('listProjects', {});

  expect(response.statusCode).toBe(403);
});

describe('the web cookie', () => {
  async function signOutWithCookie(headers: { origin?: string }) {
    const { token } = await signIn(server);
    return server.app.inject({
      method: 'POST',
      url: '/api/auth/sign-out',
      headers,
      cookies: { frontage_session: token },
    });
  }

  test('is HttpOnly, Secure and SameSite=Strict', async () => {
    const client = createApiClient(server.transport);
    const email = createUniqueEmail();
    await client.call('requestCode', { body: { email } });

    const response = await client.send('verifyCode', { body: { email, code: server.mailer.readSignInCode(email) } });

    expect(response.headers['set-cookie']).toContain('HttpOnly; Secure; SameSite=Strict');
  });

  test('authorises a read without an Origin header', async () => {
    const { token } = await signIn(server);

    const response = await server.app.inject({ url: '/api/me', cookies: { frontage_session: token } });

    expect(response.statusCode).toBe(200);
  });

  test.each([{ origin: 'https://other.test' }, {}])(
    'does not authorise a write with the headers %j',
    async (headers) => {
      const response = await signOutWithCookie(headers);

      expect(response.statusCode).toBe(403);
    },
  );

  test('is cleared by a sign-out from the web app', async () => {
    const response = await signOutWithCookie({ origin: PUBLIC_URL });

    expect(response.cookies).toMatchObject([{ name: 'frontage_session', value: '', maxAge: 0 }]);
  });
});
