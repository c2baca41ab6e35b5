import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { usePendingAction } from '@/components/use-run-action';
import { saveTextFile } from '@/lib/device/save-file';
import { usePendingChanges } from '@/lib/outbox/outbox-hooks';
import { ListRow } from '@/ui/list-row';
import { Spinner } from '@/ui/spinner';

import { SettingsSection } from './settings-section';

export function DataSection(): ReactNode {
  const [isExporting, runAction] = usePendingAction();
  const pendingCount = usePendingChanges().length;

  async function downloadData(): Promise<void> {
    await runAction(async (actions) => {
      const text = await actions.exportAccount();
      await saveTextFile({ fileName: 'wayword-data.json', mimeType: 'application/json', text });
    });
  }

  return (
    <SettingsSection title="Your data">
      <ListRow
        title="Pending changes"
        subtitle={pendingCount === 0 ? 'Everything is synced' : `${pendingCount} not sent yet`}
        icon={RefreshCw}
        chevron
        onPress={() => router.navigate('/pending-changes')}
      />
      <ListRow
        title="Blocked people"
        icon={Ban}
        chevron
        onPress={() => router.navigate('/settings/blocked')}
      />
      <ListRow
        title="Download my data"
        subtitle="Your profile, posts, answers and trips in one file"
        icon={Download}
        trailing={isExporting && <Spinner />}
        disabled={isExporting}
        onPress={downloadData}
      />
    </SettingsSection>
  );
}
