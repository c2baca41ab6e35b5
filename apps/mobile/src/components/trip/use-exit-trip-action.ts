import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';

import { useMe } from '@/lib/session/session-hooks';
import type { MenuAction } from '@/ui/action-menu';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

import { useRunAction } from '../use-run-action';

/** "Delete trip" for the owner and "Leave trip" for an editor. Both ask first. */
export function useExitTripAction({ id, title, ownerId, members }: Trip): MenuAction {
  const me = useMe();
  const runAction = useRunAction();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function deleteTrip(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${title}?`,
      message: `Its tips and notes go with it${members.length > 1 ? ', for every member' : ''}. This can’t be undone.`,
      confirmLabel: 'Delete trip',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runAction((actions) => {
      actions.deleteTrip(id);
      router.dismissTo('/trips');
      showToast(`Deleted ${title}`);
    });
  }

  async function leaveTrip(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${title}?`,
      message: 'What you added stays in the trip. You’ll need an invitation to come back.',
      confirmLabel: 'Leave trip',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runAction((actions) => {
      actions.leaveTrip(id);
      router.dismissTo('/trips');
      showToast(`You left ${title}`);
    });
  }

  return ownerId === me.id
    ? { label: 'Delete trip', icon: Trash, destructive: true, onPress: deleteTrip }
    : { label: 'Leave trip', icon: LogOut, destructive: true, onPress: leaveTrip };
}
