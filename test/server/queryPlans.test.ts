import { expect, test } from 'vitest';

import { endpoints } from '@/domain/api';
import { requireRecord } from '@/domain/errors';
import { findMembers } from '@/server/access/member';
import { queryValue } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import { runInTransaction, type Transaction } from '@/server/database/transaction';
import { findExistingSites } from '@/server/features/site-import/queries';
import { findVisitCoveringCheckIn } from '@/server/features/visits/queries';
import { createMember, createOrganisation } from '@/test/support/actors';
import { buildCheckInBody, createProject, createSite } from '@/test/support/builders';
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

/** Returns the number of rows of `tableName` that `operation` reads. */
function countRowsRead(tableName: string, operation: (transaction: Transaction) => Promise<unknown>): Promise<number> {
  const statement = sql`SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = ${tableName}`;
  return runInTransaction(server.pool, async (transaction) => {
    const initialCount = await queryValue<number>(transaction, statement);
    await operation(transaction);
    return (await queryValue<number>(transaction, statement)) - initialCount;
  });
}

test('looks up a new store ID without scanning a project that the statistics do not cover', async () => {
  await createProjectWithSites(500);
  await server.pool.query('ANALYZE sites');
  const project = await createProjectWithSites(500);
  const [member] = await findMembers(server.pool, administrator.orgId, [administrator.userId]);
  const target = { member: requireRecord(member, 'stakeholder'), projectId: project.id, options: {} };

  const readCount = await countRowsRead('sites', (transaction) =>
    findExistingSites(transaction, target, JSON.stringify(['new'])),
  );

  expect(readCount).toBe(0);
});

function insertCheckIns(projectId: string, userId: string) {
  return server.pool.query(
    `INSERT INTO visits (site_id, kind, user_id, client_ref, latitude, longitude, check_in_at, submitted_at)
    SELECT id, 'recce', $2, gen_random_uuid(), 1, 1, now() + interval '1 hour', now() FROM sites WHERE project_id = $1`,
    [projectId, userId],
  );
}

test('looks up a check-in without scanning the visits of a user whom the statistics do not cover', async () => {
  const project = await createProjectWithSites(500);
  await insertCheckIns(project.id, administrator.userId);
  await insertCheckIns(project.id, administrator.userId);
  await server.pool.query('ANALYZE visits');
  const { userId } = await createMember(administrator, 'Field executive');
  await insertCheckIns(project.id, userId);
  const input = endpoints.createCheckIn.body.parse(buildCheckInBody(await createSite(administrator, project), 'recce'));

  const readCount = await countRowsRead('visits', (transaction) =>
    findVisitCoveringCheckIn(transaction, userId, input),
  );

  expect(readCount).toBe(0);
});
