import httpProxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { throwRouteNotFound } from '@/server/http/errors';

import { waitUntilResponding } from './processes';

const PREFERRED_METRO_PORT = 8081;
const BUNDLE_TIMEOUT_MS = 10 * 60_000;
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

type Expo = {
  /** The address that Expo Go opens. */
  phoneUrl: string;
  /** Passes every request outside `/api` to Metro. */
  webApp: FastifyPluginAsync;
  waitUntilReady: () => Promise<void>;
  close: () => Promise<void>;
};

/** Returns the address at which a phone reaches a server that listens on `host`. */
function getPhoneFacingAddress(host: string): string {
  if (!WILDCARD_HOSTS.includes(host)) return host;
  const addresses = Object.values(networkInterfaces()).flatMap((interfaceAddresses) => interfaceAddresses ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress ?? '127.0.0.1';
}

/** Starts Metro. The phone bundle calls the API at `host` and `port`. */
export async function startExpo({ host, port }: { host: string; port: number }): Promise<Expo> {
  const address = getPhoneFacingAddress(host);
  const metroPort = await getPort({ port: PREFERRED_METRO_PORT });
  const metroOrigin = `http://127.0.0.1:${metroPort}`;
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(metroPort)], {
    // Piped output keeps Expo non-interactive, so it neither clears the terminal nor captures Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${address}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  });
  child.stdout.pipe(process.stdout);
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());

  return {
    phoneUrl: `exp://${address}:${metroPort}`,
    webApp: async (server) => {
      const undici = { headersTimeout: BUNDLE_TIMEOUT_MS, bodyTimeout: BUNDLE_TIMEOUT_MS };
      server.addHook('onRequest', async (request) => {
        if (request.url.startsWith('/api/')) throwRouteNotFound();
      });
      await server.register(httpProxy, { upstream: metroOrigin, websocket: true, undici });
    },
    waitUntilReady: () => waitUntilResponding(`${metroOrigin}/status`, child),
    async close() {
      child.kill();
      await exitPromise;
    },
  };
}
