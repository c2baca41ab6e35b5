import { skipToken } from '@reduxjs/toolkit/query';
import type { PointEntry } from '@wayword/contract/points';
import type { Person, Profile, UserSummary } from '@wayword/contract/user';
import { useMemo } from 'react';

import {
  useListResult,
  useReadResult,
  type ListResult,
  type PageOverlay,
  type ReadResult,
} from '../queries/query-results';
import { findLastChange, listChangesSince, selectSocialChanges } from '../queries/social-changes';
import { useAccount } from '../session/session-hooks';
import { toUserSummary } from '../session/session-slice';
import { useAppSelector } from '../store/use-app-selector';
import { listFollowedPeople, overlayPeople, overlayProfile } from './people-overlay';
import { peopleQueries } from './people-queries';

const overlayOwnFollowing: PageOverlay<Person> = (people, changes, isFirstPage) => {
  const followedPeople = isFirstPage ? listFollowedPeople(changes) : [];
  const newPeople = followedPeople.filter(({ id }) => !people.some((person) => person.id === id));
  return overlayPeople([...newPeople, ...people], changes);
};

const omitUnblockedUsers: PageOverlay<UserSummary> = (users, changes) =>
  users.filter(({ id }) => findLastChange(changes, 'block', id)?.isBlocked !== false);

/** The user's own profile is available offline even if it was never opened. */
export function useUser(userId: string | undefined): ReadResult<Profile> {
  const query = peopleQueries.useGetUserQuery(userId || skipToken);
  const reply = query.currentData;
  const account = useAccount();
  const socialChanges = useAppSelector(selectSocialChanges);

  const profile = useMemo(() => {
    if (reply?.value) {
      return overlayProfile(reply.value, listChangesSince(socialChanges, reply.sequence));
    }
    if (account && account.id === userId) {
      return { ...account, ...toUserSummary(account), isFollowing: false };
    }
    return reply?.value;
  }, [account, reply, socialChanges, userId]);
  return useReadResult(query, 'profiles', profile);
}

export function useFollowers(userId: string | undefined): ListResult<Person> {
  const query = peopleQueries.useListFollowersInfiniteQuery(userId || skipToken);
  return useListResult(query, 'people', overlayPeople);
}

export function useFollowing(userId: string | undefined): ListResult<Person> {
  const isOwnList = useAccount()?.id === userId;
  const query = peopleQueries.useListFollowingInfiniteQuery(userId || skipToken);
  return useListResult(query, 'people', isOwnList ? overlayOwnFollowing : overlayPeople);
}

export function useSuggestedPeople(): ListResult<Person> {
  const query = peopleQueries.useListSuggestedPeopleInfiniteQuery();
  return useListResult(query, 'discovery', overlayPeople);
}

export function useBlockedUsers(): ListResult<UserSummary> {
  const query = peopleQueries.useListBlockedUsersInfiniteQuery();
  return useListResult(query, 'people', omitUnblockedUsers);
}

export function usePoints(): ListResult<PointEntry> & { balance: number } {
  const query = peopleQueries.useListPointsInfiniteQuery();
  const account = useAccount();
  const balance = query.currentData?.pages[0]?.value?.balance ?? account?.points ?? 0;
  return { ...useListResult(query, 'points'), balance };
}
