import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';

import { PagedList } from '@/components/paged-list';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { useMarkRead } from '@/components/use-mark-read';
import { useNotifications } from '@/lib/notifications/notification-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

import { NotificationRow } from './notification-row';

export function NotificationsScreen(): ReactNode {
  const notifications = useNotifications();
  const { items, unreadCount } = notifications;
  const upTo = unreadCount > 0 ? items[0]?.createdAt : undefined;
  useMarkRead({ upTo }, upTo);

  // A row keeps its "New" tag for this visit, although the server has marked it read.
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = items
    .filter(({ id, read }) => !read && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  return (
    <Screen header={<Header title="Notifications" />} banner={<OfflineBanner />}>
      <PagedList
        list={notifications}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isNew={newIds.includes(item.id)} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing new yet"
            message="Answers, new followers, trip invitations and changes to shared trips arrive here."
            action={{ label: 'Ask for tips', onPress: () => router.navigate('/asks/new') }}
          />
        }
      />
    </Screen>
  );
}
