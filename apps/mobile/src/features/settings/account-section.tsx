import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { describeError } from '@/lib/api/api-error';
import { usePendingChanges } from '@/lib/outbox/outbox-hooks';
import { useActions } from '@/lib/runtime/use-actions';
import { useMe } from '@/lib/session/session-hooks';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { useToast } from '@/ui/toast';

import { SettingsSection } from './settings-section';

function describeSignOut(pendingCount: number): string {
  if (pendingCount === 0)
    return 'Your trips stay in your account. Offline copies and unfinished forms are removed from this device.';
  return pendingCount === 1
    ? '1 change hasn’t been sent yet. If you sign out now, it’s lost.'
    : `${pendingCount} changes haven’t been sent yet. If you sign out now, they’re lost.`;
}

export function AccountSection(): ReactNode {
  const actions = useActions();
  const me = useMe();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const pendingCount = usePendingChanges().length;
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(title: string, signOut: () => Promise<void>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: describeSignOut(pendingCount),
      confirmLabel: pendingCount > 0 ? 'Sign out anyway' : 'Sign out',
      cancelLabel: 'Stay signed in',
      destructive: pendingCount > 0,
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    try {
      await signOut();
    } catch (error) {
      setIsSigningOut(false);
      showToast(describeError(error));
    }
  }

  return (
    <SettingsSection title="Account">
      <ListRow
        title="Sign out"
        subtitle={me.email}
        icon={LogOut}
        disabled={isSigningOut}
        onPress={() => confirmSignOut('Sign out?', actions.signOut)}
      />
      <ListRow
        title="Sign out everywhere"
        subtitle="On this and every other device"
        icon={MonitorSmartphone}
        disabled={isSigningOut}
        onPress={() => confirmSignOut('Sign out everywhere?', actions.signOutEverywhere)}
      />
      <ListRow
        title="Delete account"
        icon={Trash}
        destructive
        chevron
        onPress={() => router.push('/settings/delete-account')}
      />
    </SettingsSection>
  );
}
