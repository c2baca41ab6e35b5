import type { Trip } from '@wayword/contract/trip';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripsErrorNotice } from '@/components/trip/trips-error-notice';
import { describeError } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';
import { useMe } from '@/lib/session/session-hooks';
import { useTrips } from '@/lib/trips/trip-hooks';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { FormScreen } from '@/ui/form-screen';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { SettingsSection } from './settings-section';

function formatOtherMembers({ members, ownerId }: Pick<Trip, 'members' | 'ownerId'>): string {
  const names = members
    .filter(({ userId }) => userId !== ownerId)
    .map(({ user }) => user?.displayName ?? 'another traveller');
  return `Shared with ${names.join(', ')}`;
}

export function AccountDeletionScreen(): ReactNode {
  const actions = useActions();
  const me = useMe();
  const trips = useTrips();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const sharedTrips = trips.items.filter(
    (trip) => trip.ownerId === me.id && trip.members.length > 1,
  );

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await actions.deleteAccount();
      showToast('Your account is deleted.');
    } catch (error) {
      setIsDeleting(false);
      setErrorMessage(describeError(error));
    }
  }

  return (
    <FormScreen
      title="Delete account"
      leading="back"
      fallbackHref="/settings"
      banner={<OfflineBanner />}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            label="Delete my account"
            variant="danger"
            loading={isDeleting}
            disabled={trips.isLoading || trips.error !== undefined}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <Text>
        Deleting is immediate and final. To keep a copy, download your data in Settings first.
      </Text>
      {trips.isLoading && <SkeletonRows count={2} />}
      <TripsErrorNotice error={trips.error} refetch={trips.refetch} />
      {sharedTrips.length > 0 && (
        <SettingsSection title="Shared trips that go, for everyone">
          {sharedTrips.map((trip) => (
            <ListRow
              key={trip.id}
              title={trip.title}
              subtitle={formatOtherMembers(trip)}
              leading={<IconTile icon={Users} hue="orange" />}
            />
          ))}
        </SettingsSection>
      )}
      <SettingsSection title="What goes">
        <ListRow
          icon={UserX}
          title="Your profile and posts"
          subtitle="Tips, asks, guides, photos, followers and points"
        />
        <ListRow
          icon={Luggage}
          title="The trips you own"
          subtitle="You also leave the trips you joined"
        />
      </SettingsSection>
      <SettingsSection title="What stays, without your name">
        <ListRow
          icon={MessageCircle}
          title="Your answers to other people"
          subtitle="Signed “Former traveller”"
        />
        <ListRow icon={Users} title="What you added to their trips" />
      </SettingsSection>
    </FormScreen>
  );
}
