import type { CheckInInput, OutcomeInput, Visit, VisitInput } from '@/domain/api/visits';
import type { DeployStatus, RecceStatus } from '@/domain/statuses';
import { type Evidence, type EvidenceReferences, listPhotoRefs } from '@/domain/visitEvidence';
import type { Member } from '@/server/access/member';
import { selectPoint } from '@/server/database/fragments';
import { executeSql, queryOptionalRow, queryRow } from '@/server/database/query';
import { joinSql, preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildNewImageLock } from '@/server/features/approvals/photoReuse';
import { buildAuditEntriesInsert, type NewAuditEntry } from '@/server/features/audit/writer';

const STATUS_COLUMNS = { recce: sql`recce_status`, deploy: sql`deploy_status` };

// With `=`, the planner reads every visit of a user whom the statistics do not cover yet, instead of the site's.
function buildOwnVisitCondition(userId: string, { siteId, kind }: CheckInInput): Sql {
  return sql`visits.site_id = ${siteId} AND visits.kind = ${kind} AND visits.user_id IS NOT DISTINCT FROM ${userId}`;
}

/** Finds the user's visit that already has this check-in, or that was submitted with a later one. */
export function findVisitCoveringCheckIn(
  transaction: Transaction,
  userId: string,
  input: CheckInInput,
): Promise<Visit | null> {
  return queryOptionalRow<Visit>(
    transaction,
    preparedSql`
      SELECT visits.id, visits.site_id, visits.kind, visits.user_id, visits.client_ref,
        ${selectPoint('visits')} AS check_in_point, visits.check_in_at, visits.accuracy_m, visits.is_mocked,
        visits.distance_m, visits.distance_reason, visits.submitted_at, approvals.id AS approval_id
      FROM visits LEFT JOIN approvals ON approvals.target_id = visits.id
      WHERE ${buildOwnVisitCondition(userId, input)} AND (visits.check_in_at = ${new Date(input.checkInAt)}
        OR visits.check_in_at > ${input.checkInAt} AND visits.submitted_at IS NOT NULL)
      ORDER BY visits.check_in_at, visits.submitted_at LIMIT 1`,
  );
}

type SubmissionReferences = EvidenceReferences & {
  /** The stored check-in that the submission completes. */
  openVisitId: string | null;
  /** Also true for a resubmission that keeps the check-in of an earlier submission. */
  isCheckInStored: boolean;
};

/** Loads the records that `input` refers to. A photo is the user's own upload, or one already submitted for the site. */
export function lockSubmissionReferences(
  transaction: Transaction,
  uploader: { userId: string; orgId: string },
  input: VisitInput,
): Promise<SubmissionReferences> {
  const recceVisitId =
    input.kind === 'deploy' ? sql`(SELECT recce_visit_id FROM sites WHERE id = ${input.siteId})` : sql`NULL`;
  // The subquery hides the array's length, for which PostgreSQL would otherwise plan each execution again.
  const photoRefs = sql`(SELECT ${listPhotoRefs(input)}::uuid[])::uuid[]`;
  return queryRow<SubmissionReferences>(
    transaction,
    preparedSql`
      WITH own_visits AS MATERIALIZED (
        SELECT id, submitted_at, check_in_at = ${new Date(input.checkInAt)} AS has_same_check_in
        FROM visits WHERE ${buildOwnVisitCondition(uploader.userId, input)}
      ), photo_files AS MATERIALIZED (
        SELECT files.id, files.client_ref FROM files
        WHERE files.client_ref = ANY(${photoRefs}) AND files.org_id = ${uploader.orgId}
          AND files.kind = 'photo' AND (files.uploaded_by = ${uploader.userId} OR EXISTS (
            SELECT FROM photos JOIN visits ON visits.id = photos.visit_id
            WHERE photos.file_id = files.id AND visits.site_id = ${input.siteId}))
      ), locked_images AS (${buildNewImageLock(uploader.orgId, sql`ARRAY(SELECT id FROM photo_files)`)})
      SELECT
        (SELECT count(*) FROM locked_images) AS locked_image_count,
        (SELECT id FROM own_visits WHERE has_same_check_in AND submitted_at IS NULL LIMIT 1) AS open_visit_id,
        EXISTS (SELECT FROM own_visits WHERE has_same_check_in) AS is_check_in_stored,
        ARRAY(SELECT id FROM elements WHERE visit_id = ${recceVisitId}) AS approved_element_ids,
        (SELECT coalesce(json_object_agg(client_ref, id), '{}') FROM photo_files) AS file_ids_by_photo_ref`,
  );
}

type VisitChange = {
  visit: Visit;
  outcome?: OutcomeInput;
  evidence: Evidence;
  /** The site's new status for the visit's kind. */
  status: RecceStatus | DeployStatus;
  auditEntries: NewAuditEntry[];
};

