import { expect, test, vi } from 'vitest';

import { createApiClient } from '@/dev/apiClient';
import { createUniqueEmail, signIn } from '@/test/support/actors';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer({ environment: { LOG_LEVEL: 'silent' } });
const client = createApiClient(server.transport);

function sendCodeRequest(email: string) {
  return client.send('requestCode', { body: { email } });
}

async function requestCode(email = createUniqueEmail()) {
  await client.call('requestCode', { body: { email } });
  return { email, code: server.mailer.readSignInCode(email) };
}

async function requestCodes(email: string, count: number): Promise<void> {
  await Promise.all(Array.from({ length: count }, () => requestCode(email)));
}

function verifyCode(body: { email: string; code: string }) {
  return client.send('verifyCode', { body });
}

async function failAttempts({ email, code }: { email: string; code: string }, count: number): Promise<void> {
  const wrongCode = code === '000000' ? '111111' : '000000';
  await Promise.all(Array.from({ length: count }, () => verifyCode({ email, code: wrongCode })));
}

async function backdateCodes(email: string, interval: string): Promise<void> {
  await server.pool.query('UPDATE sign_in_codes SET created_at = created_at - $2::interval WHERE email = $1', [
    email,
    interval,
  ]);
}

test('exchanges the e-mailed code for a session', async () => {
  const credentials = await requestCode();

  const { body } = await verifyCode(credentials);

  const profile = await createApiClient(server.transport, { token: body.token }).call('getProfile', {});
  expect(profile).toMatchObject({ id: body.user.id, email: credentials.email, displayName: null });
});

test('trims an address and ignores its case', async () => {
  const { email, code } = await requestCode();

  const response = await verifyCode({ email: ` ${email.toUpperCase()} `, code });

  expect(response.body.user.email).toBe(email);
});

test('answers alike for known and unknown addresses', async () => {
  const knownUser = await signIn(server);

  const responses = [await sendCodeRequest(knownUser.email), await sendCodeRequest(createUniqueEmail())];

  expect(responses.map((response) => response.statusCode)).toEqual([204, 204]);
});

test('accepts a code once, also concurrently', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials), verifyCode(credentials)]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400]);
});

test('accepts a code after four wrong attempts', async () => {
  const credentials = await requestCode();
  await failAttempts(credentials, 4);

  expect((await verifyCode(credentials)).statusCode).toBe(200);
});

test('voids a code after five wrong attempts', async () => {
  const credentials = await requestCode();
  await failAttempts(credentials, 5);

  expect((await verifyCode(credentials)).body.code).toBe('invalid_code');
});

test('voids a code when a newer one is sent, even once that is redeemed', async () => {
  const olderCredentials = await requestCode();
  await signIn(server, olderCredentials.email);

  expect((await verifyCode(olderCredentials)).body.code).toBe('invalid_code');
});

test('expires a code after ten minutes', async () => {
  const credentials = await requestCode();
  await backdateCodes(credentials.email, '10 minutes 1 second');

  expect((await verifyCode(credentials)).body.code).toBe('invalid_code');
});

test('refuses a sixth unredeemed code within 15 minutes', async () => {
  const email = createUniqueEmail();
  await requestCodes(email, 5);

  expect((await sendCodeRequest(email)).body.code).toBe('rate_limited');
});

test('refuses a twenty-first unredeemed code within a day', async () => {
  const email = createUniqueEmail();
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
    await requestCodes(email, 5);
    await backdateCodes(email, '16 minutes');
  }

  expect((await sendCodeRequest(email)).body.message).toMatch(/Try again tomorrow/);
});

test('does not count redeemed codes towards the limit', async () => {
  const email = createUniqueEmail();
  for (let index = 0; index < 5; index++) await signIn(server, email);

  expect((await sendCodeRequest(email)).statusCode).toBe(204);
});

test('keeps the previous code when the mail of a newer one fails', async () => {
  const credentials = await requestCode();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
  await sendCodeRequest(credentials.email);

  expect((await verifyCode(credentials)).statusCode).toBe(200);
});

test('stores neither a code nor a token in plain text', async () => {
  const credentials = await requestCode();
  const { token } = (await verifyCode(credentials)).body;

  const { rows } = await server.pool.query<{ hash: Buffer }>(
    'SELECT code_hash AS hash FROM sign_in_codes UNION ALL SELECT token_hash FROM sessions',
  );

  expect(rows.filter(({ hash }) => hash.includes(credentials.code) || hash.includes(token))).toEqual([]);
});

test('limits one IP address to 600 sign-in attempts a minute', async () => {
  const request = { method: 'POST', url: '/api/auth/verify', remoteAddress: '192.0.2.1', body: {} } as const;

  const responses = await Promise.all(Array.from({ length: 601 }, () => server.app.inject(request)));

  expect(responses.filter((response) => response.json().code === 'rate_limited')).toHaveLength(1);
});
