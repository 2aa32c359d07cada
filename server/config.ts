import { z } from 'zod';

export type Config = {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  /** The web app's origin, without a trailing slash. */
  publicUrl: string;
  fileDirectory: string;
  /** Lower-case addresses, or `*` for everyone. */
  orgCreatorEmails: string[];
  host: string;
  port: number;
  /** Fastify's `trustProxy`: a flag, or comma-separated addresses and CIDR ranges. */
  trustProxy: boolean | string;
  logLevel: string;
  isGoogleMapsEnabled: boolean;
};

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

function defineIntegerVariable(min: number, max: number) {
  return z.coerce
    .number({ error: `must be an integer from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: defineIntegerVariable(4, 1000).default(16),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'must be an e-mail address' }).includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  FILE_DIRECTORY: z.string({ error: 'must be a directory path' }),
  ORG_CREATOR_EMAILS: z.string().default(''),
  HOST: z.string().default('127.0.0.1'),
  PORT: defineIntegerVariable(1, 65535).default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  LOG_LEVEL: z.enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(', ')}` }).default('info'),
  EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: z.string().optional(),
});

// These URLs may contain a password, so an error message never repeats them.
const SECRET_VARIABLE_NAMES = ['DATABASE_URL', 'SMTP_URL'];

function describeInvalidVariable(name: string, requirement: string, rawValue: string | undefined): string {
  if (rawValue === undefined) return `${name} is required and ${requirement}`;
  if (SECRET_VARIABLE_NAMES.includes(name)) return `${name} ${requirement}`;
  return `${name} ${requirement}, received "${rawValue}"`;
}

/** Throws an error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const rawValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data: variables, error } = environmentSchema.safeParse(rawValues);
  if (error) {
    const messages = error.issues.map((issue) => {
      const name = String(issue.path[0]);
      return describeInvalidVariable(name, issue.message, rawValues[name]);
    });
    throw new Error([...new Set(messages)].join('\n'));
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    fileDirectory: variables.FILE_DIRECTORY,
    orgCreatorEmails: variables.ORG_CREATOR_EMAILS.split(',')
      .map((email) => email.trim().toLowerCase())
      .filter(Boolean),
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    isGoogleMapsEnabled: variables.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY !== undefined,
  };
}

export function canCreateOrganisation({ orgCreatorEmails }: Config, email: string): boolean {
  return orgCreatorEmails.includes('*') || orgCreatorEmails.includes(email);
}
