import { sizes, spacing } from '@wayword/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { UnavailableProfile } from '@/components/unavailable-profile';
import { isRefusal } from '@/lib/api/api-error';
import { useUser } from '@/lib/people/people-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { ErrorState } from '@/ui/error-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { ProfileMenu } from './profile-menu';
import { useStyles } from './profile-summary.styles';
import { ProfileWall } from './profile-wall';

export function UserProfileScreen(): ReactNode {
  const styles = useStyles();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: profile, error, refetch } = useUser(id);
  const isOwn = useMe().id === id;

  function renderContent(): ReactNode {
    if (profile) return <ProfileWall profile={profile} isOwn={isOwn} />;
    if (error && isRefusal(error)) return <UnavailableProfile />;
    if (error) return <ErrorState message={error.message} onRetry={refetch} />;
    return (
      <SkeletonGroup style={styles.summary}>
        <Skeleton round width={sizes.avatar.xl} height={sizes.avatar.xl} />
        <Skeleton width="40%" height={spacing.xl} />
        <Skeleton width="25%" />
        <Skeleton width="70%" />
      </SkeletonGroup>
    );
  }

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
      {renderContent()}
    </Screen>
  );
}
