import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { useUser } from '@/lib/people/people-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Wordmark } from '@/ui/wordmark';

import { ProfileWall } from './profile-wall';

export function OwnProfileScreen(): ReactNode {
  const { data: profile, refetch } = useUser(useMe().id);
  return (
    <Screen
      width="wide"
      banner={<OfflineBanner />}
      header={
        <Header
          leading="none"
          actions={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          }
        >
          <Wordmark />
        </Header>
      }
    >
      {profile && <ProfileWall isOwn profile={profile} refetchProfile={refetch} />}
    </Screen>
  );
}
