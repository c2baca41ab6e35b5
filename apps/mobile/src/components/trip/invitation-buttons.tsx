import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { useToast } from '@/ui/toast';

import { useRunAction } from '../use-run-action';

type InvitationReply = 'accept' | 'decline';

export function InvitationButtons({ tripId }: { tripId: string }): ReactNode {
  const runAction = useRunAction();
  const showToast = useToast();
  const [pendingReply, setPendingReply] = useState<InvitationReply | null>(null);

  async function sendReply(reply: InvitationReply): Promise<void> {
    if (pendingReply !== null) return;
    setPendingReply(reply);
    await runAction(async (actions) => {
      if (reply === 'accept') {
        await actions.acceptInvitation(tripId);
        router.navigate(`/trips/${tripId}`);
      } else {
        await actions.declineInvitation(tripId);
        showToast('Invitation declined');
      }
    });
    setPendingReply(null);
  }

  return (
    <ButtonRow>
      <Button
        label="Decline"
        variant="outline"
        size="small"
        loading={pendingReply === 'decline'}
        onPress={() => sendReply('decline')}
        fill
      />
      <Button
        label="Accept"
        size="small"
        loading={pendingReply === 'accept'}
        onPress={() => sendReply('accept')}
        fill
      />
    </ButtonRow>
  );
}
