import { createTestServer } from '@/test/support/testServer';

/** Serves the real API and the routes of `./backend` on loopback, until the parent process disconnects. */
async function startServer(): Promise<void> {
  const server = await createTestServer();
  process.once('disconnect', () => server.close().finally(() => process.exit()));

  server.app.post<{ Params: { email: string } }>('/test/sign-in-code/:email', async ({ params }) =>
    server.readSignInCode(params.email),
  );
  server.app.post('/test/run-jobs', () => server.runJobs());

  process.send?.(await server.app.listen({ host: '127.0.0.1', port: 0 }));
}

startServer();
