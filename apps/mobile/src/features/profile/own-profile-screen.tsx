import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { useMe } from '@/lib/session/session-hooks';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Wordmark } from '@/ui/wordmark';

import { ProfileWall } from './profile-wall';

export function OwnProfileScreen(): ReactNode {
  const me = useMe();
  return (
    <Screen
      width="wide"
      banner={<OfflineBanner />}
      header={
        <Header
          leading="none"
          actions={
            <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
          }
        >
          <Wordmark />
        </Header>
      }
    >
      {me?.handle && me.displayName ? (
        <ProfileWall
          isOwn
          profile={{ ...me, handle: me.handle, displayName: me.displayName, isFollowing: false }}
        />
      ) : null}
    </Screen>
  );
}
