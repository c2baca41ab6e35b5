import type { UserSummary } from '@wayword/contract/user';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/avatar';
import { ListRow } from '@/ui/list-row';

type UserRowProps = {
  user: UserSummary;
  /** Follows the handle. */
  subtitle?: string | null;
  action?: ReactNode;
  /** Set to false where the profile is hidden, or inside a sheet. */
  opensProfile?: boolean;
};

export function UserRow({ user, subtitle, action, opensProfile = true }: UserRowProps): ReactNode {
  return (
    <ListRow
      title={user.displayName}
      subtitle={subtitle ? `@${user.handle} · ${subtitle}` : `@${user.handle}`}
      numberOfLines={2}
      leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
      action={action}
      onPress={opensProfile ? () => router.navigate(`/users/${user.id}`) : undefined}
    />
  );
}
