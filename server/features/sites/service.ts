import { randomUUID } from 'node:crypto';

import type { EndpointResponse } from '@/domain/api';
import type { Site, SiteInput } from '@/domain/api/sites';
import { diffAuditValues } from '@/domain/auditValues';
import { DomainError, requireRecord } from '@/domain/errors';
import { normaliseLocation } from '@/domain/geo';
import { assertRight } from '@/domain/rights';
import { assertCanAssignNewSite, assertSiteInScope, buildNewSite } from '@/domain/sites';
import { getVisibleProject, lockOpenProject, lockSite } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntry, type NewAuditEntry } from '@/server/features/audit/writer';

import { applyAssignment } from './assignment';
import { findAssignees } from './assignmentQueries';
import { deleteUnusedSite, findSite, insertSite, saveSiteFields } from './queries';

function auditSite(
  transaction: Transaction,
  member: Member,
  site: Pick<Site, 'id' | 'projectId'>,
  change: Pick<NewAuditEntry, 'action' | 'oldValues' | 'newValues'>,
): Promise<void> {
  return insertAuditEntry(transaction, member, {
    ...change,
    targetId: site.id,
    projectId: site.projectId,
    siteId: site.id,
  });
}

export async function createSite(
  transaction: Transaction,
  member: Member,
  projectId: string,
  input: SiteInput,
): Promise<Site> {
  assertRight(member, 'site.create');
  const project = await lockOpenProject(transaction, member, projectId);
  const site = buildNewSite(input.clientRef ?? randomUUID(), projectId, input);
  assertCanAssignNewSite(member, site);
  assertSiteInScope(member, site);

  await insertSite(transaction, site);
  await auditSite(transaction, member, site, {
    action: 'site.create',
    newValues: { storeId: site.storeId, name: site.name },
  });
  await applyAssignment(transaction, member, project, sql`sites.id = ${site.id}`, input);
  return requireRecord(await findSite(transaction, member, site.id), 'site');
}

export async function updateSite(
  transaction: Transaction,
  member: Member,
  siteId: string,
  input: Partial<SiteInput>,
): Promise<Site> {
  assertRight(member, 'site.create');
  const { project, site: previous } = await lockSite(transaction, member, siteId);
  const { location = previous.location } = input;
  const next = { ...previous, ...input, location: normaliseLocation(location) };
  if (next.assigneeId !== previous.assigneeId || next.vendorId !== previous.vendorId) {
    assertRight(member, 'site.assign');
  }
  assertSiteInScope(member, next);

  const change = diffAuditValues(previous, next);
  if (change) {
    await saveSiteFields(transaction, next);
    await auditSite(transaction, member, next, { action: 'site.update', ...change });
  }
  await applyAssignment(transaction, member, project, sql`sites.id = ${siteId}`, input);
  return requireRecord(await findSite(transaction, member, siteId), 'site');
}

export async function deleteSite(transaction: Transaction, member: Member, siteId: string): Promise<void> {
  assertRight(member, 'site.create');
  const { site } = await lockSite(transaction, member, siteId);

  const isDeleted = await deleteUnusedSite(transaction, siteId);
  if (!isDeleted) {
    throw new DomainError('in_use', 'This site has visits or costs, so it cannot be deleted. Cancel it instead.');
  }
  await auditSite(transaction, member, site, {
    action: 'site.delete',
    oldValues: { storeId: site.storeId, name: site.name },
  });
}

export async function listAssignees(
  database: Database,
  member: Member,
  projectId: string,
): Promise<EndpointResponse<'listAssignees'>> {
  assertRight(member, 'site.assign');
  await getVisibleProject(database, member, projectId);
  return { items: await findAssignees(database, member, projectId), nextCursor: null };
}
