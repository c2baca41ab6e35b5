import { pointAmounts } from '@wayword/contract/points';
import type { Post } from '@wayword/contract/post';

import { useConfirm } from '@/ui/confirm';
import { navigateBack } from '@/ui/navigate-back';
import { useToast } from '@/ui/toast';

import { useRunAction } from '../use-run-action';

function describeDeletion(post: Post): string {
  if (post.type === 'ask') {
    return 'Its answers go too, and its link stops working. Places you saved stay in your trips.';
  }
  if (post.visibility === 'private' || post.status === 'draft') return 'This can’t be undone.';
  const points = pointAmounts[`${post.type}_published`];
  return `This can’t be undone, and you give back its ${points} points.`;
}

/** Returns a function that asks for confirmation, deletes `post` and leaves its screen. */
export function useDeletePost(post: Post): () => Promise<void> {
  const runAction = useRunAction();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async function deletePost() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${post.type}?`,
      message: describeDeletion(post),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runAction((actions) => {
      actions.deletePost(post.id);
      navigateBack('/profile');
      showToast(`Your ${post.type} was deleted`);
    });
  };
}
