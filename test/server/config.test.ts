import { expect, test } from 'vitest';

import { parseConfig } from '@/server/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/frontage',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Frontage <frontage@example.com>',
  PUBLIC_URL: 'https://frontage.example.com/',
  FILE_DIRECTORY: '/var/lib/frontage',
};

test('applies the documented defaults', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
    orgCreatorEmails: [],
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name} is required`);
});

test.each(['http', '0', '70000', '80.5'])('names PORT and its value when it is "%s"', (rawPort) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, PORT: rawPort })).toThrow(
    `PORT must be an integer from 1 to 65535, received "${rawPort}"`,
  );
});

test('does not repeat a URL that may contain a password', () => {
  const environment = { ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://frontage:secret@localhost' };

  expect(() => parseConfig(environment)).toThrow(/^DATABASE_URL must be a postgres:\/\/ URL$/);
});

test('accepts a DATABASE_URL that names a Unix socket', () => {
  const databaseUrl = 'postgresql:///frontage?host=/var/run/postgresql';

  expect(parseConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
});

test('trims and lower-cases the addresses in ORG_CREATOR_EMAILS', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, ORG_CREATOR_EMAILS: 'Asha@Example.com, ravi@example.com,' });

  expect(config.orgCreatorEmails).toEqual(['asha@example.com', 'ravi@example.com']);
});

test.each([
  ['true', true],
  ['off', false],
  ['127.0.0.1,10.0.0.0/8', '127.0.0.1,10.0.0.0/8'],
])('reads TRUST_PROXY=%s', (rawValue, expected) => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: rawValue }).trustProxy).toBe(expected);
});
