import { expect, test } from 'vitest';

import { createApiClient } from '@/dev/apiClient';
import { APPROVER } from '@/dev/demo/people';
import { seedFakeApi } from '@/dev/fake-api/seed';
import { createOrganisation, signIn } from '@/test/support/actors';
import { createFakeBackend } from '@/test/support/fakeBackend';

const backend = await createFakeBackend();

test('answers a call that it does not cover with 501 and names the full server', async () => {
  const administrator = await createOrganisation(backend);

  const response = await administrator.send('listAuditEntries', {});

  expect(response).toMatchObject({ statusCode: 501, body: { message: expect.stringContaining('npm run dev') } });
});

test('its seed leaves the approver work to review', async () => {
  await seedFakeApi({ transport: backend.transport, getSignInCode: backend.readSignInCode });

  const approver = await signIn(backend, APPROVER.email);
  const [membership] = (await approver.call('listOwnMemberships', {})).items;
  const client = createApiClient(backend.transport, { token: approver.token, orgId: membership?.orgId });
  expect(await client.call('getBadges', {})).toMatchObject({ pendingApprovalCount: 4 });
});
