import { afterAll } from 'vitest';

import { createTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Creates the server of a Vitest file, at its top level, and closes it after the file's last test. */
export async function setUpServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await createTestServer(options);
  afterAll(server.close);
  return server;
}
