import type { Trip } from '@wayword/contract/trip';
import type { UserSummary } from '@wayword/contract/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/paged-list';
import { UserRow } from '@/components/people/user-row';
import { usePendingAction } from '@/components/use-run-action';
import { useFollowers } from '@/lib/people/people-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

function InviteButton({ trip, user }: { trip: Trip; user: UserSummary }): ReactNode {
  const [isInviting, runAction] = usePendingAction();
  if (trip.members.some(({ userId }) => userId === user.id))
    return (
      <Text variant="label" color="textMuted">
        Member
      </Text>
    );
  if (trip.invitedUserIds.includes(user.id))
    return (
      <Text variant="label" color="success">
        Invited
      </Text>
    );
  return (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${user.displayName}`}
      variant="tonal"
      size="small"
      loading={isInviting}
      onPress={() => runAction((actions) => actions.inviteToTrip(trip.id, user.id))}
    />
  );
}

type FollowerInviteListProps = { trip: Trip; onShareLink: () => void };

export function FollowerInviteList({ trip, onShareLink }: FollowerInviteListProps): ReactNode {
  const followers = useFollowers(useMe().id);
  return (
    <PagedList
      list={followers}
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          opensProfile={false}
          action={<InviteButton key={user.id} trip={trip} user={user} />}
        />
      )}
      emptyState={
        <EmptyState
          icon={Users}
          title="No followers yet"
          message="The invite link works for anyone, on Wayword or not."
          action={{ label: 'Invite by link', onPress: onShareLink }}
        />
      }
    />
  );
}
