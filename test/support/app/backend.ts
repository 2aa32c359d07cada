import { createFetchTransport } from '@/dev/apiClient';

export const SERVER_ORIGIN = String(process.env.APP_TEST_SERVER_ORIGIN);

const transport = createFetchTransport(SERVER_ORIGIN);

async function callTestRoute(path: string): Promise<string> {
  const { statusCode, bytes } = await transport({ method: 'POST', url: `/test/${path}`, headers: {} });
  if (statusCode >= 300) throw new Error(`The test route "${path}" answered ${statusCode}: ${bytes.toString()}`);
  return bytes.toString();
}

/** The server that every app test shares. Each test isolates itself by creating its own organisation. */
export const backend = {
  transport,
  readSignInCode: (email: string) => callTestRoute(`sign-in-code/${email}`),
  /** Runs the jobs that are due, such as mail and reports. */
  runJobs: () => callTestRoute('run-jobs'),
  expireSessions: (userId: string) => callTestRoute(`expire-sessions/${userId}`),
  /** Ages the user's uploads and runs the clean-up job, which deletes those that no record refers to. */
  expireUploads: (userId: string) => callTestRoute(`expire-uploads/${userId}`),
};
