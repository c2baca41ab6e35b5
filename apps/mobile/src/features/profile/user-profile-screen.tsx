import { sizes, spacing } from '@wayword/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableProfile } from '@/components/people/unavailable-profile';
import { ReadPlaceholder } from '@/components/read-placeholder';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { useUser } from '@/lib/people/people-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { ProfileMenu } from './profile-menu';
import { useStyles } from './profile-summary.styles';
import { ProfileWall } from './profile-wall';

function ProfileSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.summary}>
      <Skeleton round width={sizes.avatar.xl} height={sizes.avatar.xl} />
      <Skeleton width="40%" height={spacing.xl} />
      <Skeleton width="25%" />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

export function UserProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useUser(id);
  const { data: profile } = read;
  const isOwn = useMe().id === id;

  return (
    <Screen
      width="wide"
      banner={<OfflineBanner />}
      header={
        <Header
          title={profile ? `@${profile.handle}` : 'Profile'}
          actions={profile && !isOwn && <ProfileMenu profile={profile} />}
        />
      }
    >
      {profile ? (
        <ProfileWall profile={profile} isOwn={isOwn} refetchProfile={read.refetch} />
      ) : (
        <ReadPlaceholder
          read={read}
          skeleton={<ProfileSkeleton />}
          notFoundState={<UnavailableProfile />}
        />
      )}
    </Screen>
  );
}
