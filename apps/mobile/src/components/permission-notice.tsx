import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Notice } from '@/ui/notice';

/** Explains a denied permission and links to the system settings, which a browser cannot open. */
export function PermissionNotice({ message }: { message: string }): ReactNode {
  if (Platform.OS === 'web') {
    return <Notice message={`${message} You can allow it in your browser’s site settings.`} />;
  }
  return (
    <Notice
      message={message}
      action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
    />
  );
}
