import { createInjectTransport } from './apiClient';
import { startExpo } from './expo';
import { buildFakeApi } from './fake-api/app';
import { FAKE_API_LOGINS, seedFakeApi } from './fake-api/seed';
import { printBanner, printSignInCode, waitForStopSignal } from './terminal';

async function runFakeStack(): Promise<void> {
  const address = { host: process.env.HOST || '0.0.0.0', port: Number(process.env.PORT || 3000) };
  const stopSignal = waitForStopSignal();
  const expo = await startExpo(address);

  let isSeeded = false;
  let latestCode = '';
  const app = await buildFakeApi({
    webApp: expo.webApp,
    sendSignInCode(email, code) {
      latestCode = code;
      if (isSeeded) printSignInCode(email, code);
    },
  });
  await seedFakeApi({ transport: createInjectTransport(app), getSignInCode: () => latestCode });
  isSeeded = true;
  await app.listen(address);
  await expo.waitUntilReady();
  printBanner({ webUrl: `http://localhost:${address.port}`, phoneUrl: expo.phoneUrl, logins: FAKE_API_LOGINS });
  console.log('This is the in-memory fake API. Its data is lost when it stops.\n');

  await stopSignal;
  await expo.close();
  await app.close();
}

runFakeStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
