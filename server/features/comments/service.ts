import type { SiteComment } from '@/domain/api/comments';
import type { PageQuery } from '@/domain/primitives';
import { lockSite } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { assertSiteVisible } from '@/server/access/siteVisibility';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';

import { findCommentPage, insertComment } from './queries';

export async function listComments(database: Database, member: Member, siteId: string, query: PageQuery) {
  await assertSiteVisible(database, member, siteId);
  return findCommentPage(database, siteId, query);
}

export async function createComment(
  transaction: Transaction,
  member: Member,
  siteId: string,
  text: string,
): Promise<SiteComment> {
  await lockSite(transaction, member, siteId);
  return insertComment(transaction, siteId, member.userId, text);
}
