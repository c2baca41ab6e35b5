import { formatDateRange } from '@wayword/contract/date-format';
import { formatQuantity } from '@wayword/contract/text';
import type { InvitePreview } from '@wayword/contract/trip';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ReadPlaceholder } from '@/components/read-placeholder';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { describeError } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';
import { isolateDirection, joinFacts } from '@/lib/text-direction';
import { useInvitePreview, useTrips } from '@/lib/trips/trip-hooks';
import { AirmailStripe } from '@/ui/airmail-stripe';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { FormScreen } from '@/ui/form-screen';
import { playLightHaptic } from '@/ui/haptics';
import { Notice } from '@/ui/notice';
import { Poster } from '@/ui/poster';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { POSTER_HEIGHT, useStyles } from './join-screen.styles';

function InviteCard({ invite }: { invite: InvitePreview }): ReactNode {
  const styles = useStyles();
  const { title, destination, startDate, endDate, ownerName, memberCount } = invite;
  const facts = [
    destination !== title && destination,
    formatDateRange(startDate, endDate),
    formatQuantity(memberCount, 'member'),
  ];
  return (
    <Card padded={false}>
      <Poster seed={destination} country={invite.country} style={styles.poster} />
      <AirmailStripe />
      <View style={styles.body}>
        <Text variant="overline" color="airmail">
          {isolateDirection(ownerName)}’s trip
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {joinFacts(facts)}
        </Text>
        <Text style={styles.explanation}>
          Join to add your tips, arrange the days together and take the plan with you offline.
        </Text>
      </View>
    </Card>
  );
}

/** Joining takes a press, because it shows the user's profile to the trip's members. */
export function JoinScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const actions = useActions();
  const read = useInvitePreview(token);
  const { data: invite } = read;
  const joinedTrip = useTrips().items.find((trip) => trip.inviteToken === token);
  const [isJoining, setIsJoining] = useState(false);
  const [joinError, setJoinError] = useState<string | null>(null);
  if (joinedTrip) return <Redirect href={`/trips/${joinedTrip.id}`} />;

  async function joinTrip(): Promise<void> {
    setIsJoining(true);
    setJoinError(null);
    try {
      await actions.joinTrip(token);
      playLightHaptic();
    } catch (cause) {
      setJoinError(describeError(cause));
    }
    setIsJoining(false);
  }

  return (
    <FormScreen
      title="Invitation"
      fallbackHref="/trips"
      banner={<OfflineBanner />}
      footer={invite && <Button label="Join trip" loading={isJoining} onPress={joinTrip} />}
    >
      {invite ? (
        <InviteCard invite={invite} />
      ) : (
        <ReadPlaceholder
          read={read}
          skeleton={
            <SkeletonGroup>
              <Skeleton height={2 * POSTER_HEIGHT} />
            </SkeletonGroup>
          }
          notFoundState={
            <EmptyState
              icon={Unlink}
              title="This link doesn’t work"
              message="It may have been replaced or cut short. Ask whoever sent it for a new one."
              action={{ label: 'Go to your trips', onPress: () => router.dismissTo('/trips') }}
            />
          }
        />
      )}
      {joinError !== null && <Notice tone="error" message={joinError} />}
    </FormScreen>
  );
}
