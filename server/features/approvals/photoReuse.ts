import type { ReusedPhoto } from '@/domain/api/approvals';
import type { VisitKind } from '@/domain/statuses';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { queryRows, type Database } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';

export type SubmittedVisit = { visitId: string; siteId: string; kind: VisitKind };

/**
 * Locks every copy of each image among `fileIds` that no visit has yet. Of two concurrent first uses of an image, the
 * second then waits for the first to commit, and finds it.
 */
export function buildNewImageLock(orgId: string, fileIds: Sql): Sql {
  return sql`
    SELECT FROM files
    WHERE org_id = ${orgId} AND content_hash = ANY(ARRAY(
      SELECT images.content_hash FROM files AS images
      WHERE images.id = ANY(${fileIds}) AND NOT EXISTS (
        SELECT FROM files AS copies JOIN photos ON photos.file_id = copies.id
        WHERE copies.content_hash = images.content_hash AND copies.org_id = ${orgId})))
    ORDER BY id FOR NO KEY UPDATE`;
}

/**
 * Selects `photo_ids` and `source_site_id` for each image of the visit that the organisation received before this
 * site first submitted it for this kind of visit. Comparing with that first use means that a resubmission neither
 * gains the flag nor loses it by carrying a photo over.
 */
export function selectReusedImages(orgId: string, { visitId, siteId, kind }: SubmittedVisit): Sql {
  return sql`
    SELECT images.photo_ids, earlier_use.site_id AS source_site_id
    FROM (
      SELECT files.content_hash, min(visits.submitted_at) AS first_submitted_at,
        array_agg(photos.id) FILTER (WHERE visits.id = ${visitId}) AS photo_ids
      FROM visits JOIN photos ON photos.visit_id = visits.id JOIN files ON files.id = photos.file_id
      WHERE visits.site_id = ${siteId} AND visits.kind = ${kind}
      GROUP BY files.content_hash
    ) AS images
    CROSS JOIN LATERAL (
      SELECT visits.site_id
      FROM files JOIN photos ON photos.file_id = files.id JOIN visits ON visits.id = photos.visit_id
      WHERE files.content_hash = images.content_hash AND files.org_id = ${orgId}
        AND visits.submitted_at < images.first_submitted_at
      LIMIT 1
    ) AS earlier_use
    WHERE images.photo_ids IS NOT NULL`;
}

export function findReusedPhotos(database: Database, member: Member, visit: SubmittedVisit): Promise<ReusedPhoto[]> {
  return queryRows(
    database,
    sql`
      SELECT unnest(reused.photo_ids) AS photo_id, (
        SELECT json_build_object('id', sites.id, 'storeId', sites.store_id, 'name', sites.name)
        FROM sites WHERE sites.id = reused.source_site_id AND ${buildSiteScope(member)}
      ) AS source_site
      FROM (${selectReusedImages(member.orgId, visit)}) AS reused`,
  );
}
