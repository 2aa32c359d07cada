import { expect, test } from 'vitest';

import { requireRecord } from '@/domain/errors';
import { findMembers } from '@/server/access/member';
import { queryRow } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import { runInTransaction, type Transaction } from '@/server/database/transaction';
import { findExistingSites } from '@/server/features/site-import/queries';
import { createOrganisation } from '@/test/support/actors';
import { createProject } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';
import { sendImport } from '@/test/support/storeLists';

const server = await setUpServer();
const administrator = await createOrganisation(server);

async function createProjectWithSites(siteCount: number) {
  const project = await createProject(administrator);
  const rows = Array.from({ length: siteCount }, (_, index) => `${index},Shop`);
  await sendImport(administrator, project, ['Store ID,Name', ...rows].join('\n'));
  return project;
}

async function countSitesRead(transaction: Transaction): Promise<number> {
  const statement = sql`SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'sites'`;
  return (await queryRow<{ count: number }>(transaction, statement)).count;
}

test('looks up a new store ID without scanning a project that the statistics do not cover', async () => {
  await createProjectWithSites(500);
  await server.pool.query('ANALYZE sites');
  const project = await createProjectWithSites(500);
  const [member] = await findMembers(server.pool, administrator.orgId, [administrator.userId]);
  const target = { member: requireRecord(member, 'stakeholder'), projectId: project.id, options: {} };

  const readCount = await runInTransaction(server.pool, async (transaction) => {
    const initialCount = await countSitesRead(transaction);
    await findExistingSites(transaction, target, JSON.stringify(['new']));
    return (await countSitesRead(transaction)) - initialCount;
  });

  expect(readCount).toBe(0);
});
