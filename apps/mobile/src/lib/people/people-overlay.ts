import type { Person, Profile } from '@wayword/contract/user';

import { findLastChange, isBlocked } from '../queries/social-changes';
import type { SocialChange } from '../store/server-change';

export function overlayPeople(people: Person[], changes: SocialChange[]): Person[] {
  return people
    .filter((person) => !isBlocked(changes, person.id))
    .map((person) => {
      const follow = findLastChange(changes, 'follow', person.id);
      return follow ? { ...person, isFollowing: follow.isFollowing } : person;
    });
}

/** The people whom `changes` leave followed, the latest first. */
export function listFollowedPeople(changes: SocialChange[]): Person[] {
  return changes
    .filter((change) => change.kind === 'follow')
    .filter(({ id }) => findLastChange(changes, 'follow', id)?.isFollowing)
    .map(({ user }) => ({ ...user, isFollowing: true, reason: null }))
    .reverse();
}

export function overlayProfile(profile: Profile, changes: SocialChange[]): Profile | null {
  if (isBlocked(changes, profile.id)) return null;
  const follow = findLastChange(changes, 'follow', profile.id);
  if (!follow || follow.isFollowing === profile.isFollowing) return profile;
  const followerCount = profile.followerCount + (follow.isFollowing ? 1 : -1);
  return { ...profile, isFollowing: follow.isFollowing, followerCount };
}
