import path from 'node:path';

import { parseConfig, type Config } from '@/server/config';
import { createSmtpMailer } from '@/server/mail/mailer';
import { startServer } from '@/server/start';

import { createFetchTransport } from './apiClient';
import {
  createDatabaseIfMissing,
  describeDatabaseFailure,
  getDatabaseName,
  getDatabaseUrl,
  runStatement,
} from './database';
import { DEMO_LOGINS } from './demo/people';
import { seedDemoData } from './demo/seed';
import { startExpo } from './expo';
import { extractSignInCode, getLatestSignInCode, startMailbox, type Mailbox } from './mailbox/mailbox';
import { startMailboxPage } from './mailbox/mailboxPage';
import { printBanner, printSignInCode, waitForStopSignal } from './terminal';

function buildConfig(databaseUrl: string, smtpUrl: string): Config {
  return parseConfig({
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://localhost:${process.env.PORT || 3000}`,
    MAIL_FROM: 'Frontage <no-reply@frontage.example>',
    FILE_DIRECTORY: path.join('.dev-data', getDatabaseName(databaseUrl)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    ORG_CREATOR_EMAILS: '*',
  });
}

async function seedEmptyDatabase(config: Config, mailbox: Mailbox): Promise<void> {
  const organisations = await runStatement(config.databaseUrl, 'SELECT id FROM organisations LIMIT 1');
  if (organisations.length > 0) return;
  console.log('Creating the demo data…');
  const host = config.host === '0.0.0.0' ? '127.0.0.1' : config.host;
  await seedDemoData({
    transport: createFetchTransport(`http://${host}:${config.port}`),
    getSignInCode: (email) => getLatestSignInCode(mailbox.mails, email),
  });
}

async function runDevelopmentStack(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error) => {
    throw new Error(describeDatabaseFailure(error));
  });

  // A signal that arrives during start-up takes effect after it, so the demo data is never left half made.
  const stopSignal = waitForStopSignal();
  let isReady = false;
  const mailbox = await startMailbox((mail) => {
    const code = extractSignInCode(mail);
    if (code && isReady) printSignInCode(mail.to, code);
  });
  const mailboxPage = await startMailboxPage(mailbox);
  const config = buildConfig(databaseUrl, mailbox.smtpUrl);
  const expo = await startExpo(config);
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const stopServer = await startServer({ config, mailer, webApp: expo.webApp });
  await seedEmptyDatabase(config, mailbox);
  await expo.waitUntilReady();
  isReady = true;
  printBanner({ webUrl: config.publicUrl, phoneUrl: expo.phoneUrl, mailboxUrl: mailboxPage.url, logins: DEMO_LOGINS });

  await stopSignal;
  await expo.close();
  await stopServer();
  await Promise.all([mailboxPage.close(), mailbox.close()]);
}

runDevelopmentStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
