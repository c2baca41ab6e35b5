import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { usePendingAction } from '@/components/use-run-action';
import { usePendingChanges } from '@/lib/outbox/outbox-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';

import { SettingsSection } from './settings-section';

function describeSignOut(pendingCount: number): string {
  if (pendingCount === 0)
    return 'Your trips stay in your account. Offline copies and unfinished forms are removed from this device.';
  return pendingCount === 1
    ? '1 change hasn’t been sent yet. If you sign out now, it’s lost.'
    : `${pendingCount} changes haven’t been sent yet. If you sign out now, they’re lost.`;
}

export function AccountSection(): ReactNode {
  const [isSigningOut, runAction] = usePendingAction();
  const me = useMe();
  const requestConfirmation = useConfirm();
  const pendingCount = usePendingChanges().length;

  async function confirmSignOut({ isEverywhere }: { isEverywhere: boolean }): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isEverywhere ? 'Sign out everywhere?' : 'Sign out?',
      message: describeSignOut(pendingCount),
      confirmLabel: pendingCount > 0 ? 'Sign out anyway' : 'Sign out',
      cancelLabel: 'Stay signed in',
      destructive: pendingCount > 0,
    });
    if (!isConfirmed) return;
    await runAction((actions) => (isEverywhere ? actions.signOutEverywhere() : actions.signOut()));
  }

  return (
    <SettingsSection title="Account">
      <ListRow
        title="Sign out"
        subtitle={me.email}
        icon={LogOut}
        disabled={isSigningOut}
        onPress={() => confirmSignOut({ isEverywhere: false })}
      />
      <ListRow
        title="Sign out everywhere"
        subtitle="On this and every other device"
        icon={MonitorSmartphone}
        disabled={isSigningOut}
        onPress={() => confirmSignOut({ isEverywhere: true })}
      />
      <ListRow
        title="Delete account"
        icon={Trash}
        destructive
        chevron
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </SettingsSection>
  );
}
