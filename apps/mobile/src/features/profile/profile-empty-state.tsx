import type { PostType } from '@wayword/contract/post';
import type { ReactNode } from 'react';

import { composePostActions } from '@/components/post/compose-post-actions';
import { EmptyState } from '@/ui/empty-state';

type ProfileEmptyStateProps = { type: PostType; isOwn: boolean };

export function ProfileEmptyState({ type, isOwn }: ProfileEmptyStateProps): ReactNode {
  const { icon, label, description, onPress } = composePostActions[type];
  return (
    <EmptyState
      icon={icon}
      title={`No ${type}s yet`}
      message={isOwn ? description : 'Followers see new ones in their feed.'}
      action={isOwn ? { label, onPress } : undefined}
    />
  );
}
