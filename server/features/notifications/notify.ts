import type { Notification } from '@/domain/api/notifications';
import type { Right } from '@/domain/rights';
import { buildProjectScope, buildSiteScope, MEMBERSHIP_ROW } from '@/server/access/scope';
import { queryRows } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { enqueueJobs } from '@/server/jobs/queue';

import { NOTIFICATION_TEXT } from './queries';

type Audience = { userIds: string[] } | { right: Right; exceptUserId?: string };

type NewNotification = Pick<Notification, 'kind' | 'title' | 'body' | 'subjectPath'> & {
  projectId: string;
  siteId?: string | null;
  /** The user whose name precedes `body`. */
  actorId?: string;
};

function buildAudienceCondition(audience: Audience): Sql {
  if ('userIds' in audience) return sql`memberships.user_id = ANY(${audience.userIds})`;
  return sql`${audience.right} = ANY(roles.rights) AND memberships.user_id IS DISTINCT FROM ${audience.exceptUserId}`;
}

function buildSubjectScope({ siteId }: NewNotification): Sql {
  if (!siteId) return buildProjectScope(MEMBERSHIP_ROW);
  return sql`EXISTS (SELECT FROM sites WHERE sites.id = ${siteId} AND ${buildSiteScope(MEMBERSHIP_ROW)})`;
}

/** Lets the app select the right organisation for a recipient who belongs to several. */
function addOrganisationParameter(path: string, orgId: string): string {
  return `${path}${path.includes('?') ? '&' : '?'}orgId=${orgId}`;
}

/**
 * Notifies the active members of `audience` who see the notification's site or, without one, its project.
 * Those who have not turned e-mail off also get a mail job.
 */
export async function notifyMembers(
  transaction: Transaction,
  audience: Audience,
  notification: NewNotification,
): Promise<void> {
  const { kind, title, body, subjectPath, projectId, siteId, actorId } = notification;
  const mailRecipients = await queryRows<{ email: string; orgId: string; text: string }>(
    transaction,
    preparedSql`
      WITH inserted AS (
        INSERT INTO notifications (org_id, user_id, kind, title, actor_id, body, project_id, site_id, subject_path)
        SELECT projects.org_id, memberships.user_id, ${kind}, ${title}, ${actorId}, ${body}, projects.id, ${siteId},
          ${subjectPath}
        FROM projects
        JOIN memberships ON memberships.org_id = projects.org_id AND memberships.active
        JOIN roles ON roles.id = memberships.role_id
        WHERE projects.id = ${projectId} AND ${buildAudienceCondition(audience)} AND ${buildSubjectScope(notification)}
        RETURNING org_id, user_id, ${NOTIFICATION_TEXT} AS text
      )
      SELECT users.email, inserted.org_id, inserted.text FROM inserted JOIN users ON users.id = inserted.user_id
      WHERE users.is_email_enabled AND users.email IS NOT NULL`,
  );

  const mails = mailRecipients.map(({ email, orgId, text }) => ({
    to: email,
    subject: title,
    paragraphs: [text],
    link: { label: 'Open in Frontage', path: addOrganisationParameter(subjectPath, orgId) },
    footnote: 'You can turn these e-mails off in Frontage, under Profile.',
  }));
  await enqueueJobs(transaction, 'send_mail', mails);
}
