import type { AuditEntry, AuditFilter } from '@/domain/api/audit';
import type { Page, PageQuery } from '@/domain/primitives';
import { assertRight } from '@/domain/rights';
import type { Member } from '@/server/access/member';
import { assertSiteVisible } from '@/server/access/siteVisibility';
import type { Database } from '@/server/database/query';

import { findAuditEntryPage } from './queries';

export function listAuditEntries(
  database: Database,
  member: Member,
  query: AuditFilter & PageQuery,
): Promise<Page<AuditEntry>> {
  assertRight(member, 'user.manage');
  return findAuditEntryPage(database, member, query);
}

export async function listSiteTimeline(
  database: Database,
  member: Member,
  siteId: string,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  await assertSiteVisible(database, member, siteId);
  return findAuditEntryPage(database, member, { ...query, siteId });
}
