import type { Design } from '@/domain/api/designs';
import type { Member } from '@/server/access/member';
import { selectFileUrl, selectInstant } from '@/server/database/fragments';
import { executeSql, queryValue, type Database } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildAuditInsert, type NewAuditEntry } from '@/server/features/audit/writer';

// The aliases start with json_, so that they do not shadow the tables that an argument refers to.
const DESIGN_TABLES = sql`
  designs json_design
  JOIN files json_file ON json_file.id = json_design.file_id
  JOIN users json_user ON json_user.id = json_design.created_by
  JOIN approvals json_approval ON json_approval.target_id = json_design.id`;

const DESIGN_JSON = sql`json_build_object(
  'id', json_design.id,
  'siteId', json_design.site_id,
  'elementId', json_design.element_id,
  'version', json_design.version,
  'fileUrl', ${selectFileUrl('json_file.id')},
  'fileName', json_file.file_name,
  'contentType', json_file.content_type,
  'notes', json_design.notes,
  'createdByName', json_user.visible_name,
  'createdAt', ${selectInstant('json_design.created_at')},
  'approvalId', json_approval.id,
  'status', json_approval.status,
  'comment', json_approval.comment)`;

/** A `Design`. NULL when `designId` is not the ID of a design. */
export function buildDesignJson(designId: Sql): Sql {
  return sql`(SELECT ${DESIGN_JSON} FROM ${DESIGN_TABLES} WHERE json_design.id = ${designId})`;
}

/** The `Design[]` made for a recce, newest first. */
export function buildRecceDesignsJson(recceVisitId: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(${DESIGN_JSON} ORDER BY json_design.created_at DESC, json_design.version DESC), '[]')
    FROM ${DESIGN_TABLES} WHERE json_design.recce_visit_id = ${recceVisitId}
  )`;
}

export function getDesign(database: Database, designId: string): Promise<Design> {
  return queryValue(database, sql`SELECT ${buildDesignJson(sql`${designId}`)}`);
}

type NewDesign = Pick<Design, 'siteId' | 'elementId' | 'notes'> & { recceVisitId: string; fileId: string };

/** Inserts the next version for the design's element, and returns its ID. The caller holds the site's lock. */
export function insertDesign(transaction: Transaction, userId: string, design: NewDesign): Promise<string> {
  const { siteId, recceVisitId, elementId, fileId, notes } = design;
  return queryValue(
    transaction,
    sql`
      INSERT INTO designs (site_id, recce_visit_id, element_id, file_id, notes, created_by, version)
      VALUES (${siteId}, ${recceVisitId}, ${elementId}, ${fileId}, ${notes}, ${userId}, (
        SELECT coalesce(max(version), 0) + 1 FROM designs
        WHERE site_id = ${siteId} AND element_id IS NOT DISTINCT FROM ${elementId}
      ))
      RETURNING id`,
  );
}

/** Audits a change of each design's status, and marks its site as changed so that phones download it again. */
export async function recordDesignChanges(
  transaction: Transaction,
  member: Member,
  designIds: string[],
  { action, oldValues, newValues }: Pick<NewAuditEntry, 'action' | 'oldValues' | 'newValues'>,
): Promise<void> {
  const auditEntries = sql`
    SELECT ${action}::text, designs.id, changed_sites.project_id, designs.site_id, ${oldValues}::jsonb AS old_values,
      ${newValues}::jsonb || jsonb_strip_nulls(jsonb_build_object('version', designs.version, 'elementType', elements.type))
    FROM designs
    JOIN changed_sites ON changed_sites.id = designs.site_id
    LEFT JOIN elements ON elements.id = designs.element_id
    WHERE designs.id = ANY(${designIds})`;

  await executeSql(
    transaction,
    sql`
      WITH changed_sites AS (
        UPDATE sites SET updated_at = now() WHERE id IN (SELECT site_id FROM designs WHERE id = ANY(${designIds}))
        RETURNING id, project_id
      )
      ${buildAuditInsert(member, auditEntries)}`,
  );
}
