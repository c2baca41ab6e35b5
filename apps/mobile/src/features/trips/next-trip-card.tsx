import type { CalendarDate } from '@wayword/contract/calendar-date';
import { formatQuantity } from '@wayword/contract/text';
import type { Trip, TripMember } from '@wayword/contract/trip';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { TripCover } from '@/components/trip/trip-cover';
import { formatCountdown, formatSchedule } from '@/components/trip/trip-schedule';
import { joinFacts } from '@/lib/text-direction';
import { useIsTripReadyOffline } from '@/lib/trips/trip-hooks';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './next-trip-card.styles';

const MAX_AVATAR_COUNT = 3;

function MemberAvatars({ members }: { members: TripMember[] }): ReactNode {
  const styles = useStyles();
  const shownUsers = members.flatMap(({ user }) => user ?? []).slice(0, MAX_AVATAR_COUNT);
  const otherCount = members.length - shownUsers.length;
  return (
    <View role="img" aria-label={formatQuantity(members.length, 'member')} style={styles.avatars}>
      {shownUsers.map((user) => (
        <Avatar key={user.id} name={user.displayName} url={user.avatarUrl} size="sm" />
      ))}
      {otherCount > 0 && (
        <Text variant="label" color="textMuted">
          +{otherCount}
        </Text>
      )}
    </View>
  );
}

type NextTripCardProps = { trip: Trip; today: CalendarDate };

export const NextTripCard = memo(function NextTripCard({
  trip,
  today,
}: NextTripCardProps): ReactNode {
  const styles = useStyles();
  const isReadyOffline = useIsTripReadyOffline(trip.id);
  const countdown = formatCountdown(trip, today);
  const hasItems = trip.items.length > 0;
  const facts = [
    formatSchedule(trip),
    hasItems && formatQuantity(trip.items.length, 'tip'),
    hasItems && isReadyOffline && 'Ready offline',
  ];

  return (
    <Card role="article" aria-label={trip.title} padded={false}>
      <Touchable onPress={() => router.navigate(`/trips/${trip.id}`)}>
        <TripCover trip={trip} style={styles.cover} />
        <View style={styles.body}>
          <View style={styles.texts}>
            <Text variant="heading" align="left" numberOfLines={2}>
              {trip.title}
            </Text>
            <Text variant="caption">{joinFacts(facts)}</Text>
            <SyncMark subjectId={trip.id} />
          </View>
          {trip.members.length > 1 && <MemberAvatars members={trip.members} />}
        </View>
        {countdown !== null && <Tag label={countdown} style={styles.countdown} />}
      </Touchable>
    </Card>
  );
});
