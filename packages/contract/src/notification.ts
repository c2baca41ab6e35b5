import * as z from 'zod';

import { instantSchema } from './fields';
import { createPageSchema } from './page';
import { userSummarySchema } from './user';

const notificationTypeSchema = z.enum([
  'answer.created',
  'follower.added',
  'trip.invited',
  'trip.item.changed',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const notificationSchema = z
  .object({
    id: z.string(),
    type: notificationTypeSchema,
    actor: userSummarySchema.nullable().meta({ description: 'Null for an answer by link.' }),
    actorName: z.string(),
    postId: z.string().nullable(),
    tripId: z.string().nullable(),
    subjectName: z
      .string()
      .nullable()
      .meta({ description: 'The ask’s destination or the trip’s title.' }),
    invitationPending: z.boolean(),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

/** `unreadCount` stops here, so that a long backlog does not slow the list. */
export const MAX_UNREAD_COUNT = 100;

export const notificationsPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int(),
});
export type NotificationsPage = z.infer<typeof notificationsPageSchema>;
