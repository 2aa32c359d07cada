import type { Assignment, SiteSelection } from '@/domain/api/sites';
import { createFieldError, DomainError } from '@/domain/errors';
import { assertRight } from '@/domain/rights';
import { lockOpenProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { buildSiteRestriction } from '@/server/access/scope';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

import { applyAssignment, isEmptyAssignment } from './assignment';
import { buildProjectSiteFilter } from './filter';
import { countSites } from './list';
import { updateCancellation } from './queries';
import { enqueueVacuumIfLarge } from './vacuum';

/** Converts `selection` to a condition on `sites`. Refuses `siteIds` that name a site which the member cannot see. */
async function resolveSelection(
  transaction: Transaction,
  member: Member,
  projectId: string,
  { siteIds, filter }: SiteSelection,
): Promise<Sql> {
  if (filter && !siteIds) return buildProjectSiteFilter(member, projectId, filter);
  if (filter || !siteIds) throw createFieldError('siteIds', 'Send either a list of sites or a filter');

  const condition = sql`sites.project_id = ${projectId} AND sites.id = ANY(${siteIds}) AND ${buildSiteRestriction(member)}`;
  if ((await countSites(transaction, condition)) < new Set(siteIds).size) {
    throw new DomainError('not_found', 'Some of these sites do not exist, or you do not have access to them.');
  }
  return condition;
}

export async function assignSites(
  transaction: Transaction,
  member: Member,
  projectId: string,
  input: SiteSelection & Assignment,
): Promise<{ updatedCount: number }> {
  assertRight(member, 'site.assign');
  const project = await lockOpenProject(transaction, member, projectId);
  const selection = await resolveSelection(transaction, member, projectId, input);
  if (isEmptyAssignment(input)) throw createFieldError('assigneeId', 'Choose a person or a vendor');
  const updatedCount = await applyAssignment(transaction, member, project, selection, input);
  await enqueueVacuumIfLarge(transaction, updatedCount);
  return { updatedCount };
}

export async function setSitesCancelled(
  transaction: Transaction,
  member: Member,
  projectId: string,
  input: SiteSelection & { isCancelled: boolean },
): Promise<{ updatedCount: number }> {
  assertRight(member, 'site.create');
  await lockOpenProject(transaction, member, projectId);
  const selection = await resolveSelection(transaction, member, projectId, input);
  const updatedCount = await updateCancellation(transaction, member, selection, input.isCancelled);
  await enqueueVacuumIfLarge(transaction, updatedCount);
  return { updatedCount };
}
