import { fork, type ChildProcess } from 'node:child_process';

declare global {
  var appTestServerProcess: ChildProcess | undefined;
}

/** Forks one server for the run, because Jest's React Native environment cannot load the server's modules. */
export default async function startServerProcess(): Promise<void> {
  const serverProcess = fork('test/support/app/serverProcess.ts', { execArgv: ['--require', 'tsx/cjs'] });
  globalThis.appTestServerProcess = serverProcess;
  process.env.APP_TEST_SERVER_ORIGIN = await new Promise<string>((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
}
