import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { useStyles } from './notice.styles';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type NoticeProps = {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
};

/** An inline message that belongs to no single field, such as a failed save. */
export function Notice({ message, tone = 'info', action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon icon={isError ? CircleAlert : Info} size="sm" color={isError ? 'danger' : 'action'} />
      <Text
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        variant="bodySmall"
        color="textStrong"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button label={action.label} variant="text" size="small" onPress={() => action.onPress()} />
      )}
    </View>
  );
}
