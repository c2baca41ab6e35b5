import type { Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';

import { LinkSheet } from '@/components/link-sheet';
import { useAdapters } from '@/lib/runtime/runtime-context';
import { Button } from '@/ui/button';

import { formatAskMessage } from '../ask-text';

type AskLinkSheetProps = { ask: Post; visible: boolean; onClose: () => void };

export function AskLinkSheet({ ask, visible, onClose }: AskLinkSheetProps): ReactNode {
  const { addressBook } = useAdapters();

  function openContacts(): void {
    onClose();
    router.navigate(`/asks/${ask.id}/contacts`);
  }

  return (
    <LinkSheet
      visible={visible}
      onClose={onClose}
      title="Share your ask"
      description={
        ask.closed
          ? 'This ask is closed, so its link takes no answers until you reopen it.'
          : 'Anyone with this link can answer, with no account. Their tips arrive right here.'
      }
      url={ask.answerUrl}
      message={formatAskMessage(ask)}
    >
      {addressBook && (
        <Button label="Pick from contacts" icon={BookUser} variant="tonal" onPress={openContacts} />
      )}
    </LinkSheet>
  );
}