function buildVisitUpsert({ visit, outcome }: VisitChange): Sql {
  return sql`
    INSERT INTO visits (id, site_id, kind, user_id, check_in_at, client_ref, latitude, longitude, accuracy_m,
      is_mocked, distance_m, distance_reason, outcome, outcome_note, submitted_at)
    VALUES (${visit.id}, ${visit.siteId}, ${visit.kind}, ${visit.userId}, ${visit.checkInAt}, ${visit.clientRef},
      ${visit.checkInPoint.latitude}, ${visit.checkInPoint.longitude}, ${visit.accuracyM}, ${visit.isMocked},
      ${visit.distanceM}, ${visit.distanceReason}, ${outcome?.type}, ${outcome?.note}, ${visit.submittedAt})
    ON CONFLICT (id) DO UPDATE SET client_ref = excluded.client_ref, latitude = excluded.latitude,
      longitude = excluded.longitude, accuracy_m = excluded.accuracy_m, is_mocked = excluded.is_mocked,
      distance_m = excluded.distance_m, distance_reason = excluded.distance_reason, outcome = excluded.outcome,
      outcome_note = excluded.outcome_note, submitted_at = excluded.submitted_at`;
}

function buildElementsInsert({ visit, evidence }: VisitChange): Sql {
  return sql`
    INSERT INTO elements
      (visit_id, id, position, type, type_key, width_cm, height_cm, width_inches, height_inches, qty, notes)
    SELECT ${visit.id}, * FROM json_to_recordset(${JSON.stringify(evidence.elements)}) AS source(
      id uuid, position integer, type text, "typeKey" text, "widthCm" integer, "heightCm" integer,
      "widthInches" numeric, "heightInches" numeric, qty integer, notes text)`;
}

function buildInstallationsInsert({ visit, evidence }: VisitChange): Sql {
  return sql`
    INSERT INTO installations (visit_id, element_id, install_date, not_installed_reason, remarks)
    SELECT ${visit.id}, * FROM json_to_recordset(${JSON.stringify(evidence.installations)}) AS source(
      "elementId" uuid, "installDate" date, "notInstalledReason" text, remarks text)`;
}

function buildPhotosInsert({ visit, evidence }: VisitChange): Sql {
  return sql`
    INSERT INTO photos (visit_id, element_id, file_id, position, taken_at, source, latitude, longitude)
    SELECT ${visit.id}, "elementId", "fileId", position, "takenAt", source,
      (point ->> 'latitude')::double precision, (point ->> 'longitude')::double precision
    FROM json_to_recordset(${JSON.stringify(evidence.photos)}) AS photo(
      "elementId" uuid, "fileId" uuid, position integer, "takenAt" timestamptz, source text, point json)`;
}

function buildSiteUpdate({ visit, outcome, status }: VisitChange): Sql {
  const isSubmission = visit.submittedAt !== null && !outcome;
  const assignments = [sql`${STATUS_COLUMNS[visit.kind]} = ${status}`, sql`updated_at = now()`];
  if (outcome) assignments.push(sql`outcome = ${outcome.type}`);
  if (isSubmission) assignments.push(sql`outcome = NULL, rejection_kind = NULL, rejection_comment = NULL`);
  if (isSubmission && visit.kind === 'recce') assignments.push(sql`recce_visit_id = ${visit.id}`);
  return sql`UPDATE sites SET ${joinSql(assignments, ', ')} WHERE id = ${visit.siteId}`;
}

// SKIP LOCKED keeps one user's concurrent visits from waiting for each other's commit.
function buildLastLocationUpdate({ visit }: VisitChange): Sql {
  return sql`
    UPDATE users SET last_latitude = ${visit.checkInPoint.latitude}, last_longitude = ${visit.checkInPoint.longitude},
      last_check_in_at = least(${visit.checkInAt}, now())
    WHERE id = (
      SELECT id FROM users WHERE id = ${visit.userId} AND deleted_at IS NULL
        AND (last_check_in_at IS NULL OR last_check_in_at < ${visit.checkInAt})
      FOR NO KEY UPDATE SKIP LOCKED)`;
}

/** Stores the visit with its evidence and audit entries, and updates the site and the user's last location, in one round trip. */
export async function saveVisit(transaction: Transaction, member: Member, change: VisitChange): Promise<void> {
  await executeSql(
    transaction,
    preparedSql`
      WITH saved_visit AS (${buildVisitUpsert(change)}),
        inserted_elements AS (${buildElementsInsert(change)}),
        inserted_installations AS (${buildInstallationsInsert(change)}),
        inserted_photos AS (${buildPhotosInsert(change)}),
        inserted_audit_entries AS (${buildAuditEntriesInsert(member, change.auditEntries)}),
        updated_user AS (${buildLastLocationUpdate(change)})
      ${buildSiteUpdate(change)}`,
  );
}
