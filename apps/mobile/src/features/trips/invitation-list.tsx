import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InvitationButtons } from '@/components/trip/invitation-buttons';
import { useInvitations } from '@/lib/notifications/notification-hooks';
import { isolateDirection } from '@/lib/text-direction';
import { AirmailStripe } from '@/ui/airmail-stripe';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { useStyles } from './trips-screen.styles';

/** The invitations that the user has not yet accepted or declined. */
export function InvitationList(): ReactNode {
  const styles = useStyles();
  return useInvitations().items.map(
    ({ id, tripId, subjectName, actor, actorName }) =>
      tripId !== null && (
        <Card key={id} padded={false} style={styles.invitation}>
          <AirmailStripe />
          <View style={styles.invitationBody}>
            <ListRow
              title={subjectName ?? 'A trip'}
              subtitle={`${isolateDirection(actorName)} invited you to plan it together`}
              leading={<Avatar name={actorName} url={actor?.avatarUrl} />}
            />
            <InvitationButtons tripId={tripId} />
          </View>
        </Card>
      ),
  );
}
