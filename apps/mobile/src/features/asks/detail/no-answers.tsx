import type { Post } from '@wayword/contract/post';
import Lock from 'lucide-react-native/icons/lock';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

type NoAnswersProps = { ask: Post; isAsker: boolean; onShare: () => void };

export function NoAnswers({ ask, isAsker, onShare }: NoAnswersProps): ReactNode {
  if (ask.closed) {
    return (
      <EmptyState
        icon={Lock}
        title="No answers"
        message={
          isAsker
            ? 'Reopen this ask from its menu to take answers again.'
            : 'This ask was closed before anyone answered.'
        }
      />
    );
  }
  if (!isAsker) {
    return (
      <EmptyState
        icon={Mailbox}
        title="No answers yet"
        message={`Know ${ask.city}? Be the first to help.`}
      />
    );
  }
  return (
    <EmptyState
      icon={Mailbox}
      title="No answers yet"
      message={`Send your link to anyone who knows ${ask.city}. Their tips appear here as they arrive.`}
      action={{ label: 'Share the link', icon: Send, onPress: onShare }}
    />
  );
}
