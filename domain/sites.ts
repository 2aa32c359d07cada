import type { Site, SiteDetail, SiteInput } from './api/sites';
import { createFieldError, DomainError } from './errors';
import { normaliseLocation } from './geo';
import { assertRight, hasRight, VISIT_RIGHTS } from './rights';
import { isOwnVendor, isSiteInScope, type MemberAccess, type Scope } from './scope';
import type { VisitKind } from './statuses';
import { formatQuantity, toComparisonKey } from './text';
import { getVisitRefusal } from './visits';

export type WorkState = 'to_do' | 'waiting' | 'done';

const EAN_13_FORM_OF_UPC_A = /^0\d{12}$/;

/** Returns the text that a site search matches. The line breaks keep a match within one field. */
export function buildSearchKey(site: { storeId: string; name: string; city: string }): string {
  return [site.storeId, site.name, site.city].map(toComparisonKey).join('\n');
}

/** Lists the store IDs that a scanned value can stand for, in order. iOS reports UPC-A with a leading zero. */
export function getStoreIdCandidates(scannedValue: string): string[] {
  const storeId = scannedValue.trim();
  return EAN_13_FORM_OF_UPC_A.test(storeId) ? [storeId, storeId.slice(1)] : [storeId];
}

export function createDuplicateStoreIdError(storeId: string): DomainError {
  const message = `Duplicate store ID: ${storeId} already exists in this project`;
  return createFieldError('storeId', message, 'duplicate_store_id');
}

/** Builds the site that `input` creates, without the names of its assignee and vendor. */
export function buildNewSite(id: string, projectId: string, input: SiteInput): Site {
  return {
    id,
    projectId,
    storeId: input.storeId,
    name: input.name,
    address: input.address ?? '',
    city: input.city ?? '',
    region: input.region ?? '',
    location: normaliseLocation(input.location),
    contactRole: input.contactRole ?? '',
    contactPhone: input.contactPhone ?? '',
    assigneeId: input.assigneeId ?? null,
    assigneeName: null,
    vendorId: input.vendorId ?? null,
    vendorName: null,
    recceStatus: 'not_started',
    deployStatus: 'blocked',
    rejection: null,
    outcome: null,
    isCancelled: false,
    updatedAt: new Date().toISOString(),
  };
}

/** Without site.assign, a member can give a site that they add only to themselves and to their own vendor. */
export function assertCanAssignNewSite(member: MemberAccess, site: Site): void {
  const isForOtherUser = site.assigneeId !== null && site.assigneeId !== member.userId;
  const isForOtherVendor = site.vendorId !== null && !isOwnVendor(member, site.vendorId);
  if (isForOtherUser || isForOtherVendor) assertRight(member, 'site.assign');
}

export function createOutOfScopeError(): DomainError {
  return new DomainError('forbidden', 'You cannot put a site outside the regions, sites or vendors that you can see.');
}

export function assertSiteInScope(scope: Scope, site: Pick<Site, 'id' | 'projectId' | 'region' | 'vendorId'>): void {
  if (!isSiteInScope(scope, site)) throw createOutOfScopeError();
}

export function createAssigneeScopeError(assigneeName: string, hiddenSiteCount: number): DomainError {
  const message = `${assigneeName} cannot see ${formatQuantity(hiddenSiteCount, 'site')} in this selection. Widen their access or choose someone else.`;
  return createFieldError('assigneeId', message, 'assignee_out_of_scope');
}

export function sumSiteCounts(groups: readonly { siteCount: number }[]): number {
  return groups.reduce((total, group) => total + group.siteCount, 0);
}

export function getCurrentVisitKind(site: Pick<Site, 'recceStatus'>): VisitKind {
  return site.recceStatus === 'approved' ? 'deploy' : 'recce';
}

/** A site is to do while the member can visit it, and done once no visit of theirs can follow. */
export function getWorkState(member: MemberAccess, site: SiteDetail): WorkState {
  const kind = getCurrentVisitKind(site);
  const hasVisitRight = hasRight(member, VISIT_RIGHTS[kind]);
  if (site.deployStatus === 'completed' || (kind === 'deploy' && !hasVisitRight)) return 'done';
  return hasVisitRight && getVisitRefusal(member, site, kind) === null ? 'to_do' : 'waiting';
}
