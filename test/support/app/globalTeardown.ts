import { once } from 'node:events';

export default async function stopServerProcess(): Promise<void> {
  const serverProcess = globalThis.appTestServerProcess;
  if (!serverProcess?.connected) return;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
