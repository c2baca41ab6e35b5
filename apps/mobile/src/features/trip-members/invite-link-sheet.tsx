import type { Trip } from '@wayword/contract/trip';
import type { ReactNode } from 'react';

import { LinkSheet } from '@/components/link-sheet';
import { usePendingAction } from '@/components/use-run-action';
import { useMe } from '@/lib/session/session-hooks';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

type InviteLinkSheetProps = { trip: Trip; visible: boolean; onClose: () => void };

export function InviteLinkSheet({ trip, ...sheetProps }: InviteLinkSheetProps): ReactNode {
  const me = useMe();
  const [isResetting, runAction] = usePendingAction();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function resetLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the invite link?',
      message: 'The old link stops working. Everyone who has joined stays.',
      confirmLabel: 'Reset link',
    });
    if (!isConfirmed) return;
    await runAction(async (actions) => {
      await actions.resetInviteLink(trip.id);
      showToast('Here’s your new link');
    });
  }

  return (
    <LinkSheet
      {...sheetProps}
      title="Invite by link"
      description="Anyone with this link can join the trip, see its notes and edit the plan."
      url={trip.inviteUrl || undefined}
      message={`Let’s plan ${trip.title} together on Wayword:`}
    >
      {trip.ownerId === me.id && (
        <Button
          label="Reset link"
          variant="text"
          size="small"
          loading={isResetting}
          onPress={resetLink}
        />
      )}
    </LinkSheet>
  );
}
