import type { Person } from '@wayword/contract/user';
import { router, useLocalSearchParams } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { PagedList } from '@/components/paged-list';
import { PersonRow } from '@/components/person-row';
import { useFollowers, useFollowing, useUser } from '@/lib/people/people-hooks';
import type { ListResult } from '@/lib/queries/query-results';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

type FollowListProps = {
  userId: string;
  title: string;
  emptyTitle: string;
  people: ListResult<Person>;
};

function FollowList({ userId, title, emptyTitle, people }: FollowListProps): ReactNode {
  const { data: user } = useUser(userId);
  return (
    <Screen
      header={
        <Header title={title} subtitle={user?.displayName} fallbackHref={`/users/${userId}`} />
      }
      banner={<OfflineBanner />}
    >
      <PagedList
        list={people}
        renderItem={({ item }) => <PersonRow person={item} />}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={emptyTitle}
            message="Search by name, or by a city to see who knows it well."
            action={{ label: 'Find travellers', onPress: () => router.dismissTo('/search') }}
          />
        }
      />
    </Screen>
  );
}

export function FollowersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const people = useFollowers(id);
  return <FollowList userId={id} title="Followers" emptyTitle="No followers yet" people={people} />;
}

export function FollowingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const people = useFollowing(id);
  return (
    <FollowList
      userId={id}
      title="Following"
      emptyTitle="Not following anyone yet"
      people={people}
    />
  );
}
