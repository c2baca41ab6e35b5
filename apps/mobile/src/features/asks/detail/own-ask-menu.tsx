import type { Post } from '@wayword/contract/post';
import type { PostChanges } from '@wayword/contract/post-input';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useDeletePost } from '@/components/post/use-delete-post';
import { useRunAction } from '@/components/use-run-action';
import { ActionMenu } from '@/ui/action-menu';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

type OwnAskMenuProps = { ask: Post; hasAnswers: boolean; visible: boolean; onClose: () => void };

export function OwnAskMenu({ ask, hasAnswers, ...menuProps }: OwnAskMenuProps): ReactNode {
  const runAction = useRunAction();
  const deleteAsk = useDeletePost(ask);
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const isPublic = ask.visibility === 'public';

  function editAsk(changes: PostChanges, confirmation: string): void {
    void runAction((actions) => {
      actions.editPost(ask.id, changes);
      showToast(confirmation);
    });
  }

  async function hideAsk(): Promise<void> {
    const isConfirmed =
      !hasAnswers ||
      (await requestConfirmation({
        title: 'Take it off the feed?',
        message: 'It has answers, so it can’t go back on. Your link keeps working.',
        confirmLabel: 'Take it off',
      }));
    if (isConfirmed) editAsk({ visibility: 'private' }, 'Only people with your link see it now.');
  }

  return (
    <ActionMenu
      {...menuProps}
      title="Ask options"
      actions={[
        ask.closed
          ? {
              label: 'Reopen ask',
              description: 'Your link takes answers again.',
              icon: LockOpen,
              onPress: () => editAsk({ closed: false }, 'Ask reopened'),
            }
          : {
              label: 'Close ask',
              description: 'No new answers. You can reopen it.',
              icon: Lock,
              onPress: () => editAsk({ closed: true }, 'Ask closed'),
            },
        isPublic && { label: 'Take off the feed', icon: EyeOff, onPress: hideAsk },
        !isPublic &&
          !hasAnswers && {
            label: 'Post to the feed',
            icon: Globe,
            onPress: () => editAsk({ visibility: 'public' }, 'Posted to the feed'),
          },
        { label: 'Delete ask', icon: Trash, destructive: true, onPress: deleteAsk },
      ]}
    />
  );
}
