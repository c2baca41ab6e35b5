import type { UserSummary } from '@wayword/contract/user';
import type { ReactNode } from 'react';

import { useMe } from '@/lib/session/session-hooks';
import { Button, type ButtonProps } from '@/ui/button';
import { playLightHaptic } from '@/ui/haptics';

import { useRunAction } from '../use-run-action';

type FollowButtonProps = Pick<ButtonProps, 'size' | 'style'> & {
  user: UserSummary & { isFollowing: boolean };
};

/** Renders nothing for the signed-in user. */
export function FollowButton({ user, size = 'small', style }: FollowButtonProps): ReactNode {
  const me = useMe();
  const runAction = useRunAction();
  if (user.id === me.id) return null;

  function toggleFollowing(): void {
    void runAction((actions) => {
      actions.setFollowing(user, !user.isFollowing);
      playLightHaptic();
    });
  }

  const label = user.isFollowing ? 'Following' : 'Follow';
  const followVariant = size === 'small' ? 'tonal' : 'primary';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${user.displayName}`}
      variant={user.isFollowing ? 'outline' : followVariant}
      size={size}
      onPress={toggleFollowing}
      style={style}
    />
  );
}
