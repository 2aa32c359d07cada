import { z } from 'zod';

import { createPageSchema, idListSchema, pageQuerySchema, writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(['decision', 'assignment', 'visit_outcome', 'cap_warning', 'report']),
  title: z.string(),
  body: z.string(),
  /** The app path of the subject, for example `/sites/<id>`. */
  subjectPath: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications, or all, as read',
    body: writeSchema.extend({ notificationIds: idListSchema.optional() }),
  },
  getBadges: {
    method: 'GET',
    path: '/badges',
    summary: 'Count unread notifications and the approvals that the caller can decide',
    response: z.object({ unreadNotificationCount: z.number(), pendingApprovalCount: z.number() }),
  },
});
