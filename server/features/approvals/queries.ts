import type { Approval, ApprovalFilter } from '@/domain/api/approvals';
import { getDecisionRestriction, getReviewableTypes } from '@/domain/approvals';
import type { Page, PageQuery } from '@/domain/primitives';
import { APPROVAL_RIGHTS } from '@/domain/rights';
import { toComparisonKey } from '@/domain/text';
import type { Member } from '@/server/access/member';
import { buildApprovalScope, buildProjectScope, buildSiteRestriction, MEMBERSHIP_ROW } from '@/server/access/scope';
import { selectFileUrl, selectPoint } from '@/server/database/fragments';
import { buildKeyset, buildPage, sortByInstant } from '@/server/database/pagination';
import { countRows, queryRows, queryValues, type Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';

const MAX_DECIDER_NAME_COUNT = 5;

type ApprovalRow = Omit<Approval, 'restriction'> & { vendorId: string | null };

const OLDEST_FIRST = { field: 'submittedAt', order: sortByInstant('approvals', 'submitted_at', 'asc') } as const;
const LATEST_DECISION_FIRST = { field: 'decidedAt', order: sortByInstant('approvals', 'decided_at', 'desc') } as const;

const COVER_FILE_URL = sql`CASE approvals.target_type
  WHEN 'design' THEN (
    SELECT ${selectFileUrl('files.id')} FROM designs JOIN files ON files.id = designs.file_id
    WHERE designs.id = approvals.target_id AND files.content_type LIKE 'image/%')
  ELSE (
    SELECT ${selectFileUrl('photos.file_id')} FROM photos
    WHERE photos.visit_id = approvals.target_id ORDER BY photos.position LIMIT 1)
  END`;

/** Matches the approvals that `member` sees and `filter` keeps. A closed project's pending ones are never listed. */
function buildListCondition(member: Member, filter: ApprovalFilter): Sql {
  const { projectId, status, targetType, region, isFlagged, isReviewer } = filter;
  return joinConditions([
    sql`approvals.org_id = ${member.orgId}`,
    buildApprovalScope(member),
    sql`approvals.status <> 'pending' OR approvals.project_id <> ALL(ARRAY(
      SELECT id FROM projects WHERE org_id = ${member.orgId} AND status = 'closed'))`,
    status === 'decided' ? sql`approvals.status <> 'pending'` : status && sql`approvals.status = ${status}`,
    projectId && sql`approvals.project_id = ${projectId}`,
    targetType && sql`approvals.target_type = ${targetType}`,
    isReviewer && sql`approvals.target_type = ANY(${getReviewableTypes(member)})`,
    isFlagged && sql`(approvals.flags <> '{}') = ${isFlagged}`,
    region &&
      sql`EXISTS (SELECT FROM sites WHERE sites.id = approvals.site_id AND sites.region_key = ${toComparisonKey(region)})`,
  ]);
}

async function queryApprovals(
  database: Database,
  member: Member,
  { condition, orderBy, limit }: { condition: Sql; orderBy: Sql; limit: number },
): Promise<Approval[]> {
  const rows = await queryRows<ApprovalRow>(
    database,
    sql`
      SELECT approvals.id, approvals.project_id, approvals.site_id, approvals.target_type, approvals.target_id,
        approvals.status, approvals.flags, approvals.submitted_by, approvals.vendor_id, approvals.submitted_at,
        approvals.decided_by, approvals.decided_at, approvals.comment,
        projects.name AS project_name, projects.currency, sites.store_id, sites.name AS site_name, sites.city,
        ${selectPoint('sites')} AS site_location,
        (SELECT visible_name FROM users WHERE id = approvals.submitted_by) AS submitted_by_name,
        (SELECT visible_name FROM users WHERE id = approvals.decided_by) AS decided_by_name,
        (SELECT amount FROM costs WHERE id = approvals.target_id) AS amount,
        (SELECT distance_m FROM visits WHERE id = approvals.target_id) AS distance_m,
        ${COVER_FILE_URL} AS cover_file_url
      FROM (SELECT * FROM approvals WHERE ${condition} ORDER BY ${orderBy} LIMIT ${limit}) AS approvals
      JOIN projects ON projects.id = approvals.project_id
      LEFT JOIN sites ON sites.id = approvals.site_id
      ORDER BY ${orderBy}`,
  );
  return rows.map(({ vendorId, ...approval }) => ({
    ...approval,
    restriction: getDecisionRestriction(member, { ...approval, vendorId }),
  }));
}

export async function findApproval(
  database: Database,
  member: Member,
  approvalId: string,
): Promise<Approval | undefined> {
  const condition = sql`approvals.id = ${approvalId} AND ${buildApprovalScope(member)}`;
  const [approval] = await queryApprovals(database, member, { condition, orderBy: sql`approvals.id`, limit: 1 });
  return approval;
}

export async function findApprovalPage(
  database: Database,
  member: Member,
  { cursor, limit, ...filter }: ApprovalFilter & PageQuery,
): Promise<Page<Approval>> {
  const isDecidedOnly = filter.status !== undefined && filter.status !== 'pending';
  const { field, order } = isDecidedOnly ? LATEST_DECISION_FIRST : OLDEST_FIRST;
  const { orderBy, followsCursor } = buildKeyset(order, cursor);
  const condition = joinConditions([buildListCondition(member, filter), followsCursor]);
  const approvals = await queryApprovals(database, member, { condition, orderBy, limit: limit + 1 });
  return buildPage(approvals, limit, (approval) => [approval[field], approval.id]);
}

export function countApprovals(database: Database, member: Member, filter: ApprovalFilter): Promise<number> {
  return countRows(database, sql`approvals`, buildListCondition(member, filter));
}

/** The SQL form of the `own_submission` and `own_vendor` restrictions. */
function buildIndependenceCondition(userId: Sql | string, vendorId: Sql | string | null): Sql {
  return sql`approvals.submitted_by <> ${userId} AND (approvals.vendor_id = ${vendorId}) IS NOT TRUE`;
}

export function countDecidableApprovals(database: Database, member: Member): Promise<number> {
  const condition = joinConditions([
    buildListCondition(member, { status: 'pending', isReviewer: 'true' }),
    buildIndependenceCondition(member.userId, member.vendorId),
  ]);
  return countRows(database, sql`approvals`, condition);
}

export function findDeciderNames(database: Database, approval: Approval): Promise<string[]> {
  // For a cost without a site, the columns of sites are NULL and match only a member with no site restriction.
  return queryValues(
    database,
    sql`
      SELECT users.visible_name
      FROM approvals
      JOIN projects ON projects.id = approvals.project_id
      LEFT JOIN sites ON sites.id = approvals.site_id
      JOIN memberships ON memberships.org_id = approvals.org_id AND memberships.active
      JOIN roles ON roles.id = memberships.role_id
      JOIN users ON users.id = memberships.user_id
      WHERE approvals.id = ${approval.id} AND ${APPROVAL_RIGHTS[approval.targetType]} = ANY(roles.rights)
        AND ${buildIndependenceCondition(sql`memberships.user_id`, sql`memberships.vendor_id`)}
        AND ${buildProjectScope(MEMBERSHIP_ROW)} AND ${buildSiteRestriction(MEMBERSHIP_ROW)}
      ORDER BY cardinality(roles.rights), users.visible_name LIMIT ${MAX_DECIDER_NAME_COUNT}`,
  );
}

export function findApprovalRegions(database: Database, member: Member, filter: ApprovalFilter): Promise<string[]> {
  return queryValues(
    database,
    sql`
      SELECT min(sites.region) FROM approvals JOIN sites ON sites.id = approvals.site_id
      WHERE ${buildListCondition(member, filter)} AND sites.region_key <> ''
      GROUP BY sites.region_key ORDER BY sites.region_key`,
  );
}
