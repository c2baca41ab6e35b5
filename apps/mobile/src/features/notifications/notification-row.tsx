import type { Notification } from '@wayword/contract/notification';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InvitationButtons } from '@/components/trip/invitation-buttons';
import { formatRelativeTime } from '@/lib/relative-time';
import { isolateDirection } from '@/lib/text-direction';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { describeNotification } from './describe-notification';
import { useStyles } from './notification-row.styles';

type NotificationRowProps = { notification: Notification; isNew: boolean };

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const { actor, actorName, tripId, invitationPending, createdAt } = notification;
  const { predicate, path } = describeNotification(notification);

  return (
    <Card onPress={invitationPending ? undefined : () => router.navigate(path)} style={styles.card}>
      <View style={styles.row}>
        <Avatar name={actorName} url={actor?.avatarUrl} />
        <View style={styles.texts}>
          <Text align="left">
            <Text weight={700} color="textStrong">
              {isolateDirection(actorName)}
            </Text>{' '}
            {predicate}
          </Text>
          <Text variant="caption">{formatRelativeTime(createdAt)}</Text>
        </View>
        {isNew && <Tag label="New" color="onSelected" background="selected" style={styles.tag} />}
      </View>
      {invitationPending && tripId !== null && <InvitationButtons key={tripId} tripId={tripId} />}
    </Card>
  );
}
