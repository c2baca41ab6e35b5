import type { Profile } from '@wayword/contract/user';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FollowButton } from '@/components/people/follow-button';
import { SyncMark } from '@/components/sync/sync-mark';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { ProfileStat } from './profile-stat';
import { useStyles } from './profile-summary.styles';

type ProfileSummaryProps = { profile: Profile; isOwn: boolean };

export function ProfileSummary({ profile, isOwn }: ProfileSummaryProps): ReactNode {
  const styles = useStyles();
  const { id, handle, homeCity, followerCount, points } = profile;
  return (
    <View style={styles.summary}>
      <Avatar name={profile.displayName} url={profile.avatarUrl} size="xl" />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {profile.displayName}
        </Text>
        <Text variant="caption" align="center">
          {homeCity ? `@${handle} · ${homeCity}` : `@${handle}`}
        </Text>
      </View>
      {profile.bio ? (
        <Text align="center" style={styles.text}>
          {profile.bio}
        </Text>
      ) : null}
      <View style={styles.stats}>
        <ProfileStat
          count={followerCount}
          label={followerCount === 1 ? 'follower' : 'followers'}
          onPress={() => router.navigate(`/users/${id}/followers`)}
        />
        <ProfileStat
          count={profile.followingCount}
          label="following"
          onPress={() => router.navigate(`/users/${id}/following`)}
        />
        <ProfileStat
          count={points}
          label={points === 1 ? 'point' : 'points'}
          color={isOwn ? 'action' : undefined}
          onPress={isOwn ? () => router.navigate('/points') : undefined}
        />
      </View>
      {isOwn ? (
        <Button
          label="Edit profile"
          variant="outline"
          onPress={() => router.navigate('/edit-profile')}
          style={styles.action}
        />
      ) : (
        <>
          <FollowButton user={profile} size="regular" style={styles.action} />
          <SyncMark subjectId={id} />
        </>
      )}
    </View>
  );
}
