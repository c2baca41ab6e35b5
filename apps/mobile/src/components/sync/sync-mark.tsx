import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useVisibleSyncStatus } from '@/lib/outbox/outbox-hooks';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { useStyles } from './sync-mark.styles';

const marks = {
  waiting: { icon: Clock, label: 'Waiting to sync', color: 'textMuted' },
  failed: { icon: CircleAlert, label: 'Not synced', color: 'danger' },
} as const;

/** Marks a trip, item, post, answer or follow that the server does not have yet. */
export function SyncMark({ subjectId }: { subjectId: string }): ReactNode {
  const styles = useStyles();
  const status = useVisibleSyncStatus(subjectId);
  if (status === 'synced') return null;

  const { icon, label, color } = marks[status];
  return (
    <View style={styles.mark}>
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
