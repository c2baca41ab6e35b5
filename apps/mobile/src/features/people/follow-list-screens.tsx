import type { Person } from '@wayword/contract/user';
import { router, useLocalSearchParams } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentProps, ReactNode } from 'react';

import { PagedList } from '@/components/paged-list';
import { PersonRow } from '@/components/people/person-row';
import { UnavailableProfile } from '@/components/people/unavailable-profile';
import { composePostActions } from '@/components/post/compose-post-actions';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { isRefusal } from '@/lib/api/api-error';
import { useFollowers, useFollowing, useUser } from '@/lib/people/people-hooks';
import type { ListResult } from '@/lib/queries/query-results';
import { useMe } from '@/lib/session/session-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

type FollowListProps = {
  userId: string;
  title: string;
  people: ListResult<Person>;
  emptyTitle: string;
  /** What an empty list suggests to its owner. */
  ownSuggestion: Suggestion;
};

type Suggestion = Pick<ComponentProps<typeof EmptyState>, 'message' | 'action'>;

const searchSuggestion: Suggestion = {
  message: 'Search by name, or by a city to see who knows it well.',
  action: { label: 'Find travellers', onPress: () => router.dismissTo('/search') },
};

const shareSuggestion: Suggestion = {
  message: 'Share a place you loved, so that travellers can find and follow you.',
  action: composePostActions.tip,
};

function FollowList({
  userId,
  title,
  people,
  emptyTitle,
  ownSuggestion,
}: FollowListProps): ReactNode {
  const { data: user } = useUser(userId);
  const suggestion = useMe().id === userId ? ownSuggestion : searchSuggestion;
  return (
    <Screen
      header={
        <Header title={title} subtitle={user?.displayName} fallbackHref={`/users/${userId}`} />
      }
      banner={<OfflineBanner />}
    >
      {people.error && isRefusal(people.error) ? (
        <UnavailableProfile />
      ) : (
        <PagedList
          list={people}
          renderItem={({ item }) => <PersonRow person={item} />}
          emptyState={<EmptyState icon={UsersRound} title={emptyTitle} {...suggestion} />}
        />
      )}
    </Screen>
  );
}

export function FollowersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const people = useFollowers(id);
  return (
    <FollowList
      userId={id}
      title="Followers"
      people={people}
      emptyTitle="No followers yet"
      ownSuggestion={shareSuggestion}
    />
  );
}

export function FollowingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const people = useFollowing(id);
  return (
    <FollowList
      userId={id}
      title="Following"
      people={people}
      emptyTitle="Not following anyone yet"
      ownSuggestion={searchSuggestion}
    />
  );
}
