import { formatCount } from '@wayword/contract/text';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { ChangeCard } from '@/components/sync/change-card';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { usePendingChanges } from '@/lib/outbox/outbox-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { useStyles } from './pending-changes-screen.styles';

export function PendingChangesScreen(): ReactNode {
  const styles = useStyles();
  const changes = usePendingChanges();
  const isOnline = useIsOnline();
  const sections = [
    {
      key: 'failed',
      label: 'Not synced',
      hint: 'These stay on this device until you decide.',
      data: changes.filter(({ status }) => status === 'failed'),
    },
    {
      key: 'waiting',
      label: 'Waiting to sync',
      hint: isOnline
        ? 'These are safe on this device, and are sent in order.'
        : 'These are safe on this device, and sync when you’re back online.',
      data: changes.filter(({ status }) => status === 'waiting'),
    },
  ];

  return (
    <Screen header={<Header title="Pending changes" fallbackHref="/trips" />}>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section: { key, label, hint, data } }) => (
          <View style={styles.heading}>
            <SectionLabel color={key === 'failed' ? 'danger' : 'action'}>
              {label} · {formatCount(data.length)}
            </SectionLabel>
            <Text variant="caption">{hint}</Text>
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ChangeCard change={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title="Everything is synced"
            message="Changes you make offline wait here until they reach Wayword."
            action={{ label: 'Done', onPress: () => navigateBack('/trips') }}
          />
        }
      />
    </Screen>
  );
}
