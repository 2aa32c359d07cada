import { reportKindSchema, type ReportKind, type ReportSiteCounts } from '@/domain/api/reports';
import type { SiteFilter } from '@/domain/api/sites';
import type { ProjectRow } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { queryValue, type Database } from '@/server/database/query';
import { joinConditions, joinSql, sql, type Sql } from '@/server/database/sql';
import { buildProjectSiteFilter } from '@/server/features/sites/filter';

/** The sites of `project` that `member` sees and that pass `filter`. */
export type ReportSelection = { member: Member; project: ProjectRow; filter: SiteFilter };

/** A deck goes to the client, so it leaves out drafts, rejected work and cancelled sites. */
const SITE_CONDITIONS: Record<ReportKind, Sql> = {
  recce_deck: sql`sites.recce_status IN ('submitted', 'approved') AND NOT sites.is_cancelled`,
  completion_deck: sql`sites.deploy_status IN ('submitted', 'completed') AND NOT sites.is_cancelled`,
  tracker: sql`TRUE`,
};

/** Matches the rows of `sites` that a report of `kind` covers. */
export function buildReportSiteCondition({ member, project, filter }: ReportSelection, kind: ReportKind): Sql {
  return joinConditions([buildProjectSiteFilter(member, project.id, filter), SITE_CONDITIONS[kind]]);
}

export function countReportSites(database: Database, selection: ReportSelection): Promise<ReportSiteCounts> {
  const { member, project, filter } = selection;
  const countEntries = reportKindSchema.options.map(
    (kind) => sql`${kind}::text, count(*) FILTER (WHERE ${SITE_CONDITIONS[kind]})`,
  );
  return queryValue(
    database,
    sql`
      SELECT json_build_object(${joinSql(countEntries, ', ')}) AS counts
      FROM sites WHERE ${buildProjectSiteFilter(member, project.id, filter)}`,
  );
}
