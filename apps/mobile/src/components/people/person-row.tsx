import type { Person } from '@wayword/contract/user';
import type { ReactNode } from 'react';

import { FollowButton } from './follow-button';
import { UserRow } from './user-row';

/** A user with the reason for listing them and a follow button. */
export function PersonRow({ person }: { person: Person }): ReactNode {
  return <UserRow user={person} subtitle={person.reason} action={<FollowButton user={person} />} />;
}
