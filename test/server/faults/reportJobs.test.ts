import { expect, test } from 'vitest';

import { runInTransaction } from '@/server/database/transaction';
import { createMember, createOrganisation } from '@/test/support/actors';
import { waitForBlockedQuery } from '@/test/support/blockedQuery';
import { createProject, createSite, submitRecce } from '@/test/support/builders';
import { setUpInstallation } from '@/test/support/serverProcesses';

const { startProcess, pool, mailbox } = await setUpInstallation();
const administrator = await createOrganisation(await startProcess());
const project = await createProject(administrator);
await submitRecce(administrator, await createSite(administrator, project));

function queueDeck() {
  return administrator.call('createReport', { id: project.id, body: { kind: 'recce_deck' } });
}

function listSubjects(email: string): string[] {
  return mailbox.mails.filter((mail) => mail.to === email).map((mail) => mail.subject);
}

test('the built server completes a deck', async () => {
  const { id } = await queueDeck();

  await expect.poll(() => administrator.call('getReport', { id })).toMatchObject({ status: 'completed' });
});

test('mail is sent while more reports wait than there are job slots', async () => {
  await runInTransaction(pool, async (transaction) => {
    await transaction.query('LOCK TABLE photos');
    await Promise.all(Array.from({ length: 5 }, queueDeck));
    await waitForBlockedQuery(pool);

    const { email } = await createMember(administrator, 'Approver');

    await expect.poll(() => listSubjects(email)).toContainEqual(expect.stringMatching(/invited/i));
  });
});
