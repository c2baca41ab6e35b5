import { formatQuantity } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripLoader } from '@/components/trip/trip-loader';
import { useExitTripAction } from '@/components/trip/use-exit-trip-action';
import { AirmailStripe } from '@/ui/airmail-stripe';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Header } from '@/ui/header';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { FollowerInviteList } from './follower-invite-list';
import { InviteLinkSheet } from './invite-link-sheet';
import { MemberRow } from './member-row';
import { useStyles } from './members-screen.styles';

export function MembersScreen(): ReactNode {
  return <TripLoader>{(trip) => <Members trip={trip} />}</TripLoader>;
}

function Members({ trip }: { trip: Trip }): ReactNode {
  const styles = useStyles();
  const exitAction = useExitTripAction(trip);
  const [openSheet, setOpenSheet] = useState<'link' | 'followers' | null>(null);
  const memberCount = formatQuantity(trip.members.length, 'member');
  const invitedCount = trip.invitedUserIds.length;

  return (
    <Screen
      scroll
      banner={<OfflineBanner />}
      header={<Header title="Members" subtitle={trip.title} fallbackHref={`/trips/${trip.id}`} />}
    >
      <Card padded={false}>
        <AirmailStripe />
        <View style={styles.invite}>
          <Text variant="heading">Plan it together</Text>
          <Text style={styles.explanation}>
            Everyone you invite can add tips, arrange the days and tick places off.
          </Text>
          <Button label="Invite by link" icon={Link} onPress={() => setOpenSheet('link')} />
          <Button
            label="Invite a follower"
            icon={UserPlus}
            variant="tonal"
            onPress={() => setOpenSheet('followers')}
          />
        </View>
      </Card>
      <View>
        <SectionLabel style={styles.heading}>
          {invitedCount === 0 ? memberCount : `${memberCount} · ${invitedCount} invited`}
        </SectionLabel>
        {trip.members.map((member) => (
          <MemberRow key={member.userId} trip={trip} member={member} />
        ))}
      </View>
      <View>
        <Divider />
        <ListRow
          title={exitAction.label}
          icon={exitAction.icon}
          destructive
          onPress={exitAction.onPress}
        />
      </View>
      <InviteLinkSheet
        trip={trip}
        visible={openSheet === 'link'}
        onClose={() => setOpenSheet(null)}
      />
      <Sheet
        tall
        title="Invite a follower"
        visible={openSheet === 'followers'}
        onClose={() => setOpenSheet(null)}
      >
        <FollowerInviteList trip={trip} onShareLink={() => setOpenSheet('link')} />
      </Sheet>
    </Screen>
  );
}
