import type { Post } from '@wayword/contract/post';
import { Redirect, router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { PostLoader } from '@/components/post/post-loader';
import { useShareLink } from '@/components/use-share-link';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { formatAskMessage } from '../ask-text';
import { ContactList } from './contact-list';
import type { Recipient } from './deliveries';
import { SendSheet } from './send-sheet';
import { useContacts } from './use-contacts';

/** Only the author of a synced ask has its link, so anyone else is sent to the ask. */
export function ContactsScreen(): ReactNode {
  return (
    <PostLoader type="ask">
      {(ask) =>
        ask.answerUrl ? (
          <ContactPicker ask={ask} url={ask.answerUrl} />
        ) : (
          <Redirect href={`/posts/${ask.id}`} />
        )
      }
    </PostLoader>
  );
}

function ContactPicker({ ask, url }: { ask: Post; url: string }): ReactNode {
  const shareLink = useShareLink();
  const { status, contacts, retry, extendAccess } = useContacts();
  const [recipients, setRecipients] = useState<Recipient[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const askPath = `/posts/${ask.id}`;
  const link = { url, message: formatAskMessage(ask) };

  function renderContent(): ReactNode {
    switch (status) {
      case 'loading':
        return <SkeletonRows />;
      case 'failed':
        return <ErrorState message="Your contacts couldn’t be read." onRetry={retry} />;
      case 'unsupported':
        return (
          <EmptyState
            icon={BookUser}
            title="This browser has no contacts"
            message="Share the link in any chat or e-mail instead."
          />
        );
      case 'denied':
        return (
          <EmptyState
            icon={BookUser}
            title="Wayword can’t see your contacts"
            message="That’s fine. Share the link in any chat or e-mail instead."
          >
            <Button label="Open settings" variant="text" onPress={() => Linking.openSettings()} />
          </EmptyState>
        );
      default:
        return (
          <ContactList
            contacts={contacts}
            recipients={recipients}
            onChange={setRecipients}
            onExtendAccess={status === 'limited' ? extendAccess : undefined}
          />
        );
    }
  }

  return (
    <Screen
      padded={status === 'loading'}
      header={
        <Header
          title="Ask anyone"
          subtitle="Your contacts never leave this device"
          fallbackHref={askPath}
        />
      }
      footer={
        recipients.length > 0 ? (
          <Button
            label={recipients.length === 1 ? 'Ask 1 person' : `Ask ${recipients.length} people`}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Button
            label="Share the link"
            icon={Share}
            variant={status === 'denied' || status === 'unsupported' ? 'primary' : 'outline'}
            onPress={() => shareLink(link)}
          />
        )
      }
    >
      {renderContent()}
      <SendSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDone={() => router.dismissTo(askPath)}
        recipients={recipients}
        link={link}
        subject={`Any tips for ${ask.city}?`}
      />
    </Screen>
  );
}
