import { deleteExpiredData } from '@/server/jobs/cleanUp';
import { createTestServer } from '@/test/support/testServer';

type UserRoute = { Params: { userId: string } };

/** Serves the real API and the routes of `./backend` on loopback, until the parent process disconnects. */
async function startServer(): Promise<void> {
  const server = await createTestServer();
  process.once('disconnect', () => server.close().finally(() => process.exit()));

  server.app.post<{ Params: { email: string } }>('/test/sign-in-code/:email', async ({ params }) =>
    server.readSignInCode(params.email),
  );
  server.app.post('/test/run-jobs', () => server.runJobs());
  server.app.post<UserRoute>('/test/expire-sessions/:userId', async ({ params }) => {
    await server.pool.query("UPDATE sessions SET last_used_at = now() - interval '31 days' WHERE user_id = $1", [
      params.userId,
    ]);
  });
  server.app.post<UserRoute>('/test/expire-uploads/:userId', async ({ params }) => {
    await server.pool.query("UPDATE files SET created_at = now() - interval '31 days' WHERE uploaded_by = $1", [
      params.userId,
    ]);
    await deleteExpiredData(server);
  });

  process.send?.(await server.app.listen({ host: '127.0.0.1', port: 0 }));
}

startServer();
