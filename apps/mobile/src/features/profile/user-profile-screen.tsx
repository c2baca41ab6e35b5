import { sizes, spacing } from '@wayword/tokens';
import { useLocalSearchParams } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { isRefusal } from '@/lib/api/api-error';
import { useUser } from '@/lib/people/people-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { Header } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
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
    if (error && isRefusal(error)) {
      return (
        <EmptyState
          icon={UserRoundX}
          title="This profile isn’t available"
          message="It may have been removed, or hidden from you."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      );
    }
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
