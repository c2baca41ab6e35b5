import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast';

import { useStyles } from './invitation-buttons.styles';

type InvitationReply = 'accept' | 'decline';

export function InvitationButtons({ tripId }: { tripId: string }): ReactNode {
  const styles = useStyles();
  const actions = useActions();
  const showToast = useToast();
  const [pendingReply, setPendingReply] = useState<InvitationReply | null>(null);

  async function sendReply(reply: InvitationReply): Promise<void> {
    if (pendingReply !== null) return;
    setPendingReply(reply);
    try {
      if (reply === 'accept') {
        await actions.acceptInvitation(tripId);
        router.navigate(`/trips/${tripId}`);
      } else {
        await actions.declineInvitation(tripId);
        showToast('Invitation declined');
      }
    } catch (error) {
      showToast(describeError(error));
    } finally {
      setPendingReply(null);
    }
  }

  return (
    <View style={styles.row}>
      <Button
        label="Decline"
        variant="outline"
        size="small"
        loading={pendingReply === 'decline'}
        onPress={() => sendReply('decline')}
        style={styles.button}
      />
      <Button
        label="Accept"
        size="small"
        loading={pendingReply === 'accept'}
        onPress={() => sendReply('accept')}
        style={styles.button}
      />
    </View>
  );
}
