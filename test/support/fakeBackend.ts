import { createInjectTransport } from '@/dev/apiClient';
import { buildFakeApi } from '@/dev/fake-api/app';

/** Builds the in-memory fake API as a `Backend`. It holds no resources, so it needs no closing. */
export async function createFakeBackend() {
  const codesByEmail = new Map<string, string>();
  const app = await buildFakeApi({ sendSignInCode: (email, code) => codesByEmail.set(email, code) });
  return { transport: createInjectTransport(app), readSignInCode: (email: string) => codesByEmail.get(email) ?? '' };
}
