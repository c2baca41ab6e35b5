import { formatCount } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { TripCover } from '@/components/trip/trip-cover';
import type { TripGroup } from '@/components/trip/trip-schedule';
import { useTripToGuide } from '@/components/trip-guide/use-trip-to-guide';
import { useMe } from '@/lib/session/session-hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { describeTicket } from './ticket-text';
import { useStyles } from './trip-ticket.styles';

/** Drawn as separate dashes, because iOS cannot dash one side of a border. */
const PERFORATION_DASH_COUNT = 7;

type TripTicketProps = { trip: Trip; group: TripGroup };

export const TripTicket = memo(function TripTicket({ trip, group }: TripTicketProps): ReactNode {
  const styles = useStyles();
  const me = useMe();
  const createGuide = useTripToGuide();
  const visitedCount = group === 'past' ? trip.items.filter((item) => item.visited).length : 0;
  const itemLabel = trip.items.length === 1 ? 'tip' : 'tips';

  return (
    <Card role="article" aria-label={trip.title} padded={false}>
      <Touchable onPress={() => router.navigate(`/trips/${trip.id}`)} style={styles.ticket}>
        <TripCover trip={trip} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="subheading" align="left" numberOfLines={2}>
            {trip.title}
          </Text>
          <Text variant="caption" align="left" numberOfLines={2}>
            {describeTicket(trip, group, me.id)}
          </Text>
          <SyncMark subjectId={trip.id} />
        </View>
        <View style={styles.perforation}>
          {Array.from({ length: PERFORATION_DASH_COUNT }, (_, index) => (
            <View key={index} style={styles.dash} />
          ))}
        </View>
        <View style={styles.stub}>
          <Text variant="heading">{formatCount(visitedCount || trip.items.length)}</Text>
          <Text variant="caption">{visitedCount > 0 ? 'visited' : itemLabel}</Text>
        </View>
      </Touchable>
      {visitedCount > 0 && (
        <Button
          label="Turn into a guide"
          icon={BookOpen}
          variant="text"
          size="small"
          onPress={() => createGuide(trip)}
          style={styles.guideButton}
        />
      )}
    </Card>
  );
});
