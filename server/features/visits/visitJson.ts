// SQL expressions that evaluate to the JSON of the schemas in domain/api/visits.ts, for use in any query.
// Their table aliases start with json_, so that they do not shadow the aliases in an argument.
import { selectFileUrl, selectInstant, selectPoint } from '@/server/database/fragments';
import { sql, type Sql } from '@/server/database/sql';

function buildPhotosJson(visitId: Sql, elementId: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', json_photo.id,
      'visitId', json_photo.visit_id,
      'elementId', json_photo.element_id,
      'photoRef', json_file.client_ref,
      'fileUrl', ${selectFileUrl('json_file.id')},
      'takenAt', ${selectInstant('json_photo.taken_at')},
      'point', ${selectPoint('json_photo')},
      'source', json_photo.source
    ) ORDER BY json_photo.position), '[]')
    FROM photos json_photo JOIN files json_file ON json_file.id = json_photo.file_id
    WHERE json_photo.visit_id = ${visitId} AND json_photo.element_id IS NOT DISTINCT FROM ${elementId}
  )`;
}

function buildInstallationsJson(visitId: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'elementId', json_installation.element_id,
      'installDate', json_installation.install_date,
      'notInstalledReason', json_installation.not_installed_reason,
      'remarks', json_installation.remarks,
      'photos', ${buildPhotosJson(sql`json_installation.visit_id`, sql`json_installation.element_id`)}
    ) ORDER BY json_element.position), '[]')
    FROM installations json_installation JOIN elements json_element ON json_element.id = json_installation.element_id
    WHERE json_installation.visit_id = ${visitId}
  )`;
}

/** The ID of the site's latest submitted deployment, or NULL. A check-in or an outcome is not a submission. */
export function buildLatestDeploymentId(siteId: Sql): Sql {
  return sql`(
    SELECT json_latest.id FROM visits json_latest
    WHERE json_latest.site_id = ${siteId} AND json_latest.kind = 'deploy'
      AND json_latest.submitted_at IS NOT NULL AND json_latest.outcome IS NULL
    ORDER BY json_latest.submitted_at DESC LIMIT 1
  )`;
}

/** The `SiteElement[]` of a recce. Empty when `recceVisitId` is NULL. */
export function buildElementsJson(recceVisitId: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', json_element.id,
      'siteId', json_visit.site_id,
      'type', json_element.type,
      'widthCm', json_element.width_cm,
      'heightCm', json_element.height_cm,
      'widthInches', json_element.width_inches,
      'heightInches', json_element.height_inches,
      'qty', json_element.qty,
      'notes', json_element.notes,
      'photos', ${buildPhotosJson(sql`json_element.visit_id`, sql`json_element.id`)}
    ) ORDER BY json_element.position), '[]')
    FROM elements json_element JOIN visits json_visit ON json_visit.id = json_element.visit_id
    WHERE json_element.visit_id = ${recceVisitId}
  )`;
}

/** A `Submission`. NULL when `visitId` is not the ID of a visit. */
export function buildSubmissionJson(visitId: Sql): Sql {
  return sql`(
    SELECT json_build_object(
      'id', json_visit.id,
      'siteId', json_visit.site_id,
      'kind', json_visit.kind,
      'userId', json_visit.user_id,
      'userName', json_user.visible_name,
      'clientRef', json_visit.client_ref,
      'checkInPoint', ${selectPoint('json_visit')},
      'checkInAt', ${selectInstant('json_visit.check_in_at')},
      'accuracyM', json_visit.accuracy_m,
      'isMocked', json_visit.is_mocked,
      'distanceM', json_visit.distance_m,
      'distanceReason', json_visit.distance_reason,
      'submittedAt', ${selectInstant('json_visit.submitted_at')},
      'approvalId', json_approval.id,
      'installations', ${buildInstallationsJson(sql`json_visit.id`)}
    )
    FROM visits json_visit
    JOIN users json_user ON json_user.id = json_visit.user_id
    LEFT JOIN approvals json_approval ON json_approval.target_id = json_visit.id
    WHERE json_visit.id = ${visitId}
  )`;
}

/** `SiteDetail['outcomeVisit']`. NULL unless the site's latest completed visit recorded an outcome. */
export function buildOutcomeVisitJson(siteId: Sql): Sql {
  return sql`(
    SELECT CASE WHEN json_visit.outcome IS NOT NULL THEN json_build_object(
      'note', json_visit.outcome_note,
      'userName', json_user.visible_name,
      'checkInAt', ${selectInstant('json_visit.check_in_at')},
      'photos', ${buildPhotosJson(sql`json_visit.id`, sql`NULL`)}
    ) END
    FROM visits json_visit JOIN users json_user ON json_user.id = json_visit.user_id
    WHERE json_visit.site_id = ${siteId} AND json_visit.submitted_at IS NOT NULL
    ORDER BY json_visit.submitted_at DESC LIMIT 1
  )`;
}
