import type { Profile } from '@wayword/contract/user';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import { ReportSheet } from '@/components/report-sheet';
import { useRunAction } from '@/components/use-run-action';
import { isolateDirection } from '@/lib/text-direction';
import { ActionMenu } from '@/ui/action-menu';
import { useConfirm } from '@/ui/confirm';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { useToast } from '@/ui/toast';

export function ProfileMenu({ profile: { id, displayName } }: { profile: Profile }): ReactNode {
  const runAction = useRunAction();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function blockUser(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Block ${displayName}?`,
      message:
        'You won’t see each other’s posts or profiles, and you’ll stop following each other. You can unblock them in Settings.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (actions) => {
      await actions.blockUser(id);
      showToast(`${isolateDirection(displayName)} is blocked.`);
      navigateBack();
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      <ActionMenu
        title={displayName}
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          { label: 'Report', icon: Flag, onPress: () => setOpenSheet('report') },
          { label: 'Block', icon: Ban, destructive: true, onPress: blockUser },
        ]}
      />
      <ReportSheet
        subject={openSheet === 'report' ? { type: 'user', id } : null}
        onClose={closeSheet}
      />
    </>
  );
}
