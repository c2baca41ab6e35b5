import type { Notification } from '@wayword/contract/notification';

type NotificationDescription = {
  /** The text that follows the actor's name. */
  predicate: string;
  /** The route of the notification's subject. */
  path: string;
};

export function describeNotification({
  type,
  actor,
  postId,
  tripId,
  subjectName,
}: Notification): NotificationDescription {
  switch (type) {
    case 'answer.created':
      return { predicate: `answered your ask about ${subjectName}`, path: `/posts/${postId}` };
    case 'follower.added':
      return { predicate: 'started following you', path: `/users/${actor?.id}` };
    case 'trip.invited':
      return { predicate: `invited you to ${subjectName}`, path: `/trips/${tripId}` };
    case 'trip.item.changed':
      return { predicate: `made changes to ${subjectName}`, path: `/trips/${tripId}` };
  }
}
