import { requireRecord } from '@/domain/errors';
import { queryOptionalRow, type Database } from '@/server/database/query';
import { preparedSql } from '@/server/database/sql';

import type { Member } from './member';
import { buildSiteScope } from './scope';

/** Refuses with `not_found` unless `member` sees the site. */
export async function assertSiteVisible(database: Database, member: Member, siteId: string): Promise<void> {
  const row = await queryOptionalRow(
    database,
    preparedSql`SELECT id FROM sites WHERE id = ${siteId} AND ${buildSiteScope(member)}`,
  );
  requireRecord(row, 'site');
}
