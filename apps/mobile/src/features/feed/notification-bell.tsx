import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useUnreadCount } from '@/lib/notifications/notification-hooks';
import { IconButton } from '@/ui/icon-button';

export function NotificationBell(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
