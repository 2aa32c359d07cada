import { existsSync } from 'node:fs';

import { parseConfig } from './config';
import { createWebBuildPlugin } from './http/webBuild';
import { createSmtpMailer } from './mail/mailer';
import { WEB_BUILD_DIRECTORY } from './paths';
import { startServer } from './start';

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const stopSignal = waitForStopSignal();
  const stopServer = await startServer({
    config,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    webApp: existsSync(WEB_BUILD_DIRECTORY) ? createWebBuildPlugin(WEB_BUILD_DIRECTORY, config) : undefined,
  });
  await stopSignal;
  await stopServer();
}

function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

runServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
