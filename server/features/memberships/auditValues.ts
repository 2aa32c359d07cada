import type { Membership } from '@/domain/api/memberships';
import type { AuditValues } from '@/domain/auditValues';
import { describeProjectScope, describeSiteScope } from '@/domain/scopeDescriptions';

/** Omits the person's name and address, which must disappear when they delete their account. */
export function getAccessAuditValues(membership: Membership): AuditValues {
  return {
    roleName: membership.roleName,
    projectScope: describeProjectScope(membership),
    siteScope: describeSiteScope(membership),
    vendorName: membership.vendorName,
  };
}
