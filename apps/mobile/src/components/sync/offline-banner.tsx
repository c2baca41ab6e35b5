import { formatQuantity } from '@wayword/contract/text';
import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { usePendingCounts } from '@/lib/outbox/outbox-hooks';
import type { PendingCounts } from '@/lib/outbox/outbox-selectors';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './offline-banner.styles';

function describeSyncState(
  isOnline: boolean,
  { waitingCount, failedCount }: PendingCounts,
): string {
  const sentences = [
    !isOnline && 'You’re offline.',
    !isOnline && waitingCount > 0 && `${formatQuantity(waitingCount, 'change')} will sync later.`,
    failedCount > 0 && `${formatQuantity(failedCount, 'change')} didn’t sync.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Shown while offline, and while a change needs the user's decision. Opens the pending changes. */
export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const counts = usePendingCounts();
  const message = describeSyncState(isOnline, counts);
  if (message === '') return null;

  const content = (
    <>
      <Icon icon={isOnline ? CircleAlert : CloudOff} size="sm" color="onInverse" />
      <Text
        variant="label"
        color="onInverse"
        style={styles.message}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
      >
        {message}
      </Text>
    </>
  );
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      {counts.waitingCount + counts.failedCount > 0 ? (
        <Touchable onPress={() => router.navigate('/pending-changes')} style={styles.row}>
          {content}
          <Icon icon={ChevronRight} size="sm" color="onInverse" />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}
